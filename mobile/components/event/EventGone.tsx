import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLookAround } from '@/hooks/useLookAround';

export function EventGone() {
  const { t } = useTranslation();
  const lookAround = useLookAround();
  return (
    <EmptyState
      icon={CalendarX}
      title={t('invite.link.gone')}
      text={t('invite.link.goneHint')}
      action={{ label: t('invite.link.discover'), onPress: lookAround }}
    />
  );
}
