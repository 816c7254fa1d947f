import type { EventDetail } from '@debei/core/schemas/event';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Globe from 'lucide-react-native/icons/globe';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useFormat } from '@/hooks/useFormat';
import { isOpen } from './standing';

const reviewIcons = { pending: Hourglass, approved: Globe, declined: Info };

interface Props {
  event: EventDetail;
  askedDate?: string;
}

export function EventNotices({ event, askedDate }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { invitedBy, review } = event;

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
      {invitedBy && !event.myAnswer && (
        <Banner icon={MailOpen} message={t('event.invitedBy', { name: invitedBy.displayName })} />
      )}
      {review && (
        <Banner
          icon={reviewIcons[review]}
          tone={review === 'approved' ? 'positive' : 'accent'}
          title={t(`event.review.${review}.title`)}
          message={t(`event.review.${review}.text`)}
        />
      )}
    </>
  );
}
