/** Someone who sees both a member's event and its approved public copy gets only the original. */
import { byId, distinct } from '@debei/core/collections';
import { defaultOccurrence, occurrenceOn } from '@debei/core/recurrence';
import type { Context } from '../context';
import { visibleAmong, type Actor } from '../events/access';
import type { DatedEvent } from '../events/cards';
import type { EventRow } from '../events/tables';

/** By their own ids: the originals of `events` that the actor sees. */
export async function visibleOriginals(
  { stores }: Context,
  actor: Actor,
  events: readonly EventRow[],
): Promise<Map<string, EventRow>> {
  const ids = distinct(events.map(({ originalId }) => originalId));
  if (ids.length === 0) return new Map();
  return byId(await visibleAmong(stores, actor, await stores.events.byIds(ids)));
}

/** The same dates in the same order, with originals in the place of their copies. */
export async function withOriginals(
  ctx: Context,
  actor: Actor,
  dates: readonly DatedEvent[],
): Promise<readonly DatedEvent[]> {
  if (!dates.some(({ event }) => event.originalId)) return dates;
  const originals = await visibleOriginals(
    ctx,
    actor,
    dates.map(({ event }) => event),
  );
  const now = ctx.clock.now();
  return dates.map((date) => {
    const event = originals.get(date.event.originalId ?? '');
    if (!event) return date;
    const sameDay = occurrenceOn(event, date.occurrence.occurrenceDate, now);
    return { event, occurrence: sameDay ?? defaultOccurrence(event, now) };
  });
}
