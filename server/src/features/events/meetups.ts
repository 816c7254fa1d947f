/** Open meetups: members' events that a curator has made public. */
import { isMeetup } from '@debei/core/visibility';
import type { EventRow } from './tables';

/** All that the host writes or uploads, and a curator sees before strangers do. */
export const wordsOf = (event: EventRow): (string | null)[] => [
  event.title,
  event.description,
  event.organiser,
  event.link,
  event.price,
  event.ticketLink,
  event.picture && JSON.stringify([event.picture.id, event.picture.credit]),
  event.freeAddress,
  ...event.ownDates.map(({ where }) => where && where.freeAddress),
];

/** New words of the host's take a meetup out of the catalogue until a curator has looked. */
export function heldForReview(before: EventRow, after: EventRow, actorId: string | null): EventRow {
  if (!isMeetup(before) || !isMeetup(after) || actorId !== before.hostId) return after;
  const approved = wordsOf(before);
  return wordsOf(after).every((words) => !words || approved.includes(words))
    ? after
    : { ...after, visibility: 'friends', review: 'pending' };
}
