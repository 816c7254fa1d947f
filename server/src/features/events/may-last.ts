import type { Instant } from '@debei/core/time';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Operand } from '../../platform/db/sql';

/**
 * Spares the reading of events that were certainly over before `from`. Core decides the rest. Eight
 * days is the longest that a series' last date can run past its bound, unless it was moved.
 */
export const mayLastUntil = (
  from: Operand<Instant>,
): RawBuilder<SqlBool> => sql`case when "ownDates" <> '[]' or "dateOptions" <> '[]' then true
  when recurrence = 'weekly' then coalesce("recurrenceUntil" >= ${from}::timestamptz - interval '9 days', true)
  else coalesce("endAt", "startAt") >= ${from}::timestamptz - interval '1 day' end`;
