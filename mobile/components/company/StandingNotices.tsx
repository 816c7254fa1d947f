import type { EventDetail } from '@debei/core/schemas/event';
import Globe from 'lucide-react-native/icons/globe';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';

const REVIEW_ICONS = { pending: Hourglass, approved: Globe, declined: Info };

/** Where a suggestion stands, for its host, and whom a guest may not want to meet. */
export function StandingNotices({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const { review, reviewReason: reason, blockedGuests } = event;
  const isHeld = review === 'pending' && event.wasPublic;

  return (
    <>
      {blockedGuests.length > 0 && (
        <Banner
          icon={ShieldAlert}
          title={t('company.block.warning', {
            names: blockedGuests.map(({ displayName }) => displayName).join(', '),
          })}
          message={t('company.block.warningText')}
        />
      )}
      {isHeld && (
        <Banner
          icon={Hourglass}
          title={t('company.meetup.againTitle')}
          message={t('company.meetup.again')}
        />
      )}
      {review && !isHeld && (
        <Banner
          icon={REVIEW_ICONS[review]}
          tone={review === 'approved' ? 'positive' : 'accent'}
          title={t(`event.review.${review}.title`)}
          message={[
            t(`event.review.${review}.text`),
            reason && t('company.meetup.reason', { reason }),
          ]
            .filter(Boolean)
            .join('\n')}
        />
      )}
    </>
  );
}
