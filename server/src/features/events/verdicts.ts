/** What a curator decides about a member's locked event. */
import { distinct } from '@debei/core/collections';
import type { Write } from '../../platform/write';
import { notify } from '../notices/notify';
import { saveChanges } from './changes';
import { eventPublished } from './hooks';
import type { Declined } from './standing-notices';
import type { EventRow } from './tables';

export async function publish(tx: Write, before: EventRow): Promise<void> {
  const { guests } = tx.stores;
  if (!before.wasPublic)
    await guests.put((await guests.ofEvent(before.id)).map((guest) => ({ ...guest, early: true })));
  const after: EventRow = { ...before, visibility: 'public', review: 'approved', wasPublic: true };
  await saveChanges(tx, [{ before, after }]);
  await tx.raise(eventPublished, after);
  notify(tx, distinct([after.hostId]), { kind: 'approved', eventId: after.id });
}

/** It goes on among the host's friends and those who have answered. */
export async function keepUnpublished(
  tx: Write,
  before: EventRow,
  reviewReason: string | null = null,
): Promise<EventRow> {
  const after: EventRow = { ...before, visibility: 'friends', review: 'declined', reviewReason };
  await saveChanges(tx, [{ before, after }]);
  notify<Declined>(tx, distinct([after.hostId]), {
    kind: 'declined',
    eventId: after.id,
    reason: reviewReason,
  });
  return after;
}
