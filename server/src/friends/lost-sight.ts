/** What follows when an unfriending, a block or a group's end hides events from someone. */
import { distinct, groupBy } from '@debei/core/collections';
import { isComing } from '@debei/core/recurrence';
import type { Instant } from '@debei/core/time';
import { dropParticipant } from '../answers/record';
import type { Context } from '../context';
import { whoSees } from '../events/access';
import { markEventStale } from '../events/live-updates';
import type { EventRow } from '../events/tables';
import type { Stores } from '../stores';

/**
 * In the transaction that cut a tie: takes `userIds` out of those coming `events` that they no
 * longer see. Gives the events that lost someone.
 */
export async function dropFromHiddenEvents(
  stores: Stores,
  userIds: readonly string[],
  events: readonly EventRow[],
  now: Instant,
): Promise<EventRow[]> {
  const ids = events.filter((event) => isComing(event, now)).map(({ id }) => id);
  const coming = await stores.events.lock(ids);
  const answers = groupBy(
    (await stores.rsvps.ofEvents(ids)).filter(({ userId }) => userIds.includes(userId)),
    ({ eventId }) => eventId,
  );
  const changed: EventRow[] = [];
  for (const event of coming) {
    const guests = distinct(answers.get(event.id)?.map(({ userId }) => userId) ?? []).filter(
      (id) => id !== event.hostId,
    );
    const staying = await whoSees(stores, event, guests);
    const leaving = guests.filter((id) => !staying.includes(id));
    for (const userId of leaving) await dropParticipant(stores, event.id, userId);
    if (leaving.length > 0) changed.push(event);
  }
  return changed;
}

/** Tells open screens that these people's friends or groups changed, and so the events they see. */
export async function announceTies(
  ctx: Context,
  topic: 'friends' | 'groups',
  userIds: readonly string[],
  eventsThatLostSomeone: readonly EventRow[] = [],
): Promise<void> {
  await ctx.live.markStale(userIds, { topic });
  await ctx.live.markStale(userIds, { topic: 'event' });
  for (const event of eventsThatLostSomeone) await markEventStale(ctx, event);
}
