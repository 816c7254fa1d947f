/** What a host does with single dates: change one of a series, or pick one of a poll. */
import {
  daysLater,
  HORIZON_WEEKS,
  isPoll,
  occurrenceOn,
  type Occurrence,
} from '@debei/core/recurrence';
import type { DateChanges } from '@debei/core/schemas/event-input';
import { withDate } from '@debei/core/series';
import {
  dayOf,
  daysBetween,
  effectiveEnd,
  msOf,
  plus,
  type Day,
  type Instant,
} from '@debei/core/time';
import type { Actor, Context } from '../../platform/context';
import { invalidInput, Refusal } from '../../platform/refusal';
import type { Write } from '../../platform/write';
import { write } from '../accounts/write';
import { lockEditable, stillOn } from '../events/access';
import { applyInput } from '../events/apply-input';
import { changeEvents } from '../events/changes';
import type { EventRow } from '../events/tables';

function comingDate(event: EventRow, day: Day, now: Instant): Occurrence {
  const date = occurrenceOn(event, day, now);
  if (!date) throw new Refusal('not_an_occurrence');
  if (effectiveEnd(date) <= now) throw new Refusal('event_over');
  return date;
}

/** `change` gets the date as if it were a single event. */
const changeDate = (
  ctx: Context,
  actor: Actor,
  { id, day }: { id: string; day: Day },
  change: (tx: Write, date: EventRow, series: EventRow) => EventRow | Promise<EventRow>,
): Promise<void> =>
  write(ctx, actor, async (tx) => {
    const before = stillOn(await lockEditable(tx, actor, id));
    if (before.recurrence !== 'weekly') throw new Refusal('not_an_occurrence');
    const wanted = await change(
      tx,
      { ...before, ...comingDate(before, day, tx.now), recurrenceUntil: null },
      before,
    );
    if (effectiveEnd(wanted) <= tx.now) throw invalidInput({ startAt: 'in_the_past' });
    const after = withDate(before, day, wanted);
    if (!occurrenceOn(after, day, tx.now))
      throw invalidInput({ startAt: `too_many_days:${HORIZON_WEEKS * 7}` });
    await changeEvents(tx, [{ before, after }]);
  });

/** With a new start alone, the date keeps its length. */
export const editDate = (
  ctx: Context,
  actor: Actor,
  target: { id: string; day: Day },
  input: DateChanges,
): Promise<void> =>
  changeDate(ctx, actor, target, (tx, date) => {
    const endAt =
      date.endAt && plus(date.endAt, msOf(input.startAt ?? date.startAt) - msOf(date.startAt));
    return applyInput(ctx, tx.stores, actor, date, { endAt, ...input });
  });

/** Gives a date the series' time and place again. */
export const resetDate = (
  ctx: Context,
  actor: Actor,
  target: { id: string; day: Day },
): Promise<void> =>
  changeDate(ctx, actor, target, (_tx, _date, series) => ({
    ...series,
    ...daysLater(series, daysBetween(dayOf(series.startAt), target.day)),
  }));

/** Ends a poll. Picking the same day again does nothing. */
export const pickDate = (ctx: Context, actor: Actor, id: string, day: Day): Promise<void> =>
  write(ctx, actor, async (tx) => {
    const before = stillOn(await lockEditable(tx, actor, id));
    if (!isPoll(before)) {
      if (before.recurrence === 'none' && dayOf(before.startAt) === day) return;
      throw new Refusal('already_decided');
    }
    const { startAt, endAt } = comingDate(before, day, tx.now);
    await changeEvents(tx, [
      { before, after: { ...before, startAt, endAt, dateOptions: [], nudgedAt: null } },
    ]);
  });
