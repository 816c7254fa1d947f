/** What changes to accounts, friendships and groups mean for events. */
import { isComing } from '@debei/core/recurrence';
import { markStale, type Write } from '../../platform/write';
import { accountDeleted, accountSuspended, profileChanged } from '../accounts/hooks';
import { peopleParted, personBlocked } from '../friends/hooks';
import { giveUpPlaces } from './answers/give-up-places';
import { eraseParticipants } from './answers/leave';
import { changeEvents } from './changes';
import { keepAsGuests } from './keep-guests';
import { markEventsStale } from './live-updates';
import { dropFromHiddenEvents, takeOffLists } from './lost-sight';
import { pausingReactions } from './pausing';
import { groupPlanReactions } from './whole-group';

/** Takes back the invitations that have no answer. */
async function endInvitations(tx: Write, inviterId: string, userId: string): Promise<void> {
  const { guests, answers } = tx.stores;
  const invitedTo = (await guests.ofUser(userId))
    .filter((guest) => guest.status === 'invited' && guest.inviterId === inviterId)
    .map(({ eventId }) => eventId);
  const answered = new Set(
    (await answers.ofEvents(invitedTo, [userId])).map(({ eventId }) => eventId),
  );
  const pending = invitedTo.filter((eventId) => !answered.has(eventId));
  await guests.remove(userId, pending);
  if (pending.length > 0) markStale(tx, [userId], { topic: 'event' });
}

async function leaveEventsOf(tx: Write, hostId: string, userId: string): Promise<void> {
  const { events } = tx.stores;
  const hosted = await events.byKey('hostId', [hostId], tx.now);
  await takeOffLists(tx, [userId], await events.lock(hosted.map(({ id }) => id)));
}

async function withdraw(tx: Write, { userId }: { userId: string }): Promise<void> {
  const { stores, now } = tx;
  const attended = [
    ...(await stores.users.rowsIn('answers', 'userId', userId)),
    ...(await stores.guests.ofUser(userId)),
  ].map(({ eventId }) => eventId);
  const own = (await stores.events.byKey('hostId', [userId])).map(({ id }) => id);
  const events = await stores.events.lock([...own, ...attended]);
  const hosted = events.filter(({ hostId }) => hostId === userId);
  const calledOff = hosted.filter((event) => event.status === 'active' && isComing(event, now));

  await changeEvents(
    tx,
    calledOff.map((before) => ({ before, after: { ...before, status: 'cancelled' } })),
  );
  await keepAsGuests(tx, hosted);
  await eraseParticipants(
    tx,
    events,
    events.map(({ id }) => ({ eventId: id, userId })),
  );
  await stores.guests.remove(userId, attended);
  markEventsStale(tx, events);
}

export const eventReactions = [
  accountDeleted.on(withdraw),
  accountSuspended.on(giveUpPlaces),
  // A link's guest is going before they have a name or a picture.
  profileChanged.on(async (tx, { userId }) =>
    markEventsStale(tx, await tx.stores.events.answeredBy(userId, tx.now)),
  ),
  peopleParted.on(async (tx, { pair }) =>
    dropFromHiddenEvents(tx, pair, await tx.stores.events.byKey('hostId', pair, tx.now)),
  ),
  personBlocked.on(async (tx, { pair: [blockerId, blockedId] }) => {
    await endInvitations(tx, blockedId, blockerId);
    await endInvitations(tx, blockerId, blockedId);
    await leaveEventsOf(tx, blockerId, blockedId);
    await leaveEventsOf(tx, blockedId, blockerId);
  }),
  ...groupPlanReactions,
  ...pausingReactions,
];
