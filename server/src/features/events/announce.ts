import { groupBy } from '@debei/core/collections';
import type { Instant } from '@debei/core/time';
import { Hook } from '../../platform/hooks';
import type { Write } from '../../platform/write';
import { notify } from '../notices/notify';
import { loadSights } from './access';
import type { SavedChange } from './changes';
import type { AboutEvent } from './event-notice';
import { whoHears, type Change, type Told } from './who-hears';

/** For events that someone has answered or is invited to. */
export const changesAnnounced = new Hook<readonly AboutEvent[]>();

/** Queues the notices of saved changes, for those who still see each event. */
export async function announceChanges<Saved extends SavedChange>(
  tx: Write,
  changes: readonly Saved[],
  noticesOf: (change: Saved & Change, now: Instant) => Told<AboutEvent>[] = whoHears,
): Promise<void> {
  if (changes.length === 0) return;
  // Those who wait for a paused event to come back must hear that it is gone.
  const events = changes.map(({ after }) => ({ ...after, paused: false }));
  const guestsOf = groupBy(
    await tx.stores.guests.current(events.map(({ id }) => id)),
    ({ eventId }) => eventId,
  );
  const told = changes
    .map((change) => ({
      ...change,
      answers: change.answers.filter(({ inherited }) => !inherited),
      guests: guestsOf.get(change.after.id) ?? [],
    }))
    .filter(({ answers, guests }) => answers.length + guests.length > 0)
    .flatMap((change) => noticesOf(change, tx.now));
  const isSeen = await loadSights(
    tx.stores,
    events,
    told.flatMap(({ notice: { eventId }, userIds }) =>
      userIds.map((userId) => ({ eventId, userId })),
    ),
  );
  for (const { notice, userIds } of told)
    notify(
      tx,
      userIds.filter((userId) => isSeen({ eventId: notice.eventId, userId })),
      notice,
    );
  const forAll = told.flatMap(({ notice, isPersonal }) => (isPersonal ? [] : notice));
  if (forAll.length > 0) await tx.raise(changesAnnounced, forAll);
}
