import { DAY, dayOf, plus, type Instant } from '@debei/core/time';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** The longest that a series' last date, or an event with no end, can run past its bound. */
const MARGIN = 8 * DAY;

/** Spares the reading of events that were certainly over before `from`. Core decides the rest. */
export function mayLastUntil(from: Instant): RawBuilder<SqlBool> {
  const bound = plus(from, -MARGIN);
  return sql`case when recurrence = 'weekly'
    then coalesce("recurrenceUntil" >= ${dayOf(bound)}, true)
    else coalesce("endAt", "startAt") >= ${bound} end`;
}
