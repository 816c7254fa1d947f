/** Public events by calendar day, for any span. */
import { daysOf } from '@debei/core/calendar/days';
import { dayReader } from '@debei/core/discovery/by-day';
import { createLister, dayNumber, type ListedDate } from '@debei/core/discovery/listing';
import { Programme, type Revision } from '@debei/core/discovery/programme';
import { daySpan, type Day, type Span } from '@debei/core/time';
import type { Actor, Context } from '../../../platform/context';
import { paced } from '../../../platform/paced';
import type { EventRow } from '../tables';
import { visibleOriginals } from './originals';

export interface PublicDays {
  /** The dates that cover a day, by start and id. */
  on(day: Day): readonly ListedDate<EventRow>[];
  /** How many those are, for each day that has any. */
  counts(): Record<Day, number>;
}

interface Source {
  programme: Programme<EventRow>;
  copies: EventRow[];
}

/** What is older than the catalogue keeps is read for this request alone. */
async function sourceFor({ catalogue, stores, clock }: Context, span: Span): Promise<Source> {
  if (span.from >= catalogue.keptFrom) {
    return { programme: catalogue.programme, copies: [...catalogue.copies.values()] };
  }
  const list = createLister(span, clock.now());
  const events = await stores.catalogue.eventsAround(span);
  const revisions: Revision<EventRow>[] = [];
  for await (const event of paced(events)) {
    revisions.push({ id: event.id, listing: list(event) });
  }
  const programme = new Programme<EventRow>();
  programme.revise(revisions, 0);
  return { programme, copies: events.filter(({ originalId }) => originalId) };
}

/**
 * From `first` to `last`, both included. Leaves out the dates in `except`, and public copies whose
 * original the actor sees.
 */
export async function publicDays(
  ctx: Context,
  actor: Actor,
  { first, last }: { first: Day; last: Day },
  except: readonly { eventId: string; occurrenceDate: Day }[] = [],
): Promise<PublicDays> {
  const { programme, copies } = await sourceFor(ctx, daySpan(first, last));
  const [firstDay, lastDay] = [dayNumber(first), dayNumber(last)];
  const datesOf = (id: string): ListedDate<EventRow>[] =>
    (programme.listings.get(id) ?? []).filter(
      (date) => date.firstDay <= lastDay && date.lastDay >= firstDay,
    );

  const copiesInSpan = copies.filter(({ id }) => datesOf(id).length > 0);
  const originals = await visibleOriginals(ctx, actor, copiesInSpan);
  const hidden = new Set([
    ...copiesInSpan.flatMap(({ id, originalId }) =>
      originals.has(originalId ?? '') ? datesOf(id) : [],
    ),
    ...except.flatMap(({ eventId, occurrenceDate }) =>
      datesOf(eventId).filter(({ occurrence }) => occurrence.occurrenceDate === occurrenceDate),
    ),
  ]);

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
