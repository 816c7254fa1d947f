import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/ui/Confirm';
import { guardPage } from '@/services/pageGuard';

/** Asks before the screen goes: by its header, Android's Back, a swipe on iOS or the browser. */
export function useLeaveGuard(hasChanges: boolean): void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const guardsPage = useIsFocused() && hasChanges;
  const mayLeave = useCallback(
    () =>
      confirm({
        title: t('common.discardTitle'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('eventForm.keepEditing'),
        danger: true,
      }),
    [confirm, t],
  );

  usePreventRemove(hasChanges, ({ data }) => {
    void mayLeave().then((agreed) => agreed && navigation.dispatch(data.action));
  });
  useEffect(() => (guardsPage ? guardPage(mayLeave) : undefined), [guardsPage, mayLeave]);
}
