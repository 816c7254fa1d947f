import type { PasswordChange } from '@debei/core/schemas/auth';
import type { User } from '@debei/core/schemas/user';
import { hash, verify } from '@node-rs/argon2';
import type { Context, Viewer } from '../../platform/context';
import { invalidInput, Refusal } from '../../platform/refusal';
import { markStale, type Write } from '../../platform/write';
import { presentUser, requireUser } from '../accounts/profile';
import { signOutEverywhere } from '../accounts/sessions';
import type { UserRow } from '../accounts/tables';
import { write, type ActiveUser } from '../accounts/write';
import { knownAs, rememberCaller } from './callers';
import type { Attempt } from './limits';
import { checkCode, spendRequest, type RequestKey } from './mailbox';

/** The library's defaults: argon2id with 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(password);

/** An address with no account or no password gets the same answer after the same work. */
export async function checkPassword(
  { stores, clock }: Context,
  { limits, caller }: Attempt,
  email: string,
  password: string,
): Promise<UserRow> {
  const guesses = limits.passwordsFor(await knownAs(stores, email, caller, clock.now()));
  // Counted first, or many guesses at once would all slip under the limit.
  await guesses.spend(email, caller);
  const user = await stores.users.byEmail(email);
  if (!user?.passwordHash) await hashPassword(password);
  if (!user?.passwordHash || !(await verify(user.passwordHash, password))) {
    throw new Refusal('wrong_credentials');
  }
  await guesses.refund(email, caller);
  return user;
}

/**
 * For a locked account. Its other sessions and its unused links end with the old password. Its other
 * devices become strangers, or whoever knew that password could use up the owner's tries.
 */
export async function storePassword(
  tx: Write,
  { id, email }: ActiveUser,
  passwordHash: string,
  keptSessionId?: string,
): Promise<void> {
  await tx.stores.users.update(id, { passwordHash });
  await tx.stores.signInRequests.take({ email });
  await tx.stores.knownCallers.removeOf(id, keptSessionId);
  await signOutEverywhere(tx, id, keptSessionId);
  markStale(tx, [id], { topic: 'me' });
}

/** Gives the mail that served as proof, if one did. */
async function proveOwner(
  ctx: Context,
  attempt: Attempt,
  { email, passwordHash }: ActiveUser,
  { currentPassword, code }: PasswordChange,
): Promise<RequestKey | null> {
  if (code) return { id: (await checkCode(ctx, attempt, email, code)).id };
  if (!passwordHash) return null;
  if (!currentPassword) throw invalidInput({ currentPassword: 'required' });
  await checkPassword(ctx, attempt, email, currentPassword);
  return null;
}

export async function changePassword(
  ctx: Context,
  attempt: Attempt,
  { id, sessionId }: Viewer,
  change: PasswordChange,
): Promise<User> {
  const user = await requireUser(ctx.stores, id);
  let mailed: RequestKey | null;
  try {
    mailed = await proveOwner(ctx, attempt, user, change);
  } catch (refusal) {
    // After a lost reply the proof is out of date, because the new password is in place already.
    const unchanged = await checkPassword(ctx, attempt, user.email, change.password).catch(() => {
      throw refusal;
    });
    return presentUser(ctx, unchanged);
  }
  const passwordHash = await hashPassword(change.password);
  await write(ctx, { id }, async (tx, current) => {
    if (mailed) await spendRequest(tx, mailed);
    if (current.passwordHash !== user.passwordHash) throw new Refusal('conflict');
    await storePassword(tx, current, passwordHash, sessionId);
    await rememberCaller(tx, { id, sessionId }, user.email, attempt.caller);
  });
  await attempt.limits.resetPasswords(user.email, attempt.caller);
  await attempt.limits.resetMails(user.email, attempt.caller);
  return presentUser(ctx, { ...user, passwordHash });
}
