import { startSession } from '@debei/server/accounts/sessions';
import type { Context } from '@debei/server/context';

/** A browser gets no pushes, so without these made-up phones the inbox would show none. */
export async function seedPhones(ctx: Context, userIds: readonly string[]): Promise<void> {
  for (const userId of userIds) {
    await startSession(ctx, userId);
    for (const sessionId of await ctx.stores.sessions.idsOfUsers([userId]))
      await ctx.push.registerToken(userId, `made-up-${sessionId}`, { platform: 'ios', sessionId });
  }
}
