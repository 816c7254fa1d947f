/** What changes to accounts, friendships and groups mean for events. */
import { byId } from '@debei/core/collections';
import { isComing } from '@debei/core/recurrence';
import { markStale, type Write } from '../../platform/write';
import { accountDeleted, profileChanged } from '../accounts/hooks';
import { peopleParted, personBlocked } from '../friends/hooks';
import { eachOnce, sees } from './access';
import { dropParticipants } from './answers/record';
import { changeEvents } from './changes';
import { markEventsStale } from './live-updates';
import { dropFromHiddenEvents, takeOffLists } from './lost-sight';
import { pausingReactions } from './pausing';
import type { EventRow } from './tables';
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

/** Those who came as the host's friends become guests, or they would lose the event and its chat. */
async function keepParticipants(
  { stores, now }: Write,
  hosted: readonly EventRow[],
): Promise<void> {
  const eventWith = byId(hosted);
  const pairs = await stores.ties.of(
    eachOnce(await stores.answers.ofEvents([...eventWith.keys()])),
  );
  const guest = {
    status: 'joined',
    inviterId: null,
    occurrenceDate: null,
    createdAt: now,
  } as const;
  await stores.guests.put(
    pairs.flatMap(({ eventId, userId, ties }) => {
      const event = eventWith.get(eventId);
      const wouldLoseIt =
        event && !ties.guest && userId !== event.hostId && sees(event, userId, ties);
      return wouldLoseIt ? { ...guest, eventId, userId } : [];
    }),
  );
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
  await keepParticipants(tx, hosted);
  await dropParticipants(
    tx,
    events.map(({ id }) => ({ eventId: id, userId })),
  );
  await stores.guests.remove(userId, attended);
  markEventsStale(tx, events);
}

export const eventReactions = [
  accountDeleted.on(withdraw),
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
