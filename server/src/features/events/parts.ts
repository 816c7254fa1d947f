/** The fields of an event that always travel together: when it is, and where. */
import type { Schedule } from '@debei/core/recurrence';
import type { EventRow, Whereabouts } from './tables';

export type Timing = Omit<Schedule, 'cancelledAt'> & Pick<EventRow, 'allDay'>;

export function timingOf(event: Timing): Timing {
  const { startAt, endAt, allDay, recurrence, recurrenceUntil, skippedDates } = event;
  return { startAt, endAt, allDay, recurrence, recurrenceUntil, skippedDates };
}

export function whereaboutsOf(event: Whereabouts): Whereabouts {
  const { placeId, freeAddress, town, lat, lng, approximate } = event;
  return { placeId, freeAddress, town, lat, lng, approximate };
}
