import { MINUTE, plus } from '@debei/core/time';
import { saveMessage } from '@debei/server/chat/send';
import type { Context } from '@debei/server/context';
import { requireEvent, type Actor } from '@debei/server/events/access';
import { randomUUID } from 'node:crypto';

const PAUSE_MS = 7 * MINUTE;

/** Made-up messages, some minutes apart and ending shortly before now. */
export async function seedConversation(
  ctx: Context,
  eventId: string,
  lines: readonly [author: Actor, text: string][],
): Promise<void> {
  for (const [index, [author, text]] of lines.entries()) {
    const { chatChannelId: channelId } = await requireEvent(ctx, author, eventId);
    const clock = { now: () => plus(ctx.clock.now(), (index - lines.length) * PAUSE_MS) };
    await saveMessage({ ...ctx, clock }, author, { channelId, clientId: randomUUID(), text });
    await ctx.stores.chatMembers.markRead(eventId, author.id, index + 1);
  }
}
