import { presetOf } from '@debei/core/availability';
import { distinct } from '@debei/core/collections';
import { dotted } from '@debei/core/text';
import { addDays, dayOf, HOUR, plus, type Instant, type Span } from '@debei/core/time';
import type { Mood } from '@debei/core/vocabulary';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';

/** An end this close needs no day, even after midnight. */
const SAME_OUTING = 12 * HOUR;

type FreeWording = (span: Span | null, moods: readonly (Mood | null)[], now: Instant) => string;

/** "Tonight · Games", "Until 22:00 · Food, Drinks" or "Tomorrow 15:00–18:00". */
export function useFreeWording(): FreeWording {
  const { t } = useTranslation();
  const format = useFormat();

  function wordSpan({ from, to }: Span, now: Instant): string {
    const preset = presetOf({ from, to }, now);
    if (preset) return t(`availability.${preset}`);
    const start = from > now ? from : now;
    const isClose = dayOf(to) === dayOf(start) || to <= plus(start, SAME_OUTING);
    const end = isClose ? format.time(to) : format.when({ startAt: to });
    if (from > now) return `${format.when({ startAt: from })} – ${end}`;
    return !isClose && dayOf(to) === addDays(dayOf(now), 1)
      ? t('availability.untilTomorrow', { time: format.time(to) })
      : t('availability.until', { time: end });
  }

  return (span, moods, now) => {
    const wishes = distinct(moods).map((mood) => t(`vocabulary.mood.${mood}`));
    return dotted(span && wordSpan(span, now), wishes.join(', '));
  };
}
