import type { DayRange } from '@debei/core/calendar/days';
import { laterDates, mergeDates } from '@debei/core/calendar/merge';
import { pageOfDay } from '@debei/core/calendar/public-page';
import { LIMITS } from '@debei/core/limits';
import type { Calendar, CalendarItem, CalendarQuery } from '@debei/core/schemas/calendar';
import type { Page, PageQuery } from '@debei/core/schemas/fields';
import { dayOf, daysBetween, daySpan, plus, type Day } from '@debei/core/time';
import type { Context, Viewer } from '../../platform/context';
import { refusingBadCursor } from '../../platform/http/paging';
import { invalidInput } from '../../platform/refusal';
import { findVisible, seenBy } from '../events/access';
import { publicDays } from '../events/catalogue/public-days';
import { presentItems } from './items';

const isInstant = (bound: string): boolean => bound.includes('T');

function rangeOf(query: CalendarQuery): DayRange {
  const from = isInstant(query.from) ? dayOf(query.from) : query.from;
  const to = isInstant(query.to) ? dayOf(plus(query.to, -1)) : query.to;
  if (to < from) throw invalidInput({ to: 'end_before_start' });
  if (daysBetween(from, to) >= LIMITS.calendarDays)
    throw invalidInput({ to: `too_many_days:${LIMITS.calendarDays}` });
  return { from, to };
}

/** The dates that are listed by name, and the public ones that remain. */
async function divide(ctx: Context, viewer: Viewer, range: DayRange) {
  const { publicIds, plans, groups, answers, invitations } = await ctx.stores.calendar.involvement(
    viewer.id,
    daySpan(range.from, range.to),
  );
  const events = [...(await findVisible(ctx, viewer, publicIds)), ...seenBy(viewer, plans)];
  const involvement = { userId: viewer.id, answers, invitations };
  const listed = mergeDates(events, involvement, range, ctx.clock.now());
  const remaining = await publicDays(
    ctx,
    viewer,
    { first: range.from, last: range.to },
    listed
      .filter(({ event }) => event.visibility === 'public')
      .map(({ event, occurrence: { occurrenceDate } }) => ({
        eventId: event.id,
        occurrenceDate,
      })),
  );
  return {
    listed,
    remaining,
    groups,
    later: laterDates(events, involvement, range, ctx.clock.now()),
  };
}

export async function getCalendar(
  ctx: Context,
  viewer: Viewer,
  query: CalendarQuery,
): Promise<Calendar> {
  const range = rangeOf(query);
  const { listed, remaining, groups, later } = await divide(ctx, viewer, range);
  return {
    ...range,
    publicCounts: remaining.counts(),
    laterDates: later.map(({ event, occurrence, source }) => ({
      eventId: event.id,
      title: event.title,
      occurrenceDate: occurrence.occurrenceDate,
      source,
    })),
    items: await presentItems(ctx, viewer, listed, groups),
    nextCursor: null,
  };
}

export async function listPublicDay(
  ctx: Context,
  viewer: Viewer,
  day: Day,
  paging: PageQuery,
): Promise<Page<CalendarItem>> {
  const { remaining } = await divide(ctx, viewer, { from: day, to: day });
  const { items, nextCursor } = refusingBadCursor(() =>
    pageOfDay(remaining.on(day), day, paging, ctx.clock.now()),
  );
  const entries = items.map(({ event, occurrence }) => ({
    event,
    occurrence,
    source: 'public' as const,
    myAnswer: null,
  }));
  return { items: await presentItems(ctx, viewer, entries), nextCursor };
}
