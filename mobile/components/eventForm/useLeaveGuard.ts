import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/ui/Confirm';
import { holdBack, holdUnload } from '@/services/pageGuard';

/**
 * Asks before the screen goes: by its header, Android's Back, a swipe on iOS or the browser. A form
 * that keeps a draft gives `discardDraft`, and is reloaded without a question.
 */
export function useLeaveGuard(hasChanges: boolean, discardDraft?: () => void): void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const guardsPage = useIsFocused() && hasChanges;
  const isKept = discardDraft !== undefined;

  async function askToLeave(leave: () => void): Promise<void> {
    const agreed = await confirm({
      title: t('common.discardTitle'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('eventForm.keepEditing'),
      danger: true,
    });
    if (!agreed) return;
    discardDraft?.();
    leave();
  }

  usePreventRemove(
    hasChanges,
    ({ data }) => void askToLeave(() => navigation.dispatch(data.action)),
  );

  const onBack = useEffectEvent(askToLeave);
  useEffect(() => {
    if (!guardsPage) return undefined;
    const freeUnload = isKept ? undefined : holdUnload();
    const freeBack = holdBack(
      (leave) =>
        void onBack(() => {
          freeUnload?.();
          leave();
        }),
    );
    return () => {
      freeUnload?.();
      freeBack();
    };
  }, [guardsPage, isKept]);
}
