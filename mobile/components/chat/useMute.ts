import { useTranslation } from 'react-i18next';
import { useMuteChatMutation } from '@/api/conversation';
import { showToast } from '@/components/ui/Toasts';
import { useWrite } from '@/hooks/useWrite';

export function useMute(eventId: string): (muted: boolean) => void {
  const { t } = useTranslation();
  const write = useWrite();
  const [muteChat] = useMuteChatMutation();
  return (muted) =>
    void write(() => muteChat({ eventId, muted }), {
      onSuccess: () => showToast({ message: t(muted ? 'chat.mute.on' : 'chat.mute.off') }),
    });
}
