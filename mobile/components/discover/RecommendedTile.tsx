import type { RecommendedCard } from '@debei/core/schemas/discover';
import { dotted } from '@debei/core/text';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { openEvent } from '@/components/cards/openEvent';
import { StandingTag } from '@/components/cards/StandingTag';
import { Turnout } from '@/components/cards/Turnout';
import { useCardWords } from '@/components/cards/useCardWords';
import { Whereabouts } from '@/components/cards/Whereabouts';
import { Cover } from '@/components/pictures/Cover';
import { Card } from '@/components/ui/Card';
import { DateBadge } from '@/components/ui/DateBadge';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { WeatherChip } from '@/components/weather/WeatherChip';
import { radius, size, space } from '@/theme/tokens';
import { ReasonTags } from './ReasonTags';

export const PICTURE_HEIGHT = 128;
const INSET = 10;

interface Props {
  event: RecommendedCard;
  onExplain: (event: RecommendedCard) => void;
  style?: StyleProp<ViewStyle>;
}

export const RecommendedTile = memo(function RecommendedTile({ event, onExplain, style }: Props) {
  const { t } = useTranslation();
  const { day, when, venue, distance } = useCardWords(event, 'badge');
  const isDistanceTagged = event.reasons.includes('nearby');
  return (
    <View style={style}>
      <Card flush testID="recommended-card" onPress={() => openEvent(event)} style={styles.grow}>
        <Cover subject={event} size="tile" iconSize={60} style={styles.picture}>
          <DateBadge day={day} style={styles.date} />
          <WeatherChip {...event} eventId={event.id} style={styles.weather} />
          <StandingTag event={event} style={styles.standing} />
        </Cover>
        <View style={[styles.grow, styles.words]}>
          <Text variant="strong" numberOfLines={2}>
            {event.title}
          </Text>
          <Whereabouts
            where={dotted(when, venue)}
            distance={isDistanceTagged ? undefined : distance}
          />
          {event.otherShowingCount > 0 && (
            <Text variant="small" color="softInk">
              {t('discover.showings.count', { count: event.otherShowingCount })}
            </Text>
          )}
          <View style={styles.grow} />
          <ReasonTags event={event} />
          <Turnout event={event} />
        </View>
      </Card>
      <Touchable
        aria-label={t('discover.why.about', { title: event.title })}
        onPress={() => onExplain(event)}
        style={styles.why}
      >
        <Tag tone="neutral" label={t('discover.why.title')} />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  picture: { height: PICTURE_HEIGHT },
  date: { position: 'absolute', top: INSET, left: INSET },
  standing: { position: 'absolute', bottom: INSET + 1, left: INSET, maxWidth: '62%' },
  weather: { position: 'absolute', top: INSET, right: INSET },
  words: { padding: space.md, paddingBottom: INSET },
  why: {
    position: 'absolute',
    top: PICTURE_HEIGHT - size.target,
    right: 0,
    justifyContent: 'center',
    paddingHorizontal: INSET,
    borderRadius: radius.control,
  },
});
