import * as z from 'zod';
import { bareCode, PASSWORD_LENGTH } from '../sign-in';
import { lengthOf } from '../text';
import { LOCALES } from '../vocabulary';
import { acceptedInvite, inviteToken } from './invite';
import { user } from './user';

export const email = z
  .string('required')
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .max(254, { error: 'too_long:254', abort: true })
  // Domains may have umlauts. Commas, quotes and brackets would name further recipients.
  .regex(
    /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([\p{L}\d-]+\.)+\p{L}[\p{L}\d-]+$/u,
    'invalid_email',
  );

const code = z.string('required').overwrite(bareCode).min(1, 'required');

/** Keyboards differ in how they write an umlaut. Spaces are part of a password. */
export const password = z
  .string('required')
  .normalize('NFC')
  .min(1, 'required')
  .refine((typed) => lengthOf(typed) <= PASSWORD_LENGTH.max, `too_long:${PASSWORD_LENGTH.max}`);
export const newPassword = password.refine(
  (typed) => lengthOf(typed) >= PASSWORD_LENGTH.min,
  `too_short:${PASSWORD_LENGTH.min}`,
);

/** A mangled link keeps nobody from signing in. */
const pendingInvite = inviteToken.nullable().catch(null).optional();

export const mailRequest = z.object({
  email,
  inviteToken: pendingInvite,
  locale: z.enum(LOCALES).optional(),
  /** For `password` the mail holds only the code, since a link could not carry the password. */
  purpose: z.enum(['signIn', 'password']).optional(),
});
export type MailRequest = z.infer<typeof mailRequest>;

/** A link's `token` alone, or `email` and `code`, which may come with a new `password`. */
export const mailboxProof = z
  .object({ token: z.string(), email, code, password: newPassword })
  .partial();
export type MailboxProof = z.infer<typeof mailboxProof>;

export const credentials = z.object({ email, password, inviteToken: pendingInvite });
export type Credentials = z.infer<typeof credentials>;

export const newSession = z.object({
  token: z.string(),
  user,
  /** The event that a pending invitation has just been accepted for. */
  invite: acceptedInvite.nullable(),
  /** There was a pending invitation, but its link no longer works. */
  inviteGone: z.boolean(),
});
export type NewSession = z.infer<typeof newSession>;

/** Replacing a password takes the current one, or else a mailed code. */
export const passwordChange = z.object({
  password: newPassword,
  currentPassword: password.optional(),
  code: code.optional(),
});
export type PasswordChange = z.infer<typeof passwordChange>;

export const legalLinks = z.object({
  terms: z.string().nullable(),
  privacy: z.string().nullable(),
  imprint: z.string().nullable(),
});
export type LegalLinks = z.infer<typeof legalLinks>;
