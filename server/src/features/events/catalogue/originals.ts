/** Someone who sees both a member's event and its approved public copy gets only the original. */
import { byId, distinct } from '@debei/core/collections';
import { defaultOccurrence, occurrenceOn } from '@debei/core/recurrence';
import type { Actor, Context } from '../../../platform/context';
import { findVisible } from '../access';
import type { DatedEvent } from '../cards';
import type { EventRow } from '../tables';

/** By their own ids: the originals of `events` that the actor sees. */
export async function visibleOriginals(
  ctx: Context,
  actor: Actor,
  events: readonly EventRow[],
): Promise<Map<string, EventRow>> {
  const ids = distinct(events.map(({ originalId }) => originalId));
  return byId(await findVisible(ctx, actor, ids));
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
