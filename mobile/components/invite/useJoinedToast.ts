import type { AcceptedInvite } from '@debei/core/schemas/invite';
import { useTranslation } from 'react-i18next';
import { useAnswerEventMutation, useWithdrawAnswerMutation } from '@/api/events';
import { showToast } from '@/components/ui/Toasts';
import { useWrite } from '@/hooks/useWrite';

/** Says that a link changed one's answer, and offers to take that back. */
export function useJoinedToast(): (accepted: AcceptedInvite) => void {
  const { t } = useTranslation();
  const write = useWrite();
  const [answerEvent] = useAnswerEventMutation();
  const [withdraw] = useWithdrawAnswerMutation();

  return ({ eventId: id, changed, previousAnswer: answer }) => {
    if (!changed) return;
    const undo = (): void =>
      void write(() => (answer ? answerEvent({ id, answer }) : withdraw({ id })), {
        onSuccess: () => showToast({ message: t('invite.undone') }),
      });
    const action = { label: t('common.undo'), onPress: undo };
    showToast({ message: t('invite.joined'), tone: 'positive', action });
  };
}
