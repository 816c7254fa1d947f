import type { Day } from '@debei/core/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { usePlanEvent } from '@/components/browse/usePlanEvent';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFormat } from '@/hooks/useFormat';
import { allSourcesShown } from '@/store/calendarSources';
import { useAppDispatch } from '@/store/hooks';

export function EmptyDay({ day, hidesSome }: { day: Day; hidesSome: boolean }) {
  const { t } = useTranslation();
  const { today } = useFormat();
  const dispatch = useAppDispatch();
  const plan = usePlanEvent({ day });

  if (hidesSome) {
    return (
      <EmptyState
        icon={EyeOff}
        title={t('calendar.hidden.title')}
        action={{ label: t('calendar.hidden.show'), onPress: () => dispatch(allSourcesShown()) }}
      />
    );
  }
  if (day < today) return <EmptyState icon={CalendarDays} title={t('calendar.emptyPast')} />;
  return (
    <EmptyState
      icon={CalendarDays}
      title={t('calendar.empty.title')}
      text={t('calendar.empty.text')}
      action={{ label: t('calendar.empty.plan'), onPress: plan }}
    />
  );
}
