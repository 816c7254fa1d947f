import { byId, ensure, groupBy } from '@debei/core/collections';
import type { Stale } from '@debei/core/live';
import { id } from '@debei/core/schemas/fields';
import type { Context, Stores } from '../../platform/context';
import type { Connection } from '../../platform/sockets/connections';
import { MOST_NAMED, type Live } from '../../platform/sockets/live';
import { markStale, type Write } from '../../platform/write';
import { openEvent, sees } from './access';
import type { EventRow } from './tables';
import * as z from 'zod';

/** The room of those who have an event on screen. */
const watchersOf = (eventId: string): string => `watch:${eventId}`;

/** For each room to tell, the events that concern it. */
type Audience = Map<string, string[]>;

/** The sessions online that see a member's event or take part in a public one, and its watchers. */
export async function audienceOf(stores: Stores, events: readonly EventRow[]): Promise<Audience> {
  const audience: Audience = new Map();
  if (events.length === 0) return audience;
  const eventWith = byId(events);
  for (const { eventId, userId, sessionId, ties } of await stores.ties.online([
    ...eventWith.keys(),
  ])) {
    const event = eventWith.get(eventId);
    if (event && sees(event, userId, ties)) ensure(audience, sessionId, () => []).push(eventId);
  }
  for (const { id, visibility } of events)
    if (visibility === 'public') audience.set(watchersOf(id), [id]);
  return audience;
}

/** One signal for each: it names the event if only one concerns them, and few changed at all. */
export function tellAudience(live: Live, audience: Audience, detail?: Pick<Stale, 'only'>): void {
  const areFew = new Set([...audience.values()].flat()).size <= MOST_NAMED;
  const byEvent = groupBy(audience, ([, ids]) => (areFew && ids.length === 1 ? ids[0] : undefined));
  for (const [id, entries] of byEvent)
    live.emit(
      entries.map(([room]) => room),
      'stale',
      { topic: 'event', id, ...detail },
    );
}

export const markEventsStale = (tx: Write, events: readonly EventRow[]): void =>
  tx.signal(async (live, stores) => tellAudience(live, await audienceOf(stores, events)));

/** Answers come in bursts and change little, so others hear of several at once, and fetch only that. */
export function markAnswersStale(tx: Write, event: EventRow, userId: string): void {
  const watchers = watchersOf(event.id);
  markStale(tx, [userId], { topic: 'event', id: event.id });
  tx.signal((live, stores) =>
    live.coalesce(watchers, async () => {
      const audience =
        event.visibility === 'public'
          ? new Map([[watchers, [event.id]]])
          : await audienceOf(stores, [event]);
      tellAudience(live, audience, { only: 'answers' });
      return Math.max(audience.size, live.sizeOf(watchers));
    }),
  );
}

const watchRequest = z.object({ eventId: id.nullable() });

export function acceptWatchers(ctx: Context, connection: Connection): void {
  let room: string | null = null;
  connection.on('watch', {
    schema: watchRequest,
    async handle(viewer, { eventId }) {
      if (room) await connection.socket.leave(room);
      if (eventId) await ctx.catalogue.refresh();
      room = eventId && watchersOf((await openEvent(ctx, viewer, eventId)).event.id);
      if (room) await connection.socket.join(room);
    },
  });
}
