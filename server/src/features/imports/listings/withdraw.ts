import type { Write } from '../../../platform/write';
import { changeEvents } from '../../events/changes';

/**
 * Takes events that a source dropped out of the catalogue, unless they have begun or another source
 * lists them. They keep their answers and chats, to return whole.
 */
export async function withdrawEvents(
  tx: Write,
  sourceId: string,
  eventIds: string[],
): Promise<void> {
  const { stores, now } = tx;
  const shared = new Set(await stores.listings.listedByOthers(sourceId, eventIds));
  const events = (await stores.events.lock(eventIds.filter((id) => !shared.has(id)))).filter(
    ({ status, recurrence, startAt }) =>
      status === 'active' && (recurrence === 'weekly' || startAt > now),
  );
  await changeEvents(
    tx,
    events.map((before) => ({
      before,
      after: { ...before, status: 'cancelled', withdrawn: true },
      shift: 0,
    })),
  );
}
