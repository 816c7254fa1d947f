/** Proving a mailbox: mailing a link and a code, and taking one of them back. */
import { signInPath } from '@debei/core/links/addresses';
import type { MailRequest } from '@debei/core/schemas/auth';
import { CODE_LENGTH, SIGN_IN_MINUTES } from '@debei/core/sign-in';
import { MINUTE, plus, type Instant } from '@debei/core/time';
import { customAlphabet } from 'nanoid';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { hashToken, newToken } from '../../platform/tokens';
import { within } from '../../platform/within';
import type { Write } from '../../platform/write';
import { chore, write } from '../accounts/write';
import { keysOf, knownAs } from './callers';
import type { Attempt } from './limits';
import { signInMail } from './mail';
import type { SignInRequestRow } from './tables';

/** Well before the app gives up on its request. */
const MAIL_PATIENCE_MS = 8000;
/**
 * From so many recent mails on, one for a password has the link too. It is below every limit on mails,
 * so a stranger who uses up mails and codes has sent the owner a way in that no limit bars.
 */
const MANY_MAILS = 3;

// Without the look-alikes 0, O, 1, I and L.
const newCode = customAlphabet('23456789ABCDEFGHJKMNPQRSTUVWXYZ', CODE_LENGTH);
const hashCode = (requestId: string, code: string): string => hashToken(`${requestId} ${code}`);

export type RequestKey = { id: string } | { tokenHash: string };

/** Does the same whether or not the address has an account. Earlier mails stay good. */
export async function sendSignInMail(
  ctx: Context,
  { limits, caller }: Attempt,
  { email, purpose, locale: asked, displayName, clientId: _, deviceId: __, ...errand }: MailRequest,
): Promise<void> {
  const { stores, settings, clock, mailer, log } = ctx;
  const mails = limits.mailsFor(await knownAs(stores, email, caller, clock.now()));
  await mails.spend(email, caller);
  const [id, token, code] = [randomUUID(), newToken(), newCode()];
  const locale = asked ?? (await stores.users.byEmail(email))?.locale ?? 'de';
  await write(ctx, null, (tx) =>
    tx.stores.signInRequests.add({
      id,
      tokenHash: hashToken(token),
      codeHash: hashCode(id, code),
      email,
      locale,
      displayName: displayName ?? null,
      errand,
      askedBy: keysOf(email, caller).addressAndClient,
      usedBy: null,
      sessionId: null,
      expiresAt: plus(clock.now(), SIGN_IN_MINUTES * MINUTE),
    }),
  );

  // The errand is in the link too, for the new request of a guest who opens it too late.
  const link = new URL(signInPath(errand), settings.PUBLIC_URL);
  link.pathname = '/verify';
  link.searchParams.set('token', token);
  const isOneOfMany = (await stores.signInRequests.of(email)).length >= MANY_MAILS;

  async function send(): Promise<true> {
    try {
      await mailer.send(
        signInMail({ to: email, locale, purpose, url: link.href, code, isOneOfMany }),
      );
    } catch (error) {
      // A mail server's refusal tends to quote the recipient.
      log.warn({ reason: String(error).replace(/\S+@\S+/g, '…') }, 'Could not send a sign-in mail');
      await write(ctx, null, (tx) => tx.stores.signInRequests.take({ id }));
      await mails.refund(email, caller);
      throw new Refusal('mail_unavailable');
    }
    await limits.ownCodes.reset(email, caller);
    return true;
  }
  // A slow mail server may still deliver, so the request stays.
  if (!(await within(MAIL_PATIENCE_MS, send()))) throw new Refusal('mail_delayed');
}

/** Whoever asked for a mail has tries that nobody else can use up. */
export async function checkCode(
  { stores }: Context,
  { limits, caller }: Attempt,
  email: string,
  code: string,
): Promise<SignInRequestRow> {
  const requests = await stores.signInRequests.of(email);
  const client = keysOf(email, caller).addressAndClient;
  const hasAsked = requests.some(({ askedBy }) => askedBy === client);
  const tries = hasAsked ? limits.ownCodes : limits.othersCodes;
  // Counted first, or many guesses at once would all slip under the limit.
  await tries.spend(email, caller);
  const proved = requests.find(({ id, codeHash }) => codeHash === hashCode(id, code));
  if (!proved) throw new Refusal('invalid_code');
  await tries.refund(email, caller);
  return proved;
}

/** A spent request works again only for the client that spent it, whose reply may have been lost. */
export const isUsable = (request: SignInRequestRow, now: Instant, client: string | null): boolean =>
  now < request.expiresAt && (!request.usedBy || request.usedBy === client);

/** In the write that acts on the proof, so that a fault there spends nothing. */
export async function spendRequest(
  { stores, now }: Write,
  key: RequestKey,
  client: string | null = null,
): Promise<SignInRequestRow> {
  const [request] = await stores.signInRequests.take(key);
  if (!request || !isUsable(request, now, client)) throw new Refusal('invalid_code');
  return request;
}

export const forgetExpiredRequests = chore(
  'forget-expired-sign-in-requests',
  15,
  ({ stores, now }) => stores.signInRequests.removeExpired(now),
);
