import { answersOn } from '@debei/core/answers';
import { distinct, groupBy } from '@debei/core/collections';
import type { Filter } from '@debei/core/discovery/selection';
import type { EventFilters } from '@debei/core/schemas/discover';
import { addDays, dayOf, daySpan, type Day, type Instant, type Span } from '@debei/core/time';
import type { Context, Viewer } from '../../platform/context';
import { invalidInput } from '../../platform/refusal';
import { visibleOriginals } from '../events/catalogue/originals';

/** A day counts whole; an instant is taken as it is. */
const boundOf = (given: string | undefined, side: keyof Span): Instant | undefined =>
  given && (given.includes('T') ? given : daySpan(given)[side]);

const always = (): boolean => true;

/** Where the viewer gets the original in the place of a copy, its answers are those that count. */
async function whereFriendsGo(ctx: Context, viewer: Viewer): Promise<Filter['only']> {
  const { events, copies } = ctx.catalogue;
  const lastWeek = addDays(dayOf(ctx.clock.now()), -7);
  const { eventIds, bySeries } = await ctx.stores.answers.ofFriends(viewer.id, lastWeek);

  const only = new Map<string, (day: Day) => boolean>(eventIds.map((id) => [id, always]));
  for (const [id, answers] of groupBy(bySeries, ({ eventId }) => eventId))
    only.set(id, (day) => [...answersOn(answers, day).values()].includes('going'));

  const copied =
    copies.size === 0
      ? []
      : distinct([...only.keys()].map((id) => copies.get(id) ?? events.get(id)));
  for (const id of (await visibleOriginals(ctx, viewer, copied)).keys())
    only.set(copies.get(id)?.id ?? id, only.get(id) ?? (() => false));
  return only;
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
