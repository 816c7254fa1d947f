import type { AnswerInput } from '@debei/core/schemas/event-input';
import type { Day } from '@debei/core/time';
import type { Actor, Context } from '../../../platform/context';
import type { Write } from '../../../platform/write';
import { write } from '../../accounts/write';
import { lockEvent, stillOn } from '../access';
import { markAnswersStale } from '../live-updates';
import type { EventRow } from '../tables';
import { eraseAnswer, recordAnswer } from './record';

/** Gives the event. */
const changeAnswers = (
  ctx: Context,
  actor: Actor,
  id: string,
  change: (tx: Write, event: EventRow) => Promise<void>,
): Promise<EventRow> =>
  write(ctx, actor, async (tx) => {
    const event = stillOn(await lockEvent(tx, actor, id));
    await change(tx, event);
    markAnswersStale(tx, event, actor.id);
    return event;
  });

export const answerEvent = (
  ctx: Context,
  actor: Actor,
  id: string,
  input: AnswerInput,
): Promise<EventRow> =>
  changeAnswers(ctx, actor, id, (tx, event) => recordAnswer(tx, event, actor.id, input));

export const withdrawAnswer = (
  ctx: Context,
  actor: Actor,
  id: string,
  day?: Day,
): Promise<EventRow> =>
  changeAnswers(ctx, actor, id, (tx, event) => eraseAnswer(tx, event, actor.id, day));
