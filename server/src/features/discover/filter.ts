import { rowsOn } from '@debei/core/answers';
import { groupBy } from '@debei/core/collections';
import type { Filter } from '@debei/core/discovery/selection';
import type { EventFilters } from '@debei/core/schemas/discover';
import { hasPlace } from '@debei/core/seating';
import { addDays, dayOf, daySpan, type Day, type Instant, type Span } from '@debei/core/time';
import type { Context, Viewer } from '../../platform/context';
import { invalidInput } from '../../platform/refusal';
import { hiddenMeetups } from '../events/catalogue/hidden';

/** A day counts whole; an instant is taken as it is. */
const boundOf = (given: string | undefined, side: keyof Span): Instant | undefined =>
  given && (given.includes('T') ? given : daySpan(given)[side]);

const always = (): boolean => true;

async function whereFriendsGo(ctx: Context, viewer: Viewer): Promise<Filter['only']> {
  const lastWeek = addDays(dayOf(ctx.clock.now()), -7);
  const { eventIds, bySeries } = await ctx.stores.answers.ofFriends(viewer.id, lastWeek);

  const only = new Map<string, (day: Day) => boolean>(eventIds.map((id) => [id, always]));
  for (const [id, answers] of groupBy(bySeries, ({ eventId }) => eventId))
    only.set(id, (day) => [...rowsOn(answers, day).values()].some(hasPlace));

  return only;
}

async function wherePeopleMeet({ stores, catalogue, clock }: Context): Promise<Filter['only']> {
  const only = new Map<string, (day: Day) => boolean>();
  for (const [id, answers] of groupBy(
    await stores.answers.openToMeet(clock.now()),
    ({ eventId }) => eventId,
  ))
    only.set(id, (day) => [...rowsOn(answers, day).values()].some((row) => row.openToMeet));
  for (const id of catalogue.meetups.keys()) only.set(id, always);
  return only;
}

const both = (one: Filter['only'], other: Filter['only']): Filter['only'] =>
  one && other
    ? new Map(
        [...one].map(([id, passes]) => [id, (day) => passes(day) && Boolean(other.get(id)?.(day))]),
      )
    : (one ?? other);

export async function readFilter(
  ctx: Context,
  viewer: Viewer,
  query: EventFilters,
): Promise<Filter> {
  const from = boundOf(query.from, 'from');
  const to = boundOf(query.to, 'to');
  if (from && to && to <= from) throw invalidInput({ to: 'end_before_start' });
  const { q, category: categories, free, maxKm, pin, friendsGoing } = query;
  const only = both(
    friendsGoing ? await whereFriendsGo(ctx, viewer) : undefined,
    query.meetPeople ? await wherePeopleMeet(ctx) : undefined,
  );
  return {
    matches: ctx.catalogue.searchAsMeant(q),
    categories,
    free,
    from,
    to,
    origin: viewer.origin,
    maxKm,
    pin: pin === 'none' ? '' : pin,
    hidden: hiddenMeetups(ctx, viewer),
    only,
  };
}
