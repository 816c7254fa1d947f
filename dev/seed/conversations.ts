import { MINUTE, plus } from '@debei/core/time';
import { write } from '@debei/server/features/accounts/write';
import { sendMessage } from '@debei/server/features/chat/send';
import { requireEvent } from '@debei/server/features/events/access';
import type { Actor, Context } from '@debei/server/platform/context';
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
    await sendMessage({ ...ctx, clock }, author, { channelId, clientId: randomUUID(), text });
    await write(ctx, author, ({ stores }) =>
      stores.chatMembers.markRead({ eventId, userId: author.id }, index + 1),
    );
  }
}
