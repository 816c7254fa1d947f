import type { Errand } from '@debei/core/schemas/auth';
import type { AcceptedInvite } from '@debei/core/schemas/invite';
import { useTranslation } from 'react-i18next';
import { useWithdrawAnswerMutation } from '@/api/events';
import { showToast } from '@/components/ui/Toasts';
import { useWrite } from '@/hooks/useWrite';

/** Says which answer a link or a sign-in has given, and offers to take a first one back. */
export function useJoinedToast(): (
  accepted: AcceptedInvite,
  errand: Errand,
  isInSetup?: boolean,
) => void {
  const { t } = useTranslation();
  const write = useWrite();
  const [withdraw] = useWithdrawAnswerMutation();

  return (
    { eventId: id, changed, previousAnswer, waiting },
    { answer, occurrenceDate },
    isInSetup,
  ) => {
    if (!changed) return;
    const undo = (): void =>
      void write(() => withdraw({ id, occurrenceDate: occurrenceDate ?? undefined }), {
        onSuccess: () => showToast({ message: t('invite.undone') }),
      });
    const outcome = waiting ? 'waiting' : (answer ?? 'going');
    showToast({
      message: t(`invite.answered.${outcome}`),
      tone: outcome === 'going' ? 'positive' : 'neutral',
      // Setup's buttons are where a toast would lie, and Undo would take their taps.
      atTop: isInSetup,
      action: isInSetup || previousAnswer ? undefined : { label: t('common.undo'), onPress: undo },
    });
  };
}
