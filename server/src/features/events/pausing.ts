/** While a host is suspended, nobody sees their events. */
import { distinct } from '@debei/core/collections';
import { markStale, type Write } from '../../platform/write';
import { accountSuspended, suspensionLifted } from '../accounts/hooks';
import { markEventsStale } from './live-updates';

const setPaused =
  (paused: boolean) =>
  async (tx: Write, { userId }: { userId: string }): Promise<void> => {
    const { stores } = tx;
    const hosted = await stores.events.byKey('hostId', [userId]);
    const events = await stores.events.lock(hosted.map(({ id }) => id));
    const changing = events.filter((event) => event.paused !== paused);
    await stores.events.replace(changing.map((event) => ({ ...event, paused })));
    markEventsStale(
      tx,
      changing.map((event) => ({ ...event, paused: false })),
    );

    const invited = await stores.users.rowsIn('guests', 'inviterId', userId);
    markStale(tx, distinct(invited.map((guest) => guest.userId)), { topic: 'event' });
  };

export const pausingReactions = [
  accountSuspended.on(setPaused(true)),
  suspensionLifted.on(setPaused(false)),
];
