import { startSession } from '@debei/server/features/accounts/sessions';
import { write } from '@debei/server/features/accounts/write';
import type { Context } from '@debei/server/platform/context';

/** Only the built app can subscribe to pushes, so these made-up phones get them for the inbox. */
export async function seedPhones(ctx: Context, userIds: readonly string[]): Promise<void> {
  for (const userId of userIds) {
    await write(ctx, null, (tx) => startSession(tx, userId));
    for (const sessionId of await ctx.stores.sessions.idsOfUsers([userId]))
      await ctx.push.registerToken(userId, `made-up-${sessionId}`, { platform: 'ios', sessionId });
  }
}
