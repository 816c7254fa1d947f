import type { PasswordChange } from '@debei/core/schemas/auth';
import type { User } from '@debei/core/schemas/user';
import { hash, verify } from '@node-rs/argon2';
import type { Context, Viewer } from '../../platform/context';
import { invalidInput, Refusal } from '../../platform/refusal';
import type { Write } from '../../platform/write';
import { presentUser, requireUser } from '../accounts/profile';
import { signOutEverywhere } from '../accounts/sessions';
import type { UserRow } from '../accounts/tables';
import { write } from '../accounts/write';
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

/** For a locked account. Its other sessions end with the old password. */
export async function storePassword(
  tx: Write,
  userId: string,
  passwordHash: string,
  keptSessionId?: string,
): Promise<void> {
  await tx.stores.users.update(userId, { passwordHash });
  await signOutEverywhere(tx, userId, keptSessionId);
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
  await write(ctx, { id }, async (tx, current) => {
    if (mailed) await spendRequest(tx, mailed);
    if (current.passwordHash !== user.passwordHash) throw new Refusal('conflict');
    await storePassword(tx, id, passwordHash, sessionId);
  });
  await limits.passwords.reset(user.email);
  return presentUser(ctx, { ...user, passwordHash });
}
