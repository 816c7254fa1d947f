import { distinct } from '@debei/core/collections';
import { nextOccurrence } from '@debei/core/recurrence';
import type { Write } from '../../../platform/write';
import { saveChanges } from '../../events/changes';
import { notify } from '../../notices/notify';
import type { Withdrawal } from '../notices';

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
  const saved = await saveChanges(
    tx,
    events.map((before) => ({
      before,
      after: { ...before, status: 'cancelled', withdrawn: true },
      shift: 0,
    })),
  );
  for (const { before, answers } of saved) {
    const date = nextOccurrence(before, now);
    if (!date) continue;
    const { id: eventId, title, allDay, recurrence } = before;
    const concerned = answers.filter(
      ({ occurrenceDate: day }) => !day || day >= date.occurrenceDate,
    );
    const notice: Withdrawal = {
      kind: 'withdrawn',
      eventId,
      title,
      allDay,
      startAt: date.startAt,
      series: recurrence === 'weekly',
    };
    notify(tx, distinct(concerned.map(({ userId }) => userId)), notice);
  }
}
