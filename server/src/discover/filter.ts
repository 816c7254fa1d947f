import { distinct } from '@debei/core/collections';
import type { Filter } from '@debei/core/discovery/selection';
import type { EventFilters } from '@debei/core/schemas/discover';
import { daySpan, type Instant, type Span } from '@debei/core/time';
import type { Viewer } from '../accounts/viewer';
import { loadTurnouts } from '../answers/turnout';
import { visibleOriginals } from '../catalogue/originals';
import type { Context } from '../context';
import type { EventRow } from '../events/tables';
import { invalidInput } from '../refusal';

/** A day counts whole; an instant is taken as it is. */
const boundOf = (given: string | undefined, side: keyof Span): Instant | undefined =>
  given && (given.includes('T') ? given : daySpan(given)[side]);

const needsCloserLook = ({ recurrence, originalId }: EventRow): boolean =>
  recurrence === 'weekly' || originalId !== null;

/** Where the viewer gets the original in the place of a copy, its answers are those that count. */
async function whereFriendsGo(ctx: Context, viewer: Viewer): Promise<Filter['only']> {
  const { events, copies } = ctx.catalogue;
  const ids = await ctx.stores.rsvps.eventIdsOfFriendsGoing(viewer.id);
  const listed = distinct(ids.map((id) => events.get(id) ?? copies.get(id)));
  const originals = await visibleOriginals(ctx, viewer, listed);
  const shownAs = (event: EventRow): EventRow => originals.get(event.originalId ?? '') ?? event;
  const { turnoutOn } = await loadTurnouts(
    ctx,
    viewer,
    listed.filter(needsCloserLook).map(shownAs),
  );
  return new Map(
    listed.map((event) => [
      event.id,
      (day) =>
        !needsCloserLook(event) || turnoutOn(shownAs(event).id, day).friendIdsGoing.length > 0,
    ]),
  );
}

export async function readFilter(
  ctx: Context,
  viewer: Viewer,
  query: EventFilters,
): Promise<Filter> {
  const from = boundOf(query.from, 'from');
  const to = boundOf(query.to, 'to');
  if (from && to && to <= from) throw invalidInput({ to: 'end_before_start' });
  const { q, category: categories, maxKm, pin, friendsGoing } = query;
  const only = friendsGoing ? await whereFriendsGo(ctx, viewer) : undefined;
  return { q, categories, from, to, origin: viewer.origin, maxKm, pin, only };
}
