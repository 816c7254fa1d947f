/** A plan for the whole group follows its members: they are its guests while they are in it. */
import { distinct, groupBy } from '@debei/core/collections';
import { isComing } from '@debei/core/recurrence';
import type { Instant } from '@debei/core/time';
import type { Write } from '../../platform/write';
import { membersJoined, membersLeft } from '../groups/hooks';
import { notify } from '../notices/notify';
import { saveChanges } from './changes';
import { spendInvitations } from './invitation-limit';
import { joinedGuest } from './keep-guests';
import { markEventsStale } from './live-updates';
import { dropFromHiddenEvents, takeOffLists } from './lost-sight';
import type { EventNotice } from './notices';
import type { EventRow, GuestRow } from './tables';

/** Passes over those who are on a plan's list already, or whom its host removed or cannot reach. */
async function inviteMembers(
  tx: Write,
  plans: readonly EventRow[],
  userIds: readonly string[],
): Promise<GuestRow[]> {
  if (plans.length === 0) return [];
  const tied = await tx.stores.ties.of(
    plans.flatMap(({ id }) => userIds.map((userId) => ({ eventId: id, userId }))),
  );
  const missing = groupBy(
    tied.filter(({ ties }) => !ties.guest && !ties.blocked),
    ({ eventId }) => eventId,
  );
  const guests = plans.flatMap(({ id: eventId, hostId }) => {
    if (!hostId) return [];
    const invited = (missing.get(eventId) ?? []).filter(({ userId }) => userId !== hostId);
    notify<EventNotice>(
      tx,
      invited.map(({ userId }) => userId),
      { kind: 'invitation', eventId, actorId: hostId, occurrenceDate: null },
    );
    return invited.map((pair): GuestRow => ({
      ...joinedGuest(pair, tx.now),
      status: 'invited',
      inviterId: hostId,
    }));
  });
  await tx.stores.guests.add(guests);
  return guests;
}

/** For a locked event that was just saved. */
export async function inviteWholeGroup(tx: Write, event: EventRow): Promise<void> {
  const { id, hostId, groupId, wholeGroup } = event;
  if (!wholeGroup || !groupId || !hostId || !isComing(event, tx.now)) return;
  const members = await tx.stores.groupMembers.ofGroups([groupId]);
  const invited = await inviteMembers(
    tx,
    [event],
    members.map(({ userId }) => userId),
  );
  await spendInvitations(
    tx,
    hostId,
    id,
    invited.map(({ userId }) => userId),
  );
}

/** Before the event is locked, so that nobody joins or leaves unnoticed while a plan is made. */
export async function holdMembers(
  { stores }: Write,
  groupId: string | null | undefined,
): Promise<void> {
  if (groupId) await stores.groups.lock([groupId]);
}

async function lockPlans(
  { stores }: Write,
  groupIds: readonly string[],
  from?: Instant,
): Promise<EventRow[]> {
  const plans = await stores.events.byKey('groupId', groupIds, from);
  return stores.events.lock(plans.map(({ id }) => id));
}

export const groupPlanReactions = [
  membersJoined.on(async (tx, { groupId, userIds }) => {
    const plans = (await lockPlans(tx, [groupId], tx.now)).filter(
      (event) => event.wholeGroup && event.status === 'active' && isComing(event, tx.now),
    );
    const invitedIds = distinct(
      (await inviteMembers(tx, plans, userIds)).map(({ userId }) => userId),
    );
    // Taking someone out and in again must not get round the limit.
    if (tx.actorId && !userIds.includes(tx.actorId))
      await spendInvitations(tx, tx.actorId, groupId, invitedIds);
    markEventsStale(tx, plans);
  }),

  membersLeft.on(async (tx, { groupIds, userIds, isDissolved }) => {
    const plans = await lockPlans(tx, groupIds);
    if (!isDissolved) {
      const isTheirs = ({ hostId }: EventRow): boolean => userIds.includes(hostId ?? '');
      await takeOffLists(
        tx,
        userIds,
        plans.filter((event) => event.wholeGroup && !isTheirs(event)),
      );
      // A host takes their plans along, or the group's owner would go on choosing their guests.
      await saveChanges(
        tx,
        plans
          .filter((event) => isTheirs(event) && isComing(event, tx.now))
          .map((before) => ({ before, after: { ...before, groupId: null, wholeGroup: false } })),
      );
    }
    await dropFromHiddenEvents(tx, userIds, plans);
  }),
];
