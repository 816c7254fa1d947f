import type { EventDetail } from '@debei/core/schemas/event';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import Hourglass from 'lucide-react-native/icons/hourglass';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useTranslation } from 'react-i18next';
import { isDateOpen } from '@/components/event/standing';
import { Banner } from '@/components/ui/Banner';
import { isVoting } from './standing';

/** Where the viewer stands with this date. */
export function PlanNotices({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const { myAnswer, myWaitingPlace: number, attendees } = event;
  if (!isDateOpen(event) || isVoting(event)) return null;
  return (
    <>
      {event.usual && <Banner icon={CalendarCog} tone="neutral" message={t('plans.date.apart')} />}
      {number ? (
        <Banner
          icon={Hourglass}
          title={t('plans.places.yourTurn', { number })}
          message={t('plans.places.yourTurnText')}
        />
      ) : null}
      {myAnswer && attendees[0]?.byHost && (
        <Banner icon={UserPen} message={t('plans.entry.mine')} />
      )}
    </>
  );
}
