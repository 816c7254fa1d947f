import { isOngoing } from '@debei/core/discovery/window';
import type { EventCard } from '@debei/core/schemas/event';
import { dotted } from '@debei/core/text';
import {
  addDays,
  DAY,
  dayOf,
  isRunning,
  lastDayOf,
  msOf,
  plus,
  toInstant,
  type Day,
} from '@debei/core/time';
import { useTranslation } from 'react-i18next';
import { useDistanceText } from '@/hooks/useDistanceText';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

interface CardWords {
  /** The first day on which one can still go. */
  day: Day;
  isOnNow: boolean;
  when: string;
  venue: string | null;
  distance: string | undefined;
}

/** What a card says of its event's time and place. It leaves out what a heading or badge says. */
export function useCardWords(event: EventCard, dayNamedBy?: 'heading' | 'badge'): CardWords {
  const { t } = useTranslation();
  const format = useFormat();
  const distance = useDistanceText(event);
  const now = toInstant(useNow());
  const { startAt, endAt } = event;
  // An exhibition is not "on now" at night, whatever hour it opened at.
  const allDay =
    event.allDay || (endAt !== null && isOngoing(msOf(startAt), msOf(endAt), msOf(now)));
  const hasBegun = event.status === 'active' && isRunning(event, now);
  const lastDay = lastDayOf(event);
  const date = format.dayAndMonth(lastDay);
  const firstDay = dayOf(startAt);
  const underDay = dayNamedBy === 'heading';

  function start(): string {
    if (underDay) return format.time(startAt);
    return dayNamedBy === 'badge' && firstDay > addDays(format.today, 1)
      ? format.weekdayAndTime(startAt)
      : format.when(event);
  }

  function days(): string {
    if (lastDay <= firstDay) return underDay ? t('common.allDay') : format.when(event);
    if (hasBegun) return t('discover.card.until', { date });
    return t('discover.range', { from: format.dayAndMonth(firstDay), to: date });
  }

  function hours(): string {
    const endsAfterDays = endAt !== null && endAt > plus(hasBegun ? now : startAt, DAY);
    const end =
      endAt && t('discover.card.ends', { end: endsAfterDays ? date : format.time(endAt) });
    if (hasBegun) return dotted(t('event.tags.onNow'), end);
    return dotted(start(), endsAfterDays && end);
  }

  return {
    day: hasBegun ? format.today : firstDay,
    isOnNow: hasBegun && !allDay,
    when: allDay ? days() : hours(),
    venue: event.placeName ?? event.freeAddress ?? event.town,
    distance,
  };
}
