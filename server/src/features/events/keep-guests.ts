import { byId } from '@debei/core/collections';
import type { Instant } from '@debei/core/time';
import type { Write } from '../../platform/write';
import { sees } from './access';
import type { EventRow, GuestRow, Participant } from './tables';

export const joinedGuest = ({ eventId, userId }: Participant, now: Instant): GuestRow => ({
  eventId,
  userId,
  status: 'joined',
  inviterId: null,
  occurrenceDate: null,
  createdAt: now,
});

export const removedAmong = (guests: readonly GuestRow[]): Set<string> =>
  new Set(guests.filter(({ status }) => status === 'removed').map(({ userId }) => userId));

/** Those who answered without an invitation become guests, so that they keep the event and its chat. */
export async function keepAsGuests(
  { stores, now }: Write,
  events: readonly EventRow[],
): Promise<void> {
  if (events.length === 0) return;
  const eventWith = byId(events);
  const pairs = await stores.ties.of(await stores.respondents.of([...eventWith.keys()]));
  const uninvited = pairs.filter(({ eventId, userId, ties }) => {
    const event = eventWith.get(eventId);
    return event && !ties.guest && userId !== event.hostId && sees(event, userId, ties);
  });
  await stores.guests.add(uninvited.map((pair) => joinedGuest(pair, now)));
}
