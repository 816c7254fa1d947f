import { END_OF_TIME, occurrencesIn, START_OF_TIME, type Schedule } from '../recurrence';
import { DAY, effectiveEnd, plus, type Instant } from '../time';

const SERIES_LINK_DAYS = 90;

/** The event's current end; for a series, 90 days after the link was made, or the series' end. */
export function linkExpiry(schedule: Schedule, madeAt: Instant): Instant {
  if (schedule.recurrence === 'none') {
    const options = occurrencesIn(schedule, { from: START_OF_TIME, to: END_OF_TIME }, madeAt);
    return effectiveEnd(options.at(-1) ?? schedule);
  }
  const latest = plus(madeAt, SERIES_LINK_DAYS * DAY);
  if (!schedule.recurrenceUntil) return latest;
  const lastDate = occurrencesIn(schedule, { from: madeAt, to: END_OF_TIME }, latest).at(-1);
  if (!lastDate) return madeAt;
  const end = effectiveEnd(lastDate);
  return end < latest ? end : latest;
}
