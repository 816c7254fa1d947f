import type { Context } from '../../platform/context';
import { accountDeleted } from '../accounts/hooks';
import { newUser } from '../accounts/new-user';
import { signOutEverywhere } from '../accounts/sessions';
import { write } from '../accounts/write';

/** What happens at once. `purge.ts` follows a week later. */
export const deleteAccount = (ctx: Context, id: string): Promise<void> =>
  write(ctx, { id }, async (tx, { email, locale }) => {
    const { stores, now } = tx;
    await tx.raise(accountDeleted, { userId: id });
    await stores.avatars.removeOfUser(id);
    // Every column goes back to that of a blank account. Nobody can choose a name with a hyphen.
    const blank = { ...newUser(email, locale, now), id, email: null, username: `deleted-${id}` };
    await stores.users.update(id, { ...blank, deletionRequestedAt: now });
    await stores.deletedSessions.addAllOf(id, now);
    await signOutEverywhere(tx, id);
  });
