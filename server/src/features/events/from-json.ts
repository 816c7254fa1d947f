import { toInstant } from '@debei/core/time';
import type { EventFacts } from './tables';

/**
 * Frequent queries give an event as one JSON value, which takes a fraction of the time that fifty
 * columns take to read. Only its instants are then spelt in PostgreSQL's way.
 */
export function eventFromJson<Row extends EventFacts>(row: Row): Row {
  const instants: Pick<EventFacts, keyof EventFacts & `${string}At`> = {
    startAt: toInstant(row.startAt),
    endAt: row.endAt && toInstant(row.endAt),
    cancelledAt: row.cancelledAt && toInstant(row.cancelledAt),
    nudgedAt: row.nudgedAt && toInstant(row.nudgedAt),
    createdAt: toInstant(row.createdAt),
  };
  return Object.assign(row, instants);
}
