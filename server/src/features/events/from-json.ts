import type { Schedule } from '@debei/core/recurrence';
import { toInstant } from '@debei/core/time';
import type { EventFacts } from './tables';

/**
 * Frequent queries give an event as one JSON value, which takes a fraction of the time that fifty
 * columns take to read. Only its instants are then spelt in PostgreSQL's way.
 */
export function eventFromJson<Row extends Schedule & Partial<EventFacts>>(row: Row): Row {
  row.startAt = toInstant(row.startAt);
  row.endAt &&= toInstant(row.endAt);
  row.cancelledAt &&= toInstant(row.cancelledAt);
  row.nudgedAt &&= toInstant(row.nudgedAt);
  row.createdAt &&= toInstant(row.createdAt);
  return row;
}
