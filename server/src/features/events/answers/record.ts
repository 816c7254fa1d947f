/** Writes one person's answers, in a write that locked the event. */
import { isAttending, rowsOn } from '@debei/core/answers';
import {
  comingOccurrences,
  hasSeveralDates,
  nextOccurrence,
  occurrenceOn,
} from '@debei/core/recurrence';
import type { AnswerInput } from '@debei/core/schemas/event-input';
import { effectiveEnd, type Day, type Instant } from '@debei/core/time';
import { isAmongStrangers } from '@debei/core/visibility';
import { invalidInput, Refusal } from '../../../platform/refusal';
import type { Write } from '../../../platform/write';
import { eachOnce } from '../access';
import { peopleJoined, peopleLeft } from '../hooks';
import { joinedGuest } from '../keep-guests';
import type { AnswerRow, EventRow } from '../tables';
import { tellHost } from './answered-notice';
import { isBegunSeries } from './history';
import { newAnswerRow, type NewAnswer } from './new-answer';
import { currentAnswers, hasPlaces, settlePlaces } from './places';

/** The date that an answer is stored under: none for a single event or a whole series. */
export function answerDate(event: EventRow, day: Day | null | undefined, now: Instant): Day | null {
  const occurrence = day ? occurrenceOn(event, day, now) : nextOccurrence(event, now);
  if (day && !occurrence) throw new Refusal('not_an_occurrence');
  if (!occurrence || effectiveEnd(occurrence) <= now) throw new Refusal('event_over');
  return day && hasSeveralDates(event) ? day : null;
}

export async function saveAnswers(tx: Write, answers: readonly NewAnswer[]): Promise<void> {
  if (answers.length > 0) await tx.stores.answers.put(answers);
  await welcome(tx, answers);
}

async function welcome(tx: Write, answers: readonly NewAnswer[]): Promise<void> {
  const joining = eachOnce(answers.filter(({ answer }) => isAttending(answer)));
  if (joining.length > 0) await tx.raise(peopleJoined, joining);
}

/** Where guests confirm each date, what they say without naming one is about the next. */
const dateToConfirm = (event: EventRow, userId: string, now: Instant): Day | null =>
  event.confirmEachDate && userId !== event.hostId
    ? (nextOccurrence(event, now)?.occurrenceDate ?? null)
    : null;

/** Left out, they stay as they were. Those who were allowed once may stay when the host allows fewer. */
function companionsFor(event: EventRow, { answer, companions }: GivenAnswer, earlier = 0): number {
  if (answer !== 'going') return 0;
  if (companions === undefined || companions <= earlier) return companions ?? earlier;
  if (companions > event.maxCompanions)
    throw invalidInput({ companions: `too_many:${event.maxCompanions}` });
  if (companions >= (event.capacity ?? Infinity)) throw new Refusal('not_enough_places');
  return companions;
}

/** Whether an answer bears on other rows: on places, or on the weeks that are over. */
const needsSettling = (event: EventRow, day: Day | null, now: Instant): boolean =>
  hasPlaces(event) || (!day && isBegunSeries(event, now));

/** Only as many as a new answer depends on. */
async function earlierAnswers(
  tx: Write,
  event: EventRow,
  userId: string,
  day: Day | null,
): Promise<AnswerRow[]> {
  if (hasPlaces(event)) return currentAnswers(tx, event);
  return event.maxCompanions > 0 || isAmongStrangers(event) || needsSettling(event, day, tx.now)
    ? tx.stores.answers.ofEvents([event.id], [userId])
    : [];
}

const without = (
  answers: readonly AnswerRow[],
  userId: string,
  days: readonly (Day | null)[],
): AnswerRow[] =>
  answers.filter((row) => row.userId !== userId || !days.includes(row.occurrenceDate));

const SAID = [
  'userId',
  'occurrenceDate',
  'answer',
  'companions',
  'openToMeet',
  'byHost',
  'inherited',
] as const;
const saysTheSame = (a: AnswerRow, b: AnswerRow): boolean => SAID.every((key) => a[key] === b[key]);

type GivenAnswer = AnswerInput & { byHost?: boolean };

/** False if they had said the same already. */
export async function recordAnswer(
  tx: Write,
  event: EventRow,
  userId: string,
  input: GivenAnswer,
): Promise<boolean> {
  const { stores, now } = tx;
  const { answer, replaceDates, byHost = false } = input;
  const participant = { eventId: event.id, userId };
  const named = answerDate(event, input.occurrenceDate, now);
  const occurrenceDate = named ?? (isAttending(answer) ? dateToConfirm(event, userId, now) : null);
  const replaced: (Day | null)[] = occurrenceDate === named ? [] : [null];
  if (replaceDates && !occurrenceDate)
    replaced.push(...comingOccurrences(event, now).map((date) => date.occurrenceDate));

  const before = await earlierAnswers(tx, event, userId, named);
  const earlier = rowsOn(before, occurrenceDate).get(userId);
  const companions = companionsFor(event, input, earlier?.companions);
  // Nobody else can say this for them.
  const wantsCompany = (byHost ? undefined : input.openToMeet) ?? earlier?.openToMeet ?? false;
  const row = newAnswerRow({
    ...participant,
    occurrenceDate,
    answer,
    companions,
    openToMeet: wantsCompany && answer === 'going' && isAmongStrangers(event),
    byHost,
    updatedAt: now,
  });
  // As after a lost reply: there is nothing to save, and nothing to tell.
  if (
    earlier &&
    saysTheSame(earlier, row) &&
    without(before, userId, replaced).length === before.length
  )
    return false;

  if (needsSettling(event, named, now)) {
    const wanted = [...without(before, userId, [occurrenceDate, ...replaced]), row];
    await settlePlaces(tx, [{ event, before, wanted }]);
  } else {
    if (replaced.length > 0) await stores.answers.remove(participant, replaced);
    await stores.answers.put([row]);
  }
  if (dateToConfirm(event, userId, now)) await stores.guests.add([joinedGuest(participant, now)]);
  if (!before.some((each) => each.userId === userId && !each.inherited && isAttending(each.answer)))
    await welcome(tx, [row]);
  tellHost(tx, event);
  return true;
}

export async function eraseAnswer(
  tx: Write,
  event: EventRow,
  userId: string,
  day: Day | undefined,
): Promise<void> {
  const { answers } = tx.stores;
  const participant = { eventId: event.id, userId };
  const named = answerDate(event, day, tx.now);
  const days = [named, named ?? dateToConfirm(event, userId, tx.now)];
  if (needsSettling(event, named, tx.now)) {
    const before = await earlierAnswers(tx, event, userId, named);
    await settlePlaces(tx, [{ event, before, wanted: without(before, userId, days) }]);
  } else await answers.remove(participant, days);
  if (userId === event.hostId) return;
  if ((await answers.ofEvents([event.id], [userId])).every(({ inherited }) => inherited))
    await tx.raise(peopleLeft, [participant]);
}
