import { answersOn } from '@debei/core/answers';
import { groupBy } from '@debei/core/collections';
import type { Filter } from '@debei/core/discovery/selection';
import type { EventFilters } from '@debei/core/schemas/discover';
import { daySpan, type Instant, type Span } from '@debei/core/time';
import type { Viewer } from '../accounts/viewer';
import { visibleOriginals } from '../catalogue/originals';
import type { Context } from '../context';
import { invalidInput } from '../refusal';

/** A day counts whole; an instant is taken as it is. */
const boundOf = (given: string | undefined, side: keyof Span): Instant | undefined =>
  given && (given.includes('T') ? given : daySpan(given)[side]);

/** Where the viewer gets the original in the place of a copy, its answers are those that count. */
async function whereFriendsGo(ctx: Context, viewer: Viewer): Promise<Filter['only']> {
  const answers = groupBy(await ctx.stores.rsvps.ofFriends(viewer.id), (rsvp) => rsvp.eventId);
  const copies = [...ctx.catalogue.copies.values()].filter(
    ({ id, originalId }) => answers.has(id) || answers.has(originalId ?? ''),
  );
  const originals = await visibleOriginals(ctx, viewer, copies);
  for (const { id, originalId } of copies) {
    if (originalId && originals.has(originalId)) answers.set(id, answers.get(originalId) ?? []);
  }
  return new Map(
    [...answers].map(([eventId, rsvps]) => [
      eventId,
      (day) => [...answersOn(rsvps, day).values()].includes('going'),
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
