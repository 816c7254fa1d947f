import { rowsOn } from '@debei/core/answers';
import type { EnteredAnswer } from '@debei/core/schemas/event-input';
import type { Actor, Context } from '../../platform/context';
import { onlyRow } from '../../platform/db/sql';
import { Refusal } from '../../platform/refusal';
import type { Write } from '../../platform/write';
import { write } from '../accounts/write';
import { lockEvent, sees, stillOn } from '../events/access';
import { answerDate, recordAnswer } from '../events/answers/record';
import { markAnswersStale } from '../events/live-updates';
import type { EventRow, Participant } from '../events/tables';
import { notify } from '../notices/notify';
import { hostToName, type AnswerEntered } from './notices';

/** Curators edit public events, but only a host has guests. */
export async function lockHosted(tx: Write, actor: Actor, id: string): Promise<EventRow> {
  const event = await lockEvent(tx, actor, id);
  if (event.hostId !== actor.id) throw new Refusal('forbidden');
  return event;
}

/** Notes what a guest told the host elsewhere. The guest hears of it, and can answer otherwise. */
export const enterAnswer = (
  ctx: Context,
  actor: Actor,
  guest: Participant,
  input: EnteredAnswer,
): Promise<void> =>
  write(ctx, { id: actor.id, with: [guest.userId] }, async (tx) => {
    const { stores, now } = tx;
    const { eventId, userId } = guest;
    const event = stillOn(await lockHosted(tx, actor, eventId));
    if (userId === actor.id) throw new Refusal('thats_you');
    const { ties } = onlyRow(await stores.ties.of([guest]));
    const earlier = await stores.answers.ofEvents([eventId], [userId]);
    if (!sees(event, userId, ties) || !(ties.guest || earlier.length > 0))
      throw new Refusal('not_found');

    const { answer, companions } = input;
    const occurrenceDate = answerDate(event, input.occurrenceDate, now);
    const stands = rowsOn(earlier, occurrenceDate).get(userId);
    const isNews = stands?.answer !== answer;
    if (!isNews && (companions ?? stands.companions) === stands.companions) return;
    await recordAnswer(tx, event, userId, { ...input, byHost: true });
    markAnswersStale(tx, event, userId);
    if (isNews)
      notify<AnswerEntered>(tx, [userId], {
        kind: 'answerEntered',
        eventId,
        occurrenceDate,
        answer,
        actorId: hostToName(event),
      });
  });
