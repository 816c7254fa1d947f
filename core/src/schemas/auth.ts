import { isAppPath } from '../links/addresses';
import { bareCode, PASSWORD_LENGTH } from '../sign-in';
import { lengthOf } from '../text';
import { LOCALES } from '../vocabulary';
import { answer } from './event';
import { clientId, day, id } from './fields';
import { acceptedInvite, inviteToken } from './invite';
import { names, user } from './user';
import * as z from 'zod';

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
const ifIntact = <Part extends z.ZodType>(part: Part) => part.nullable().catch(null).optional();

/** What someone set out to do. It is done, or opened, once they are signed in. */
export const errand = z.object({
  inviteToken: ifIntact(inviteToken),
  /** In place of a link: a public event to answer. */
  eventId: ifIntact(id),
  occurrenceDate: ifIntact(day),
  answer: ifIntact(answer),
  /** The app's screen to open afterwards. */
  next: ifIntact(z.string().refine(isAppPath)),
});
export type Errand = z.infer<typeof errand>;

const attempt = errand.extend({
  /** Only a new account takes it. */
  displayName: names.shape.displayName.optional(),
  /** The same for a mail and its proof. Nobody else can then use up its tries. */
  clientId: clientId.optional(),
  /** A device's lasting secret. Once it has signed in, its tries are counted apart from all others. */
  deviceId: clientId.optional(),
});

export const mailRequest = attempt.extend({
  email,
  locale: z.enum(LOCALES).optional(),
  /** For `password` the mail holds only the code, since a link sets no password. */
  purpose: z.enum(['signIn', 'password']).optional(),
});
export type MailRequest = z.infer<typeof mailRequest>;

export const codeCheck = attempt.pick({ clientId: true }).extend({ email, code });
export type CodeCheck = z.infer<typeof codeCheck>;

export const checkedCode = z.object({ hasAccount: z.boolean() });
export type CheckedCode = z.infer<typeof checkedCode>;

/** A link's `token` alone, or `email` and `code`, which may come with a new `password`. */
export const mailboxProof = attempt
  .extend({
    token: z.string(),
    email,
    code,
    password: newPassword,
    /** If the account is not as expected, a right proof gets a 409 that says so, and stays good. */
    account: z.enum(['new', 'existing']),
  })
  .partial();
export type MailboxProof = z.infer<typeof mailboxProof>;

export const credentials = attempt.omit({ displayName: true }).extend({ email, password });
export type Credentials = z.infer<typeof credentials>;

export const newSession = z.object({
  token: z.string(),
  user,
  /** The event that the errand has just been done for, and the answer that it asked for. */
  invite: acceptedInvite.nullable(),
  answer: answer.nullable(),
  /** The errand's link or event is no longer available. */
  inviteGone: z.boolean(),
  next: z.string().nullable(),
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
  /** An e-mail address. */
  contact: z.string().nullable(),
});
export type LegalLinks = z.infer<typeof legalLinks>;
