import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';

export function EventGone() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CalendarX}
      title={t('invite.link.gone')}
      text={t('invite.link.goneHint')}
      action={{ label: t('invite.link.discover'), onPress: () => router.dismissTo('/') }}
    />
  );
}
