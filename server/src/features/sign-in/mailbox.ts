/** Proving a mailbox: mailing a link and a code, and taking one of them back. */
import type { MailRequest } from '@debei/core/schemas/auth';
import { CODE_LENGTH, SIGN_IN_MINUTES } from '@debei/core/sign-in';
import { MINUTE, plus } from '@debei/core/time';
import { customAlphabet } from 'nanoid';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { hashToken, newToken } from '../../platform/tokens';
import type { Write } from '../../platform/write';
import { chore, write } from '../accounts/write';
import type { SignInLimits } from './limits';
import { signInMail } from './mail';
import type { SignInRequestRow } from './tables';

const CODE_TRIES = 5;

// Without the look-alikes 0, O, 1, I and L.
const newCode = customAlphabet('23456789ABCDEFGHJKMNPQRSTUVWXYZ', CODE_LENGTH);
const hashCode = (requestId: string, code: string): string => hashToken(`${requestId} ${code}`);

export type RequestKey = { id: string } | { tokenHash: string };

/** Does the same whether or not the address has an account. */
export async function sendSignInMail(
  ctx: Context,
  limits: SignInLimits,
  { email, inviteToken = null, purpose, ...asked }: MailRequest,
): Promise<void> {
  const { stores, settings, clock, mailer, log } = ctx;
  await limits.mails.spend(email);
  const [id, token, code] = [randomUUID(), newToken(), newCode()];
  const locale = asked.locale ?? (await stores.users.byEmail(email))?.locale ?? 'de';
  const expiresAt = plus(clock.now(), SIGN_IN_MINUTES * MINUTE);
  const request = { id, tokenHash: hashToken(token), email, locale, inviteToken, expiresAt };
  await write(ctx, null, (tx) => tx.stores.signInRequests.add(request));

  try {
    // The invitation is in the link too, for the new request of a guest who opens it too late.
    const query = new URLSearchParams({ token, ...(inviteToken && { invite: inviteToken }) });
    const url = `${settings.PUBLIC_URL}/verify?${query.toString()}`;
    await mailer.send(signInMail({ to: email, locale, purpose, url, code }));
  } catch (error) {
    // A mail server's refusal tends to quote the recipient.
    log.warn({ reason: String(error).replace(/\S+@\S+/g, '…') }, 'Could not send a sign-in mail');
    await write(ctx, null, (tx) => tx.stores.signInRequests.take({ id }));
    await limits.mails.refund(email);
    throw new Refusal('mail_unavailable');
  }
  // Only now, so that a mail that never left does not put the previous code out of use.
  const newest = { email, requestId: id, codeHash: hashCode(id, code), triesLeft: CODE_TRIES };
  await write(ctx, null, (tx) => tx.stores.signInCodes.put(newest));
}

/** A write of its own, since the try must count even though it ends in a refusal. */
export async function checkCode(ctx: Context, email: string, code: string): Promise<RequestKey> {
  const newest = await write(ctx, null, ({ stores }) => stores.signInCodes.spendTry(email));
  if (!newest || newest.codeHash !== hashCode(newest.requestId, code))
    throw new Refusal('invalid_code');
  return { id: newest.requestId };
}

/** In the write that acts on the proof, so that a fault there spends nothing. */
export async function spendRequest(
  { stores, now }: Write,
  key: RequestKey,
): Promise<SignInRequestRow> {
  const [request] = await stores.signInRequests.take(key);
  if (!request || request.expiresAt <= now) throw new Refusal('invalid_code');
  return request;
}

export const forgetExpiredRequests = chore(
  'forget-expired-sign-in-requests',
  15,
  ({ stores, now }) => stores.signInRequests.removeExpired(now),
);
