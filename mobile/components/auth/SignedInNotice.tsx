import { useTranslation } from 'react-i18next';
import { useUnsent } from '@/components/chat/useOutgoing';
import { Banner } from '@/components/ui/Banner';
import { useMe } from '@/hooks/useMe';

/** A mailed link may be for another account, and then using it signs this one out. */
export function SignedInNotice() {
  const { t } = useTranslation();
  const { email } = useMe();
  const count = useUnsent().length;
  return (
    <>
      <Banner tone="positive" message={t('auth.link.signedInAs', { email })} />
      {count > 0 && <Banner tone="danger" message={t('chat.unsent', { count })} />}
    </>
  );
}
