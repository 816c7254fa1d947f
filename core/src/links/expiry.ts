import { occurrencesIn, type Schedule } from '../recurrence';
import { atLocal, DAY, effectiveEnd, plus, type Instant } from '../time';

const SERIES_LINK_DAYS = 90;

/** The event's current end; for a series, 90 days after the link was made, or the series' end. */
export function linkExpiry(schedule: Schedule, madeAt: Instant): Instant {
  if (schedule.recurrence === 'none') return effectiveEnd(schedule);
  const latest = plus(madeAt, SERIES_LINK_DAYS * DAY);
  if (!schedule.recurrenceUntil) return latest;
  const bound = atLocal(schedule.recurrenceUntil);
  const lastDate = occurrencesIn(schedule, { from: madeAt, to: bound }, latest).at(-1);
  if (!lastDate) return madeAt;
  const end = effectiveEnd(lastDate);
  return end < latest ? end : latest;
}
