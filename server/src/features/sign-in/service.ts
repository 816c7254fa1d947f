import type { Credentials, MailboxProof, NewSession } from '@debei/core/schemas/auth';
import type { Instant } from '@debei/core/time';
import type { Context, Stores } from '../../platform/context';
import { asRefusal } from '../../platform/http/errors';
import { invalidInput, Refusal } from '../../platform/refusal';
import { hashToken } from '../../platform/tokens';
import { newUser } from '../accounts/new-user';
import { presentUser } from '../accounts/profile';
import { startSession } from '../accounts/sessions';
import type { UserRow } from '../accounts/tables';
import { write } from '../accounts/write';
import { acceptLink } from '../invitations/links';
import type { SignInLimits } from './limits';
import { checkCode, spendRequest, type RequestKey } from './mailbox';
import { checkPassword, hashPassword, storePassword } from './passwords';
import type { SignInRequestRow } from './tables';

/** The session exists by now, so nothing about the invitation may fail the sign-in. */
async function welcome(
  ctx: Context,
  token: string,
  user: UserRow,
  inviteToken?: string | null,
): Promise<NewSession> {
  const session = { token, user: presentUser(ctx, user), invite: null, inviteGone: false };
  if (!inviteToken) return session;
  try {
    return { ...session, invite: await acceptLink(ctx, user.id, inviteToken) };
  } catch (error) {
    asRefusal(error, ctx.log, 'pending invitation');
    return { ...session, inviteGone: true };
  }
}

/** The address's account, locked. The unique keys decide between two first sign-ins at once. */
async function accountFor(
  stores: Stores,
  request: SignInRequestRow,
  now: Instant,
): Promise<UserRow> {
  const found = await stores.users.byEmail(request.email);
  const [locked] = found ? await stores.users.lock([found.id]) : [];
  if (locked?.email === request.email) return locked;
  await stores.users.addIfNew(newUser(request.email, request.locale, now));
  return accountFor(stores, request, now);
}

async function requestProvedBy(
  ctx: Context,
  { token, email, code, password }: MailboxProof,
): Promise<RequestKey> {
  if (token !== undefined) {
    if (password) throw invalidInput({ password: 'invalid' });
    return { tokenHash: hashToken(token) };
  }
  if (!email || !code) throw invalidInput({ [email ? 'code' : 'email']: 'required' });
  return checkCode(ctx, email, code);
}

/** Signs in, and on the first time up. With a password, it is also the way to reset that. */
export async function signInByMail(
  ctx: Context,
  limits: SignInLimits,
  proof: MailboxProof,
): Promise<NewSession> {
  const key = await requestProvedBy(ctx, proof);
  const passwordHash = proof.password ? await hashPassword(proof.password) : null;

  const { request, user, token } = await write(ctx, null, async (tx) => {
    const request = await spendRequest(tx, key);
    const user = await accountFor(tx.stores, request, tx.now);
    if (user.suspendedAt) throw new Refusal('account_suspended');
    if (passwordHash) await storePassword(tx, user.id, passwordHash);
    return { request, user, token: await startSession(tx, user.id) };
  });
  if (passwordHash) await limits.passwords.reset(request.email);
  return welcome(ctx, token, passwordHash ? { ...user, passwordHash } : user, request.inviteToken);
}

export async function signInByPassword(
  ctx: Context,
  limits: SignInLimits,
  { email, password, inviteToken }: Credentials,
): Promise<NewSession> {
  const user = await checkPassword(ctx, limits, email, password);
  const token = await write(ctx, null, async (tx) => {
    // A reset, deletion or suspension while the password was checked must leave no session behind.
    const [current] = await tx.stores.users.lock([user.id]);
    if (current?.passwordHash !== user.passwordHash) throw new Refusal('wrong_credentials');
    if (current.suspendedAt) throw new Refusal('account_suspended');
    return startSession(tx, user.id);
  });
  return welcome(ctx, token, user, inviteToken);
}
