import { distinct } from '@debei/core/collections';
import { nextOccurrence } from '@debei/core/recurrence';
import type { Context } from '../context';
import { markEventStale } from '../events/live-updates';

/** Shows a new name or picture on open screens. A link's guest is going before they have either. */
export async function announceProfile(ctx: Context, userId: string): Promise<void> {
  const { stores, live, clock } = ctx;
  await live.markStale(await stores.friendships.friendIds(userId), { topic: 'friends' });
  const answered = distinct((await stores.rsvps.ofUser(userId)).map(({ eventId }) => eventId));
  for (const event of await stores.events.byIds(answered)) {
    if (nextOccurrence(event, clock.now())) await markEventStale(ctx, event);
  }
}
