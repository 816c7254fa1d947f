import type {
  CheckedCode,
  CodeCheck,
  Credentials,
  MailboxProof,
  NewSession,
} from '@debei/core/schemas/auth';
import { usernameFrom } from '@debei/core/username';
import { randomInt, randomUUID } from 'node:crypto';
import type { Context } from '../../platform/context';
import { invalidInput, Refusal } from '../../platform/refusal';
import { hashToken } from '../../platform/tokens';
import type { Write } from '../../platform/write';
import { newUser } from '../accounts/new-user';
import { endSessions, startSession } from '../accounts/sessions';
import { refuseSuspended } from '../accounts/suspension';
import type { UserRow } from '../accounts/tables';
import { write } from '../accounts/write';
import { knownAs, rememberCaller } from './callers';
import { welcome } from './errand';
import type { Attempt } from './limits';
import { checkCode, isUsable, spendRequest, type RequestKey } from './mailbox';
import { checkPassword, hashPassword, storePassword } from './passwords';
import type { SignInRequestRow } from './tables';

async function lockAccount({ stores }: Write, email: string): Promise<UserRow | null> {
  const found = await stores.users.byEmail(email);
  const [locked] = found ? await stores.users.lock([found.id]) : [];
  return locked?.email === email ? locked : null;
}

/** The unique keys decide between two first sign-ins at once. A taken username gains digits. */
async function openAccount(
  tx: Write,
  { email, locale }: SignInRequestRow,
  name: string | null,
): Promise<UserRow> {
  for (let suffix = ''; ; suffix += randomInt(1, 10)) {
    const blank = newUser(email, locale, tx.now);
    const username = (name && usernameFrom(name, suffix)) ?? blank.username;
    await tx.stores.users.addIfNew({ ...blank, displayName: name ?? blank.displayName, username });
    const user = await lockAccount(tx, email);
    if (user) return user;
  }
}

async function requestProvedBy(
  ctx: Context,
  attempt: Attempt,
  { token, email, code, password }: MailboxProof,
): Promise<RequestKey> {
  if (token !== undefined) {
    if (password) throw invalidInput({ password: 'invalid' });
    return { tokenHash: hashToken(token) };
  }
  if (!email || !code) throw invalidInput({ [email ? 'code' : 'email']: 'required' });
  return { id: (await checkCode(ctx, attempt, email, code)).id };
}

const spenderOf = ({ caller: { clientId } }: Attempt): string | null =>
  clientId ? hashToken(clientId) : null;

/** Leaves the code good, so that a password can be chosen once the mailbox is proved. */
export async function tryCode(
  ctx: Context,
  attempt: Attempt,
  { email, code }: CodeCheck,
): Promise<CheckedCode> {
  const request = await checkCode(ctx, attempt, email, code);
  if (!isUsable(request, ctx.clock.now(), spenderOf(attempt))) throw new Refusal('invalid_code');
  const known = await ctx.stores.users.byEmail(email);
  if (known) refuseSuspended(ctx, known);
  return { hasAccount: Boolean(known) };
}

/** Signs in, and on the first time up. With a password, it is also the way to reset that. */
export async function signInByMail(
  ctx: Context,
  attempt: Attempt,
  proof: MailboxProof,
): Promise<NewSession> {
  const key = await requestProvedBy(ctx, attempt, proof);
  const passwordHash = proof.password ? await hashPassword(proof.password) : null;
  const usedBy = spenderOf(attempt);
  const { limits, caller } = attempt;

  const { request, user, token, mails } = await write(ctx, null, async (tx) => {
    const request = await spendRequest(tx, key, usedBy);
    // Before this sign-in makes the device known.
    const mails = limits.mailsFor(await knownAs(tx.stores, request.email, caller, tx.now));
    const known = await lockAccount(tx, request.email);
    if (known) refuseSuspended(ctx, known);
    if (request.sessionId) await endSessions(tx, [request.sessionId]);
    else if (proof.account === (known ? 'new' : 'existing'))
      throw new Refusal(known ? 'account_exists' : 'no_account');

    const user =
      known ?? (await openAccount(tx, request, proof.displayName ?? request.displayName));
    if (passwordHash) await storePassword(tx, { ...user, email: request.email }, passwordHash);
    const sessionId = randomUUID();
    const token = await startSession(tx, user.id, sessionId);
    if (usedBy) await tx.stores.signInRequests.add({ ...request, usedBy, sessionId });
    await rememberCaller(tx, { id: user.id, sessionId }, request.email, caller);
    return {
      request,
      user: { ...user, passwordHash: passwordHash ?? user.passwordHash },
      token,
      mails,
    };
  });

  if (!request.usedBy) await mails.refund(request.email, caller);
  if (passwordHash) await limits.resetMails(request.email, caller);
  await limits.resetPasswords(request.email, caller);
  const hasOwnErrand = proof.inviteToken ?? proof.eventId ?? proof.next;
  return welcome(ctx, token, user, hasOwnErrand ? proof : request.errand);
}

export async function signInByPassword(
  ctx: Context,
  attempt: Attempt,
  { email, password, ...errand }: Credentials,
): Promise<NewSession> {
  const user = await checkPassword(ctx, attempt, email, password);
  const token = await write(ctx, null, async (tx) => {
    // A reset, deletion or suspension while the password was checked must leave no session behind.
    const [current] = await tx.stores.users.lock([user.id]);
    if (current?.passwordHash !== user.passwordHash) throw new Refusal('wrong_credentials');
    refuseSuspended(ctx, current);
    const sessionId = randomUUID();
    await rememberCaller(tx, { id: user.id, sessionId }, email, attempt.caller);
    return startSession(tx, user.id, sessionId);
  });
  await attempt.limits.resetPasswords(email, attempt.caller);
  return welcome(ctx, token, user, errand);
}
