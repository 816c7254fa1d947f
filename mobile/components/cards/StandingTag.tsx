import type { EventCard } from '@debei/core/schemas/event';
import Handshake from 'lucide-react-native/icons/handshake';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Tag } from '@/components/ui/Tag';

interface Props {
  event: EventCard;
  style?: StyleProp<ViewStyle>;
}

/** The one thing that a card adds about getting in, the most decisive first. */
export function StandingTag({ event, style }: Props) {
  const { t } = useTranslation();
  if (event.soldOut) return <Tag tone="danger" label={t('admission.soldOut')} style={style} />;
  if (event.capacity !== null && event.counts.going >= event.capacity)
    return <Tag tone="neutral" label={t('admission.full')} style={style} />;
  if (event.meetup || event.openToMeetCount > 0)
    return (
      <Tag
        icon={Handshake}
        label={t(event.meetup ? 'company.meet.meetup' : 'company.meet.title')}
        style={style}
      />
    );
  if (event.free) return <Tag tone="positive" label={t('admission.free')} style={style} />;
  return null;
}
