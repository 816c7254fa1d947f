/** Public events by calendar day, for any span. */
import { daysOf } from '@debei/core/calendar/days';
import { dayReader } from '@debei/core/discovery/by-day';
import { createLister, dayNumber, type ListedDate } from '@debei/core/discovery/listing';
import { Programme, type Revision } from '@debei/core/discovery/programme';
import { daySpan, type Day, type Span } from '@debei/core/time';
import type { Context, Viewer } from '../../../platform/context';
import { paced } from '../../../platform/paced';
import type { EventFacts } from '../tables';
import { hiddenMeetups } from './hidden';

export interface PublicDays {
  /** The dates that cover a day, by start and id. */
  on(day: Day): Iterable<ListedDate<EventFacts>>;
  /** How many those are, for each day that has any. */
  counts(): Record<Day, number>;
}

/** What is older than the catalogue keeps is read for this request alone. */
async function sourceFor(
  { catalogue, stores, clock }: Context,
  span: Span,
): Promise<Programme<EventFacts>> {
  if (span.from >= catalogue.keptFrom) return catalogue.programme;
  const list = createLister(span, clock.now());
  const events = await stores.catalogue.eventsAround(span);
  const revisions: Revision<EventFacts>[] = [];
  for await (const event of paced(events)) {
    revisions.push({ id: event.id, listing: list(event) });
  }
  const programme = new Programme<EventFacts>();
  programme.revise(revisions, 0);
  return programme;
}

/**
 * From `first` to `last`, both included. Leaves out the dates in `except`, and the meetups that a
 * block hides.
 */
export async function publicDays(
  ctx: Context,
  viewer: Viewer,
  { first, last }: { first: Day; last: Day },
  except: readonly { eventId: string; occurrenceDate: Day }[] = [],
): Promise<PublicDays> {
  const programme = await sourceFor(ctx, daySpan(first, last));
  const [firstDay, lastDay] = [dayNumber(first), dayNumber(last)];
  const datesOf = (id: string): ListedDate<EventFacts>[] =>
    (programme.listings.get(id) ?? []).filter(
      (date) => date.firstDay <= lastDay && date.lastDay >= firstDay,
    );

  const hidden = new Set(hiddenMeetups(ctx, viewer).flatMap(datesOf));
  for (const { eventId, occurrenceDate } of except)
    for (const date of datesOf(eventId))
      if (date.occurrence.occurrenceDate === occurrenceDate) hidden.add(date);

  const { datesOn, countOn } = dayReader(programme, hidden, ctx.clock.now());
  const days = daysOf({ from: first, to: last });
  return {
    on: datesOn,
    counts: () =>
      Object.fromEntries(
        days.map((day) => [day, countOn(day)] as const).filter(([, count]) => count > 0),
      ),
  };
}
