import type { PasswordChange } from '@debei/core/schemas/auth';
import type { User } from '@debei/core/schemas/user';
import { hash, verify } from '@node-rs/argon2';
import type { Context } from '../../context';
import { invalidInput, Refusal } from '../../refusal';
import type { Stores } from '../../stores';
import { lockUser, presentUser, requireUser } from '../profile';
import { removeSessions } from '../sessions';
import type { UserRow } from '../tables';
import type { Viewer } from '../viewer';
import type { SignInLimits } from './limits';
import { checkCode, spendRequest } from './mailbox';

/** The library's defaults: argon2id with 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(password);

/** An address with no account or no password gets the same answer after the same work. */
export async function checkPassword(
  { stores }: Context,
  limits: SignInLimits,
  email: string,
  password: string,
): Promise<UserRow> {
  // Counted first, or many guesses at once would all slip under the limit.
  await limits.passwords.spend(email);
  const user = await stores.users.byEmail(email);
  if (!user?.passwordHash) await hashPassword(password);
  if (!user?.passwordHash || !(await verify(user.passwordHash, password))) {
    throw new Refusal('wrong_credentials');
  }
  await limits.passwords.refund(email);
  return user;
}

/** In a transaction that locked the user. Gives the sessions that ended with the old password. */
export async function storePassword(
  stores: Stores,
  userId: string,
  passwordHash: string,
  keptSessionId?: string,
): Promise<string[]> {
  await stores.users.update(userId, { passwordHash });
  return removeSessions(stores, userId, keptSessionId);
}

export async function changePassword(
  ctx: Context,
  limits: SignInLimits,
  { id, sessionId }: Viewer,
  { password, currentPassword, code }: PasswordChange,
): Promise<User> {
  const user = await requireUser(ctx.stores, id);
  const mailed = code ? await checkCode(ctx, user.email, code) : null;
  if (user.passwordHash && !mailed) {
    if (!currentPassword) throw invalidInput({ currentPassword: 'required' });
    await checkPassword(ctx, limits, user.email, currentPassword);
  }
  const passwordHash = await hashPassword(password);
  const ended = await ctx.stores.transaction(async (stores) => {
    if (mailed) await spendRequest(stores, mailed, ctx.clock.now());
    if ((await lockUser(stores, id)).passwordHash !== user.passwordHash)
      throw new Refusal('conflict');
    return storePassword(stores, id, passwordHash, sessionId);
  });
  ctx.live.closeSessions(ended);
  await limits.passwords.reset(user.email);
  return presentUser(ctx, { ...user, passwordHash });
}
