/** Keeps answers, places and invitations in step with an event that changed. */
import { carryAnswers, isAttending } from '@debei/core/answers';
import { groupBy } from '@debei/core/collections';
import { hasSeveralDates, isPoll, nextOccurrence } from '@debei/core/recurrence';
import type { Seating } from '@debei/core/seating';
import { dayAfterChange } from '@debei/core/series';
import type { Day, Instant } from '@debei/core/time';
import { isDeepStrictEqual } from 'node:util';
import type { Write } from '../../../platform/write';
import type { ReachingChange, SavedChange } from '../changes';
import type { AnswerRow, EventRow } from '../tables';
import { keepingPast } from './history';
import { answerKey, hasPlaces, seatAnswers, tellMovedUp } from './places';

/** Of the dates to come, a yes to all now holds for the next. The host is not asked. */
function onlyForNextDate(
  event: EventRow,
  answers: readonly AnswerRow[],
  now: Instant,
): AnswerRow[] {
  const occurrenceDate = nextOccurrence(event, now)?.occurrenceDate;
  if (!occurrenceDate) return [...answers];
  const standing = answers.filter(
    (row) => !row.occurrenceDate && isAttending(row.answer) && row.userId !== event.hostId,
  );
  const rows = new Map(
    answers.filter((row) => !standing.includes(row)).map((row) => [answerKey(row), row]),
  );
  for (const row of standing) {
    const dated = { ...row, occurrenceDate, firstDate: null };
    rows.set(answerKey(dated), { ...(rows.get(answerKey(dated)) ?? dated), inherited: false });
  }
  return [...rows.values()];
}

function carried({ before, after, shift, answers }: SavedChange, now: Instant): Seating<AnswerRow> {
  const kept = carryAnswers(answers, before, after, shift).map((row) =>
    row.inherited && !row.occurrenceDate ? { ...row, inherited: false } : row,
  );
  const rows =
    after.confirmEachDate && !before.confirmEachDate ? onlyForNextDate(after, kept, now) : kept;
  if (!hasPlaces(before) && !hasPlaces(after)) return { rows, movedUp: [], isOverbooked: false };
  // Votes hold no places. They get them in the order in which they were cast.
  return seatAnswers(after, isPoll(before) ? [] : kept, rows, now);
}

function withPast(
  { before, after, answers }: SavedChange,
  wanted: AnswerRow[],
  now: Instant,
): AnswerRow[] {
  if (before.recurrence !== 'weekly') return wanted;
  const { rows, past } = keepingPast(after, answers, wanted, now);
  const taken = new Set(rows.map(answerKey));
  return rows.concat(past.filter((row) => !taken.has(answerKey(row))));
}

function answersAfter(tx: Write, change: SavedChange): AnswerRow[] {
  const { after, answers, renamed } = change;
  if (renamed && after.recurrence === 'weekly')
    return answers.flatMap((row) => {
      const day = renamed.get(row.occurrenceDate ?? '');
      return day === null ? [] : { ...row, occurrenceDate: day ?? row.occurrenceDate };
    });
  const seating = carried(change, tx.now);
  tellMovedUp(tx, after, seating.movedUp);
  return withPast(change, seating.rows, tx.now);
}

/** A date that is gone keeps its name. */
export const newNameOf = ({ before, after, shift, renamed }: SavedChange, day: Day): Day =>
  renamed?.get(day) ?? dayAfterChange(before, after, shift, day) ?? day;

/** An invitation to one date follows that date. */
async function carryInvitations({ stores }: Write, changes: readonly SavedChange[]): Promise<void> {
  const moved = changes.filter(
    ({ before, after, shift, renamed }) =>
      hasSeveralDates(before) && (shift !== 0 || renamed?.size || !hasSeveralDates(after)),
  );
  if (moved.length === 0) return;
  const guestsOf = groupBy(
    await stores.guests.ofEvents(moved.map(({ after }) => after.id)),
    ({ eventId }) => eventId,
  );
  await stores.guests.put(
    moved.flatMap((change) =>
      (guestsOf.get(change.after.id) ?? []).flatMap(({ occurrenceDate: day, ...guest }) => {
        if (!day) return [];
        return {
          ...guest,
          occurrenceDate: hasSeveralDates(change.after) ? newNameOf(change, day) : null,
        };
      }),
    ),
  );
}

export async function carryOver(tx: Write, changes: readonly ReachingChange[]): Promise<void> {
  const revised = changes.flatMap((change) => {
    if (change.answers.length === 0) return [];
    const rows = answersAfter(tx, change);
    return isDeepStrictEqual(rows, change.answers) ? [] : { reach: change.reach, rows };
  });
  if (revised.length > 0)
    await tx.stores.answersInReach.replace(
      revised.map(({ reach }) => reach),
      revised.flatMap(({ rows }) => rows),
    );
  await carryInvitations(tx, changes);
}
