import { rowsOn } from '@debei/core/answers';
import { comingOccurrences, isPoll } from '@debei/core/recurrence';
import type { AcceptedInvite, LinkAnswer } from '@debei/core/schemas/invite';
import { hasPlace } from '@debei/core/seating';
import type { Day } from '@debei/core/time';
import type { Write } from '../../platform/write';
import { recordAnswer } from '../events/answers/record';
import { markAnswersStale } from '../events/live-updates';
import type { EventRow } from '../events/tables';

/** Without a chosen answer it is going, but only for someone who has none for a date to come. */
export async function answerOnArrival(
  tx: Write,
  event: EventRow,
  userId: string,
  { answer, unlessAnswered, occurrenceDate }: LinkAnswer & { occurrenceDate?: Day | null },
): Promise<AcceptedInvite> {
  const ownAnswers = () => tx.stores.answers.ofEvents([event.id], [userId]);
  const coming = comingOccurrences(event, tx.now).map((date) => date.occurrenceDate);
  const day = occurrenceDate ?? coming[0] ?? null;
  const earlier = await ownAnswers();
  const previousAnswer = rowsOn(earlier, day).get(userId)?.answer ?? null;
  const unchanged = { eventId: event.id, changed: false, previousAnswer };

  const hasAnswered = earlier.some(
    (row) => !row.occurrenceDate || coming.includes(row.occurrenceDate),
  );
  if (hasAnswered && (!answer || unlessAnswered)) return unchanged;
  // Joining a poll is no vote for each of its days.
  if (isPoll(event) && !occurrenceDate && answer !== 'no') return unchanged;

  const given = answer ?? 'going';
  await recordAnswer(tx, event, userId, { answer: given, occurrenceDate });
  markAnswersStale(tx, event, userId);
  const saved = event.capacity === null ? null : rowsOn(await ownAnswers(), day).get(userId);
  const waits = saved?.answer === 'going' && !hasPlace(saved);
  return { ...unchanged, changed: given !== previousAnswer, ...(waits && { waiting: true }) };
}
