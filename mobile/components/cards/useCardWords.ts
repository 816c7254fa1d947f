import type { EventCard } from '@debei/core/schemas/event';
import { DAY, dayOf, isRunning, lastDayOf, plus, toInstant } from '@debei/core/time';
import { useTranslation } from 'react-i18next';
import { useDistanceText } from '@/components/event/useDistanceText';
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
  const distance = useDistanceText(event);
  const now = toInstant(useNow());
  const { startAt, endAt, allDay } = event;
  const hasBegun = event.status === 'active' && isRunning(event, now);
  const lastDay = lastDayOf(event);
  const date = format.dayAndMonth(lastDay);

  function days(): string {
    if (lastDay <= dayOf(startAt)) return underDay ? t('common.allDay') : format.when(event);
    if (hasBegun) return t('discover.card.until', { date });
    return t('discover.range', { from: format.dayAndMonth(dayOf(startAt)), to: date });
  }

  function hours(): string {
    const endsAfterDays = endAt !== null && endAt > plus(hasBegun ? now : startAt, DAY);
    const end =
      endAt && t('discover.card.ends', { end: endsAfterDays ? date : format.time(endAt) });
    if (hasBegun) return dotted(t('event.tags.onNow'), end);
    return dotted(underDay ? format.time(startAt) : format.when(event), endsAfterDays && end);
  }

  return {
    isOnNow: hasBegun && !allDay,
    when: allDay ? days() : hours(),
    venue: event.placeName ?? event.freeAddress ?? event.town,
    distance,
  };
}
