import { useTranslation } from 'react-i18next';
import { useUnsentCount } from '@/components/chat/useUnsentCount';
import { Banner } from '@/components/ui/Banner';
import { useMe } from '@/hooks/useMe';

/** A mailed link may be for another account, and then using it signs this one out. */
export function SignedInNotice() {
  const { t } = useTranslation();
  const { email } = useMe();
  const count = useUnsentCount();
  return (
    <>
      <Banner tone="positive" message={t('auth.link.signedInAs', { email })} />
      {count > 0 && <Banner tone="danger" message={t('chat.unsent', { count })} />}
    </>
  );
}
