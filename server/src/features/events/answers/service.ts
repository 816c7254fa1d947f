import type { AnswerInput } from '@debei/core/schemas/event-input';
import type { Day } from '@debei/core/time';
import type { Actor, Context } from '../../../platform/context';
import { write } from '../../accounts/write';
import { lockEvent, stillOn } from '../access';
import { markAnswersStale } from '../live-updates';
import type { EventRow } from '../tables';
import { eraseAnswer, recordAnswer } from './record';

export const answerEvent = (
  ctx: Context,
  actor: Actor,
  id: string,
  input: AnswerInput,
): Promise<EventRow> =>
  write(ctx, { id: actor.id, at: id }, async (tx) => {
    const event = stillOn(await lockEvent(tx, actor, id));
    if (await recordAnswer(tx, event, actor.id, input)) markAnswersStale(tx, event, actor.id);
    return event;
  });

export const withdrawAnswer = (
  ctx: Context,
  actor: Actor,
  id: string,
  day?: Day,
): Promise<EventRow> =>
  write(ctx, { id: actor.id, at: id }, async (tx) => {
    const event = stillOn(await lockEvent(tx, actor, id));
    await eraseAnswer(tx, event, actor.id, day);
    markAnswersStale(tx, event, actor.id);
    return event;
  });
