import type { EventDetail } from '@debei/core/schemas/event';
import type { Href } from 'expo-router';

/** Whether people can still join: it is not cancelled and has a date to come. */
export const isOpen = (event: EventDetail): boolean =>
  event.canTakePart && event.status === 'active' && event.occurrences.length > 0;

/** Curators edit their own events too, but those have no host. */
export const isHosting = (event: EventDetail): boolean =>
  event.canEdit && (event.visibility !== 'public' || event.meetup);

export const mayInvite = (event: EventDetail): boolean =>
  isOpen(event) && (event.canEdit || event.visibility === 'public');

/** A screen of the event, at the date being viewed. */
export const screenOf = ({ id, occurrence }: EventDetail, screen: 'guests' | 'invite'): Href =>
  `/events/${id}/${screen}?date=${occurrence.occurrenceDate}`;

/** Nobody but the host is invited or has answered, on any date. */
export const isHostAlone = (event: EventDetail): boolean =>
  isOpen(event) &&
  isHosting(event) &&
  event.unanswered.length === 0 &&
  event.occurrences.every(
    ({ counts, myAnswer }) => counts.going + counts.maybe + counts.no === (myAnswer ? 1 : 0),
  );

/** Whether the date being viewed still takes answers. */
export const isDateOpen = (event: EventDetail): boolean =>
  isOpen(event) &&
  event.occurrences.some(
    ({ occurrenceDate }) => occurrenceDate === event.occurrence.occurrenceDate,
  );
