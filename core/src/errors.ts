import { LIMITS, RATES } from './limits';

/** Every refusal of the API: its HTTP status and English message. The app words them by code. */
export const ERRORS = {
  invalid_input: [400, 'The input is not valid'],
  invalid_code: [400, 'This link or code is wrong, used or expired'],
  wrong_credentials: [400, 'The e-mail address or password is wrong'],
  unreadable_image: [400, 'The picture must be a JPEG, PNG or WebP'],
  unreadable_file: [400, 'The file cannot be read'],
  not_an_occurrence: [400, 'The event does not take place on that date'],
  not_friends: [400, 'Only friends can be added'],
  thats_you: [400, 'That is your own account'],
  too_many_invitees: [400, `An event has at most ${LIMITS.invitees} invitees`],
  group_full: [400, `A group has at most ${LIMITS.groupMembers} members`],
  unauthorized: [401, 'Please sign in'],
  forbidden: [403, 'You are not allowed to do that'],
  account_suspended: [403, 'This account is suspended'],
  chat_read_only: [403, 'Answer going or maybe to write in this chat'],
  not_found: [404, 'Not found'],
  unknown_username: [404, 'Nobody has that username'],
  conflict: [409, 'That was changed in the meantime; please try again'],
  account_exists: [409, 'This address has an account already'],
  no_account: [409, 'This address has no account'],
  username_taken: [409, 'That username is taken'],
  person_blocked: [409, 'Unblock this person first'],
  event_cancelled: [409, 'This event is cancelled'],
  event_over: [409, 'This date is over'],
  not_enough_places: [409, 'There are not enough places for that many'],
  already_reminded: [429, 'You can remind guests once a day'],
  nobody_to_remind: [409, 'Everyone has answered'],
  no_dates_to_come: [409, 'This series has no dates to come'],
  only_date: [409, 'This is the only date left; cancel the event instead'],
  chat_closed: [409, 'This chat is closed'],
  request_changed: [409, 'The host has edited this event; please read it again'],
  two_showings: [409, 'These are separate dates, so they stay separate events'],
  too_many_offers: [409, `At most ${LIMITS.waitingOffers} of your programmes can wait at once`],
  already_decided: [409, 'This has already been decided'],
  link_gone: [410, 'This event is no longer available'],
  body_too_large: [413, 'A request body has at most 64 kB'],
  image_too_large: [
    413,
    'A picture has at most 10 MB and 50 megapixels, or 13 if progressive, interlaced or WebP',
  ],
  file_too_large: [413, 'An import has at most 10 MB and 20,000 events'],
  too_many_mails: [
    429,
    'In 15 minutes an address gets at most 5 sign-in mails per client, and 30 in all',
  ],
  too_many_passwords: [
    429,
    'In 15 minutes an address takes at most 10 wrong passwords per network, and 30 in all',
  ],
  too_many_sign_ins: [
    429,
    'At most 300 wrong passwords and 600 unused sign-in mails per network in 15 minutes',
  ],
  too_many_messages: [429, 'At most 60 messages in 10 seconds'],
  too_many_writes: [429, 'At most 300 changes a minute'],
  too_many_previews: [429, 'At most 30 weather retries or previews of new places a minute'],
  too_many_pictures: [429, 'At most 30 pictures an hour'],
  too_many_reports: [429, 'At most 10 reports an hour'],
  too_many_requests: [429, `At most ${RATES.friendRequests.points} friend requests an hour`],
  too_many_invitations: [
    429,
    `At most ${LIMITS.invitationsAnHour} invitations an hour to one person, and ${LIMITS.invitationRepeats} to one event`,
  ],
  rate_limited: [429, 'Too many requests; please wait a moment'],
  internal: [500, 'Something went wrong on our side'],
  unavailable: [503, 'Debei is not available right now; please try again'],
  mail_delayed: [503, 'The mail server is slow; the e-mail may still arrive'],
  mail_unavailable: [503, 'The e-mail could not be sent; please try again later'],
} as const;
export type ErrorCode = keyof typeof ERRORS;

/** What can be wrong with one field. `{n}` is the limit. */
export const FIELD_ERRORS = {
  required: 'Required',
  invalid: 'Not valid',
  too_long: 'At most {n} characters',
  too_short: 'At least {n} characters',
  too_many: 'At most {n}',
  too_few_days: 'At least {n} days',
  same_day: 'Each must be on a different day',
  poll_not_public: 'Pick a date before making it public',
  too_many_days: 'At most {n} days',
  invalid_email: 'Not an e-mail address',
  invalid_username: 'Only a to z, digits, dots and underscores',
  accented_username: 'No ä, ö, ü, ß or accents; write ae, oe, ue or ss',
  needs_letter: 'Needs at least one letter or digit',
  invalid_link: 'Must start with http:// or https://',
  end_before_start: 'End must be after start',
  in_the_past: 'Must not be in the past',
  last_date_before_start: 'The last date must not be before the start',
  unknown_picture: 'This picture is gone, or not yours; upload it again',
  unknown_place: 'This place does not exist',
  outside_region: 'This position is far outside Saarland',
  wrong: 'Not correct',
  taken: 'Already taken',
} as const;
export type FieldErrorKey = keyof typeof FIELD_ERRORS;
/** A key, with its limit after a colon where it has one: `too_long:80`. */
export type FieldError = FieldErrorKey | `${FieldErrorKey}:${number}`;

export interface ApiError {
  code: ErrorCode;
  message: string;
  fields?: Record<string, FieldError>;
  /** Why a session has ended, where that is known. */
  endedBy?: 'deletion';
}

const isFieldErrorKey = (key: string): key is FieldErrorKey => Object.hasOwn(FIELD_ERRORS, key);

/** Reads a schema's message. Those that zod words by itself count as `invalid`. */
export function readFieldError(message: string): { key: FieldErrorKey; n?: number } {
  const [key = '', n] = message.split(':');
  if (!isFieldErrorKey(key)) return { key: 'invalid' };
  return n ? { key, n: Number(n) } : { key };
}
