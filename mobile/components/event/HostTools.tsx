import type { EventDetail } from '@debei/core/schemas/event';
import { dayOf } from '@debei/core/time';
import { router } from 'expo-router';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { useUpdateEventMutation } from '@/api/events';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormat } from '@/hooks/useFormat';
import { useWrite } from '@/hooks/useWrite';
import { HostMenu } from './HostMenu';
import { isHosting, isOpen } from './standing';
import { useHostActions } from './useHostActions';

interface Props {
  event: EventDetail;
  isOver: boolean;
}

/** For the host, or for curators on a public event. */
export function HostTools({ event, isOver }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useHostActions(event);
  const open = isOpen(event);
  const isCurating = !isHosting(event);
  const day = event.occurrence.occurrenceDate;
  const date = format.longDate(dayOf(event.occurrence.startAt));
  const isComingWeek = open && !isOver && event.recurrence === 'weekly';

  return (
    <>
      <SectionHeading title={t(isCurating ? 'event.tools.curator' : 'event.tools.host')} />
      <RowGroup>
        {open && isCurating && <RecommendedSwitch event={event} />}
        {event.status === 'active' && !event.cancelledAt && (
          <ListRow
            icon={Pencil}
            title={t('common.edit')}
            onPress={() => router.push(`/events/${event.id}/edit`)}
          />
        )}
        <ListRow
          icon={CopyPlus}
          title={t(isCurating ? 'event.tools.duplicate' : 'event.tools.planAgain')}
          onPress={() => router.push(`/events/new?copyOf=${event.id}`)}
        />
        {isComingWeek && (
          <ListRow
            icon={CalendarCog}
            title={t('plans.date.change')}
            subtitle={date}
            onPress={() => router.push(`/events/${event.id}/edit?date=${day}`)}
          />
        )}
        {isComingWeek && event.occurrences.length > 1 && (
          <ListRow
            icon={CalendarOff}
            title={t('event.tools.skip.label')}
            subtitle={date}
            chevron={false}
            onPress={() => actions.skipDate(day)}
          />
        )}
        <HostMenu event={event} />
      </RowGroup>
    </>
  );
}

function RecommendedSwitch({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const write = useWrite();
  const [update, { isLoading, originalArgs }] = useUpdateEventMutation();
  return (
    <SwitchRow
      icon={Star}
      title={t('event.tools.recommended')}
      subtitle={t('event.tools.recommendedHint')}
      value={isLoading ? Boolean(originalArgs?.recommended) : event.recommended}
      onChange={(recommended) => void write(() => update({ id: event.id, recommended }))}
    />
  );
}
