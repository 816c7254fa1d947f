import { fallsOn, lastDateOf } from '@debei/core/recurrence';
import type { EventDetail } from '@debei/core/schemas/event';
import { dayOf } from '@debei/core/time';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SideScroller } from '@/components/ui/SideScroller';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme/tokens';
import { DateTile, TILE_WIDTH } from './DateTile';
import { useHostActions } from './useHostActions';

/** A series' coming dates, skipped ones among them. */
export function DateSwitcher({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { restoreDate } = useHostActions(event);
  const scroller = useRef<ScrollView>(null);
  const isLaidOut = useRef(false);

  const viewed = event.occurrence.occurrenceDate;
  const dates = new Map(event.occurrences.map((date) => [date.occurrenceDate, date]));
  const skipped = event.skippedDates.filter((day) => day >= format.today && fallsOn(event, day));
  const days = [...dates.keys(), ...skipped].sort();
  // The date before the viewed one stays in sight, so that both directions are one tap away.
  const offset = Math.max(0, days.indexOf(viewed) - 1) * (TILE_WIDTH + space.sm);
  useEffect(() => {
    if (isLaidOut.current) scroller.current?.scrollTo({ x: offset });
  }, [offset]);

  function startAtViewed(): void {
    if (!isLaidOut.current) scroller.current?.scrollTo({ x: offset, animated: false });
    isLaidOut.current = true;
  }

  if (event.recurrence === 'none' || event.status === 'cancelled' || dates.size === 0) return null;
  const lastDate = event.recurrenceUntil && lastDateOf(event.startAt, event.recurrenceUntil);
  return (
    <Card>
      <SectionHeading
        inCard
        title={t('event.dates.every', { weekday: format.weekday(dayOf(event.startAt)) })}
        detail={lastDate ? t('event.dates.until', { date: format.dayAndMonth(lastDate) }) : ''}
      />
      <SideScroller
        ref={scroller}
        onContentSizeChange={startAtViewed}
        role="group"
        aria-label={t('event.dates.label')}
        style={styles.scroller}
        contentContainerStyle={styles.tiles}
      >
        {days.map((day) => (
          <DateTile
            key={day}
            day={day}
            turnout={dates.get(day)}
            capacity={event.capacity}
            selected={day === viewed}
            disabled={!dates.has(day) && !event.canEdit}
            onPress={() => (dates.has(day) ? router.setParams({ date: day }) : restoreDate(day))}
          />
        ))}
      </SideScroller>
    </Card>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -space.lg, marginTop: space.xs },
  tiles: { gap: space.sm, paddingHorizontal: space.lg },
});
