import { startSession } from '@debei/server/features/accounts/sessions';
import { write } from '@debei/server/features/accounts/write';
import type { Context } from '@debei/server/platform/context';

/** A browser gets no pushes, so without these made-up phones the inbox would show none. */
export async function seedPhones(ctx: Context, userIds: readonly string[]): Promise<void> {
  for (const userId of userIds) {
    await write(ctx, null, (tx) => startSession(tx, userId));
    for (const sessionId of await ctx.stores.sessions.idsOfUsers([userId]))
      await ctx.push.registerToken(userId, `made-up-${sessionId}`, { platform: 'ios', sessionId });
  }
}
