/** Deleting an account: what happens at once. `purge.ts` follows a week later. */
import { distinct } from '@debei/core/collections';
import { isComing } from '@debei/core/recurrence';
import type { Instant } from '@debei/core/time';
import { dropParticipant } from '../answers/record';
import type { Context } from '../context';
import { whoSees } from '../events/access';
import { announceChanges } from '../events/announce';
import { saveChanges } from '../events/changes';
import { markEventStale } from '../events/live-updates';
import type { EventRow } from '../events/tables';
import { announceDeparture, cutAllTies } from '../friends/departure';
import type { Stores } from '../stores';
import { newUser } from './new-user';
import { lockUser } from './profile';
import { removeSessions } from './sessions';

/** Those who came as the host's friends become guests, or they would lose the event and its chat. */
async function keepParticipants(
  stores: Stores,
  event: EventRow,
  createdAt: Instant,
): Promise<void> {
  const eventId = event.id;
  const guestIds = (await stores.guests.ofEvent(eventId)).map(({ userId }) => userId);
  const others = distinct(
    (await stores.rsvps.ofEvents([eventId])).map(({ userId }) => userId),
  ).filter((id) => id !== event.hostId && !guestIds.includes(id));
  const guest = {
    eventId,
    status: 'joined',
    inviterId: null,
    occurrenceDate: null,
    createdAt,
  } as const;
  await stores.guests.put(
    (await whoSees(stores, event, others)).map((userId) => ({ ...guest, userId })),
  );
}

/** In a transaction: takes someone out of all that others see. Call the result after the commit. */
export async function withdraw(
  ctx: Context,
  stores: Stores,
  userId: string,
): Promise<() => Promise<void>> {
  const now = ctx.clock.now();
  const attended = [
    ...(await stores.rsvps.ofUser(userId)),
    ...(await stores.guests.ofUser(userId)),
    ...(await stores.users.rowsIn('chatMembers', 'userId', userId)),
  ].map(({ eventId }) => eventId);
  const own = (await stores.events.byKey('hostId', [userId])).map(({ id }) => id);
  const events = await stores.events.lock(distinct([...own, ...attended]));
  const hosted = events.filter(({ hostId }) => hostId === userId);

  const cancelled = await saveChanges(
    stores,
    hosted
      .filter((event) => event.status === 'active' && isComing(event, now))
      .map((before) => ({ before, after: { ...before, status: 'cancelled' } })),
    now,
  );
  for (const event of hosted) await keepParticipants(stores, event, now);
  for (const event of events) await dropParticipant(stores, event.id, userId);
  await stores.guests.remove(userId, attended);
  await stores.links.revoke({ inviterId: userId });
  await stores.chats.revise(await stores.chatMessages.disown(userId));
  const acquaintances = await cutAllTies(stores, userId);

  return async () => {
    await announceChanges(ctx, cancelled, userId);
    await announceDeparture(ctx, acquaintances);
    for (const event of events) await markEventStale(ctx, event);
  };
}

export async function deleteAccount(ctx: Context, id: string): Promise<void> {
  const now = ctx.clock.now();
  const { announce, sessionIds } = await ctx.stores.transaction(async (stores) => {
    const { email, locale } = await lockUser(stores, id);
    const announce = await withdraw(ctx, stores, id);
    await stores.signInRequests.take({ email });
    await stores.avatars.removeOfUser(id);
    // Every column goes back to that of a blank account. Nobody can choose a name with a hyphen.
    const blank = { ...newUser(email, locale, now), id, email: null, username: `deleted-${id}` };
    await stores.users.update(id, { ...blank, deletionRequestedAt: now });
    return { announce, sessionIds: await removeSessions(stores, id) };
  });
  // The sockets go last, or the app would take that for an expired session while it waits.
  await announce().finally(() => ctx.live.closeSessions(sessionIds));
}
