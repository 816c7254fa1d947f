import type { CalendarItem } from '@debei/core/schemas/calendar';
import { dayOf, effectiveEnd, toInstant, type Day, type Instant } from '@debei/core/time';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { openEvent } from '@/components/cards/openEvent';
import { DateChanges } from '@/components/news/WhatChanged';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { WeatherChip } from '@/components/weather/WeatherChip';
import { useNow } from '@/hooks/useNow';
import { space } from '@/theme/tokens';
import { isOff, useRowWords } from './useRowWords';
import { useSourceColor } from './useSourceColor';

const TIME_WIDTH = 48;
const MARK_TONES = {
  cancelled: 'danger',
  no: 'neutral',
  maybe: 'accent',
  over: 'neutral',
  tentative: 'accent',
  waiting: 'accent',
} as const;

function markOf(item: CalendarItem, day: Day, now: Instant): keyof typeof MARK_TONES | null {
  if (item.status === 'cancelled') return 'cancelled';
  if (item.myAnswer === 'no') return 'no';
  if (day === dayOf(now) && effectiveEnd(item) <= now) return 'over';
  if (item.tentative) return 'tentative';
  if (item.myWaitingPlace) return 'waiting';
  return item.myAnswer === 'maybe' ? 'maybe' : null;
}

export function AgendaRow({ item, day }: { item: CalendarItem; day: Day }) {
  const { t } = useTranslation();
  const colorOf = useSourceColor();
  const { fontScale } = useWindowDimensions();
  const { times, details } = useRowWords(item, day);
  const now = toInstant(useNow());
  const mark = markOf(item, day, now);
  const ink = isOff(item) ? 'softInk' : 'ink';
  const small = (text?: string) =>
    text ? (
      <Text variant="small" color="softInk" numberOfLines={2}>
        {text}
      </Text>
    ) : null;

  return (
    <Card
      compact
      testID="agenda-row"
      onPress={() => openEvent({ ...item, id: item.eventId })}
      style={styles.row}
    >
      <View style={{ minWidth: TIME_WIDTH * Math.min(fontScale, 2) }}>
        {small(times.above)}
        {times.main ? (
          <Text variant="strong" color={ink}>
            {times.main}
          </Text>
        ) : null}
        {small(times.below)}
      </View>
      <View
        testID="source-bar"
        style={[
          styles.bar,
          { backgroundColor: colorOf(item) },
          (isOff(item) || item.tentative) && styles.faded,
        ]}
      />
      <View style={styles.fill}>
        <View style={styles.line}>
          <Text
            variant="strong"
            color={ink}
            numberOfLines={3}
            style={[styles.fill, isOff(item) && styles.struck]}
          >
            {item.title}
          </Text>
          {/* The forecast is for the start, and would mislead on a later day. */}
          {day === dayOf(item.startAt) && <WeatherChip {...item} />}
        </View>
        <View style={styles.line}>
          <View style={styles.fill}>{small(details)}</View>
          {item.recurrence === 'weekly' && (
            <View accessible role="img" aria-label={t('calendar.weekly')} style={styles.weekly}>
              <Icon icon={Repeat} size={16} color="softInk" />
            </View>
          )}
        </View>
        {mark && (
          <Tag label={t(`calendar.mark.${mark}`)} tone={MARK_TONES[mark]} style={styles.mark} />
        )}
        {item.status === 'active' && effectiveEnd(item) > now && <DateChanges item={item} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: 0 },
  bar: { alignSelf: 'stretch', width: 4, borderRadius: 2, marginLeft: 6, marginRight: space.md },
  faded: { opacity: 0.35 },
  // A browser otherwise lets one long word push the weather off the card.
  fill: { flex: 1, minWidth: 0 },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  struck: { textDecorationLine: 'line-through' },
  mark: { marginTop: space.xs },
  weekly: { marginTop: 3, marginRight: 2 },
});
