import type { RsvpInput } from '@debei/core/schemas/event-input';
import type { Day } from '@debei/core/time';
import type { Context } from '../context';
import { lockActive, requireEvent, type Actor } from '../events/access';
import { markEventStale } from '../events/live-updates';
import type { EventRow } from '../events/tables';
import type { Stores } from '../stores';
import { eraseAnswer, recordAnswer } from './record';

async function changeAnswers(
  ctx: Context,
  actor: Actor,
  id: string,
  change: (stores: Stores, event: EventRow) => Promise<unknown>,
): Promise<void> {
  const event = await requireEvent(ctx, actor, id);
  await ctx.stores.transaction(async (stores) => change(stores, await lockActive(stores, id)));
  await markEventStale(ctx, event, [actor.id]);
}

export const answerEvent = (
  ctx: Context,
  actor: Actor,
  id: string,
  input: RsvpInput,
): Promise<void> =>
  changeAnswers(ctx, actor, id, (stores, event) =>
    recordAnswer(stores, event, actor.id, input, ctx.clock.now()),
  );

export const withdrawAnswer = (ctx: Context, actor: Actor, id: string, day?: Day): Promise<void> =>
  changeAnswers(ctx, actor, id, (stores, event) =>
    eraseAnswer(stores, event, actor.id, day, ctx.clock.now()),
  );
