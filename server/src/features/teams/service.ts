import { isAttending } from '@debei/core/answers';
import { distinct } from '@debei/core/collections';
import { compareText } from '@debei/core/discovery/listing';
import { LIMITS } from '@debei/core/limits';
import { isComing, isPoll, nextOccurrence } from '@debei/core/recurrence';
import type { OffsetQuery, Page } from '@debei/core/schemas/fields';
import type { Group, GroupFromGuests, GroupPlan } from '@debei/core/schemas/group';
import type { Actor, Context, Viewer } from '../../platform/context';
import { slicePage } from '../../platform/http/paging';
import { Refusal } from '../../platform/refusal';
import { idFor } from '../../platform/tokens';
import { markStale, type Write } from '../../platform/write';
import { write } from '../accounts/write';
import { findVisible, lockEditable, whoSees } from '../events/access';
import { presentPage } from '../events/catalogue/paging';
import { saveChanges } from '../events/changes';
import { spendInvitations } from '../events/invitation-limit';
import type { EventRow } from '../events/tables';
import { getGroup } from '../groups/list';
import { foundGroup } from '../groups/service';
import { notify } from '../notices/notify';
import type { GroupInvitation } from './notices';

export async function listGroupPlans(
  ctx: Context,
  viewer: Viewer,
  groupId: string,
  query: OffsetQuery,
): Promise<Page<GroupPlan>> {
  const { stores } = ctx;
  const now = ctx.clock.now();
  if (!(await stores.groups.ofMember(viewer.id)).some(({ id }) => id === groupId))
    throw new Refusal('not_found');
  const plans = await stores.events.byKey('groupId', [groupId], now);
  const dates = (
    await findVisible(
      ctx,
      viewer,
      plans.map(({ id }) => id),
    )
  )
    .flatMap((event) => {
      const occurrence = event.status === 'active' && nextOccurrence(event, now);
      return occurrence ? { event, occurrence } : [];
    })
    .sort((a, b) =>
      compareText(a.occurrence.startAt + a.event.id, b.occurrence.startAt + b.event.id),
    );
  const { items, nextCursor } = await presentPage(
    ctx,
    viewer,
    slicePage(dates, query, LIMITS.page),
  );
  const pollIds = new Set(plans.filter(isPoll).map(({ id }) => id));
  return { items: items.map((card) => ({ ...card, isPoll: pollIds.has(card.id) })), nextCursor };
}

/** Of those wanted, the event's guests whom its host can reach. */
async function guestsToInvite(
  { stores }: Write,
  event: EventRow,
  wanted?: readonly string[],
): Promise<string[]> {
  const answers = await stores.answers.ofEvents([event.id]);
  const guests = wanted
    ? [...answers, ...(await stores.guests.ofEvent(event.id))].filter(({ userId }) =>
        wanted.includes(userId),
      )
    : answers.filter(({ answer }) => isAttending(answer));
  return whoSees(
    stores,
    event,
    distinct(guests.map(({ userId }) => userId)).filter((id) => id !== event.hostId),
  );
}

export async function makeGroupOfGuests(
  ctx: Context,
  host: Actor,
  eventId: string,
  { guestIds, clientId, ...look }: GroupFromGuests,
): Promise<Group> {
  const groupId = idFor('group', host.id, clientId);
  await write(ctx, host, async (tx) => {
    if (!(await foundGroup(tx, { ...look, id: groupId, ownerId: host.id }))) return;
    const event = await lockEditable(tx, host, eventId);
    if (event.hostId !== host.id) throw new Refusal('forbidden');

    const userIds = await guestsToInvite(tx, event, guestIds);
    if (userIds.length >= LIMITS.groupMembers) throw new Refusal('group_full');
    await spendInvitations(tx, host.id, eventId, userIds);
    await tx.stores.groupInvitations.add(
      userIds.map((userId) => ({ groupId, userId, createdAt: tx.now })),
    );
    notify<GroupInvitation>(tx, userIds, { kind: 'groupInvitation', groupId, actorId: host.id });
    markStale(tx, [host.id, ...userIds], { topic: 'groups' });

    // The weekly game that they all came for becomes the team's.
    if (event.recurrence === 'weekly' && !event.groupId && isComing(event, tx.now))
      await saveChanges(tx, [{ before: event, after: { ...event, groupId, wholeGroup: true } }]);
  });
  return getGroup(ctx, host.id, groupId);
}
