import { useTranslation } from 'react-i18next';
import { useGetFriendCodeQuery } from '@/api/friends';
import { showToast } from '@/components/ui/Toasts';
import { useServices } from '@/context/ServicesContext';
import { useMe } from '@/hooks/useMe';

/** The user's own link. It is fetched ahead, since browsers share only straight after a tap. */
export function useFriendCode() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const code = useGetFriendCodeQuery(useMe().username);

  async function share(): Promise<void> {
    try {
      const { url } = code.currentData ?? (await code.refetch().unwrap());
      const outcome = await sharing.shareLink({ url, message: t('friends.code.message') });
      if (outcome === 'copied') showToast({ message: t('friends.code.copied'), tone: 'positive' });
    } catch {
      showToast({ message: t('friends.code.shareFailed'), tone: 'danger' });
    }
  }

  return { code, share: () => void share() };
}
