import type { EventCard } from '@debei/core/schemas/event';
import { DAY, dayOf, isRunning, lastDayOf, plus, toInstant } from '@debei/core/time';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

interface CardWords {
  isOnNow: boolean;
  when: string;
  venue: string | null;
  distance: string | undefined;
}

/** "Alte Werft · 1,2 km", without the parts that are unknown. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** What a card says of its event's time and place. Under a day's heading the day goes unsaid. */
export function useCardWords(event: EventCard, underDay = false): CardWords {
  const { t } = useTranslation();
  const format = useFormat();
  const distance = event.distanceKm === null ? undefined : format.distance(event.distanceKm);
  const now = toInstant(useNow());
  const { startAt, endAt, allDay } = event;
  const hasBegun = event.status === 'active' && isRunning(event, now);
  const lastDay = lastDayOf(event);

  function when(): string {
    const date = format.dayAndMonth(lastDay);
    if (allDay && lastDay > dayOf(startAt)) {
      const from = format.dayAndMonth(dayOf(startAt));
      return hasBegun
        ? t('discover.card.until', { date })
        : t('discover.range', { from, to: date });
    }
    if (hasBegun && !allDay) {
      if (!endAt) return t('event.tags.onNow');
      const end = endAt < plus(now, DAY) ? format.time(endAt) : date;
      return dotted(t('event.tags.onNow'), t('discover.card.ends', { end }));
    }
    if (!underDay) return format.when(event);
    return allDay ? t('common.allDay') : format.time(startAt);
  }

  return {
    isOnNow: hasBegun && !allDay,
    when: when(),
    venue: event.placeName ?? event.freeAddress ?? event.town,
    distance,
  };
}
