import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/ui/Confirm';
import { useBrowserGuard } from './useBrowserGuard';

/** Asks before the screen goes, be that by its header, Android's Back or a swipe on iOS. */
export function useLeaveGuard(hasChanges: boolean): void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const mayLeave = (): Promise<boolean> =>
    confirm({
      title: t('common.discardTitle'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('eventForm.keepEditing'),
      danger: true,
    });

  usePreventRemove(hasChanges, ({ data }) => {
    void mayLeave().then((agreed) => agreed && navigation.dispatch(data.action));
  });
  useBrowserGuard(hasChanges, mayLeave);
}
