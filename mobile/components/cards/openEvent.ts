import type { EventCard } from '@debei/core/schemas/event';
import { router } from 'expo-router';

/** A series opens at the date that its card shows. */
export function openEvent({
  id,
  recurrence,
  occurrenceDate,
}: Pick<EventCard, 'id' | 'recurrence' | 'occurrenceDate'>): void {
  router.push(recurrence === 'weekly' ? `/events/${id}?date=${occurrenceDate}` : `/events/${id}`);
}
