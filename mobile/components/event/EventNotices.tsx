import type { EventDetail } from '@debei/core/schemas/event';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';
import { StandingNotices } from '@/components/company/StandingNotices';
import { Banner } from '@/components/ui/Banner';
import { useFormat } from '@/hooks/useFormat';
import { isOpen } from './standing';

interface Props {
  event: EventDetail;
  askedDate?: string;
}

export function EventNotices({ event, askedDate }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { invitedBy } = event;

  if (!event.canTakePart && !event.review)
    return <Banner icon={Info} tone="neutral" message={t('company.meetup.removed')} />;
  if (!event.canTakePart) return <Banner icon={Hourglass} message={t('event.review.forCurator')} />;
  if (!isOpen(event)) return null;
  return (
    <>
      {askedDate && event.skippedDates.includes(askedDate) ? (
        <Banner
          icon={CalendarOff}
          message={t('event.dates.askedIsSkipped', { date: format.longDate(askedDate) })}
        />
      ) : null}
      {invitedBy && !event.myAnswer && event.dateOptions.length === 0 && (
        <Banner icon={MailOpen} message={t('event.invitedBy', { name: invitedBy.displayName })} />
      )}
      <StandingNotices event={event} />
    </>
  );
}
