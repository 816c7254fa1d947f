import { groupBy } from '@debei/core/collections';
import { END_OF_TIME } from '@debei/core/recurrence';
import { DAY, HOUR, plus, SECOND, type Instant } from '@debei/core/time';
import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Actor, Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { newToken } from '../../platform/tokens';
import { write } from '../accounts/write';
import { seenBy } from '../events/access';
import { byAnswers } from '../events/calendar-choice';
import { calendarFile, describeEntries, type CalendarEntry } from '../events/calendar-file';
import type { CalendarFeedRow } from './tables';

const LOOK_BACK = 365 * DAY;
const SUBSCRIPTION = { name: 'Debei', ttl: HOUR / SECOND };

/** Gives the token: the same one every time, until it is ended. */
export const openFeed = (ctx: Context, actor: Actor): Promise<string> =>
  write(ctx, actor, async ({ stores }) => {
    const feed = await stores.calendarFeeds.find({ userId: actor.id });
    const token = feed?.token ?? newToken();
    await stores.calendarFeeds.put({ userId: actor.id, sequence: 0, served: {}, ...feed, token });
    return token;
  });

export const endFeed = (ctx: Context, actor: Actor): Promise<void> =>
  write(ctx, actor, async ({ stores }) => {
    const feed = await stores.calendarFeeds.find({ userId: actor.id });
    if (feed) await stores.calendarFeeds.put({ ...feed, token: null, served: {} });
  });

async function entriesOf(ctx: Context, member: Actor, now: Instant): Promise<CalendarEntry[]> {
  const { stores, catalogue, settings } = ctx;
  // No session look-up has brought this process's copy of the places up to date.
  await catalogue.refresh();
  const span = { from: plus(now, -LOOK_BACK), to: END_OF_TIME };
  const { publicIds, plans } = await stores.calendar.involvement(member.id, span);
  const ids = [...publicIds, ...plans.map(({ id }) => id)];
  const events = seenBy(member, await stores.ties.withEvents(member.id, ids));
  const answers = await stores.answers.ofEvents(
    events.map(({ id }) => id),
    [member.id],
  );
  const answersTo = groupBy(answers, ({ eventId }) => eventId);
  const surroundings = { places: catalogue.places, publicUrl: settings.PUBLIC_URL, now };
  return events
    .filter(({ id, hostId }) => hostId === member.id || answersTo.has(id))
    .flatMap((event) =>
      describeEntries(
        event,
        byAnswers(event, member.id, answersTo.get(event.id) ?? []),
        surroundings,
      ),
    )
    .sort((a, b) => a.id.localeCompare(b.id));
}

/**
 * An entry follows its event, its place and the member's answers. Comparing it with what was last
 * served raises its number for a change to any of them, and for nothing else.
 */
function revise(before: CalendarFeedRow, entries: readonly CalendarEntry[], now: Instant) {
  const feed: CalendarFeedRow = { ...before, sequence: before.sequence + 1, served: {} };
  const revised = entries.map((entry) => {
    const digest = hash('sha1', JSON.stringify(entry), 'base64url');
    const last = before.served[entry.id];
    const { sequence, stamp } =
      last?.digest === digest ? last : { sequence: feed.sequence, stamp: now };
    feed.served[entry.id] = { digest, sequence, stamp };
    return { ...entry, sequence, stamp };
  });
  return { feed, revised, isNew: !isDeepStrictEqual(feed.served, before.served) };
}

export async function readFeed(ctx: Context, token: string): Promise<string> {
  const stored = await ctx.stores.calendarFeeds.find({ token });
  const [member] = stored ? await ctx.stores.users.byIds([stored.userId]) : [];
  if (!stored || !member?.email || member.suspendedAt) throw new Refusal('not_found');
  const now = ctx.clock.now();
  const entries = await entriesOf(ctx, member, now);
  const asStored = revise(stored, entries, now);
  if (!asStored.isNew) return calendarFile(asStored.revised, SUBSCRIPTION);

  const numbered = await write(ctx, member, async ({ stores }) => {
    const current = await stores.calendarFeeds.find({ token });
    if (!current) throw new Refusal('not_found');
    const { feed, revised } = revise(current, entries, now);
    await stores.calendarFeeds.put(feed);
    return revised;
  });
  return calendarFile(numbered, SUBSCRIPTION);
}
