import type { EventCard } from '@debei/core/schemas/event';
import { whereInWords } from '@debei/core/where';
import Repeat from 'lucide-react-native/icons/repeat';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Tag } from '@/components/ui/Tag';
import { WeatherChip } from '@/components/weather/WeatherChip';
import { space } from '@/theme/tokens';
import { openEvent } from './openEvent';
import { PictureRow } from './PictureRow';
import { StandingTag } from './StandingTag';
import { Turnout } from './Turnout';
import { useCardWords } from './useCardWords';
import { Whereabouts } from './Whereabouts';

interface Props {
  event: EventCard;
  /** A heading above already names the day. */
  underDay?: boolean;
  /** The screen already names the place. */
  atPlace?: boolean;
  /** Further lines under the place. */
  children?: ReactNode;
}

export const EventRow = memo(function EventRow({ event, underDay, atPlace, children }: Props) {
  const { t } = useTranslation();
  const { isOnNow, when, venue, distance } = useCardWords(event, underDay ? 'heading' : undefined);
  const marks = [
    event.recommended && { icon: Star, label: t('event.tags.recommended') },
    event.recurrence === 'weekly' && { icon: Repeat, label: t('invite.link.weekly') },
  ].filter((mark) => mark !== false);

  return (
    <PictureRow
      testID="event-row"
      subject={event}
      kicker={when}
      kickerColor={isOnNow ? 'positive' : 'accent'}
      marks={marks}
      badge={<WeatherChip {...event} eventId={event.id} />}
      title={event.title}
      onPress={() => openEvent(event)}
    >
      {/* Without a distance, the town says how far it is. */}
      {!atPlace && (
        <Whereabouts where={distance ? venue : whereInWords(event)} distance={distance} />
      )}
      {children}
      {event.status === 'active' && <StandingTag event={event} style={styles.tag} />}
      {event.status === 'cancelled' ? (
        <Tag tone="danger" label={t('event.tags.cancelled')} style={styles.tag} />
      ) : (
        (event.friendsGoingCount > 0 || event.myAnswer === 'going') && <Turnout event={event} />
      )}
    </PictureRow>
  );
});

const styles = StyleSheet.create({ tag: { marginTop: space.xs } });
