/** While a host is suspended, nobody sees their events. */
import { isAttending } from '@debei/core/answers';
import { distinct, groupBy } from '@debei/core/collections';
import { isPoll, nextOccurrence } from '@debei/core/recurrence';
import { markStale, type Write } from '../../platform/write';
import { accountSuspended, suspensionLifted } from '../accounts/hooks';
import { notify } from '../notices/notify';
import { markEventsStale } from './live-updates';
import type { Paused } from './standing-notices';
import type { EventRow } from './tables';

/** Otherwise they would miss the plan in their calendar, or turn up for nothing. */
async function tellGuests(tx: Write, events: readonly EventRow[], paused: boolean): Promise<void> {
  const answersTo = groupBy(
    await tx.stores.answers.ofEvents(events.map(({ id }) => id)),
    ({ eventId }) => eventId,
  );
  for (const event of events) {
    const next = event.status === 'active' && nextOccurrence(event, tx.now);
    if (!next) continue;
    const guestIds = (answersTo.get(event.id) ?? [])
      .filter(
        ({ userId, answer, occurrenceDate: day }) =>
          userId !== event.hostId && isAttending(answer) && (!day || day >= next.occurrenceDate),
      )
      .map(({ userId }) => userId);
    const startAt = isPoll(event) ? undefined : next.startAt;
    if (paused) notify<Paused>(tx, guestIds, { kind: 'paused', startAt });
    else notify(tx, guestIds, { kind: 'resumed', eventId: event.id });
  }
}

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

    await tellGuests(tx, changing, paused);
    const invited = await stores.users.rowsIn('guests', 'inviterId', userId);
    markStale(tx, distinct(invited.map((guest) => guest.userId)), { topic: 'event' });
  };

export const pausingReactions = [
  accountSuspended.on(setPaused(true)),
  suspensionLifted.on(setPaused(false)),
];
