import { plainUsername } from '../friend-link';
import { LIMITS } from '../limits';
import { USERNAME_LENGTH } from '../username';
import { CATEGORIES, LOCALES, ROLES } from '../vocabulary';
import { id, instant, latitude, longitude, requiredLine, text } from './fields';
import * as z from 'zod';

/** All that other people see of someone. */
export const person = z.object({
  id,
  username: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type Person = z.infer<typeof person>;

export const notificationSwitches = z.object({
  chat: z.boolean(),
  invitations: z.boolean(),
  friendRequests: z.boolean(),
  changes: z.boolean(),
  reminders: z.boolean(),
  /** Who has answered the events that one hosts. */
  answers: z.boolean(),
  /** The curators' daily mail. */
  desk: z.boolean(),
  /** The two ways by which all of the above come. Mail goes only where no push arrived. */
  push: z.boolean(),
  mail: z.boolean(),
});
export type NotificationSwitches = z.infer<typeof notificationSwitches>;
export type Topic = Exclude<keyof NotificationSwitches, 'push' | 'mail'>;

export const user = person.extend({
  email: z.string(),
  hasPassword: z.boolean(),
  interests: z.array(z.enum(CATEGORIES)),
  personalise: z.boolean(),
  /** `device` falls back to the home town; `off` measures no distances. */
  locationMode: z.enum(['device', 'home', 'off']),
  homeTown: z.string().nullable(),
  homeLat: z.number().nullable(),
  homeLng: z.number().nullable(),
  locale: z.enum(LOCALES),
  role: z.enum(ROLES),
  notifications: notificationSwitches,
  setupDone: z.boolean(),
  createdAt: instant,
});
export type User = z.infer<typeof user>;

const username = z
  .string('required')
  .overwrite(plainUsername)
  .refine((typed) => !/[\u0300-\u036fß]/.test(typed.normalize('NFD')), 'accented_username')
  .regex(/^[a-z0-9._]*$/, 'invalid_username')
  .min(USERNAME_LENGTH.min, `too_short:${USERNAME_LENGTH.min}`)
  .max(USERNAME_LENGTH.max, `too_long:${USERNAME_LENGTH.max}`)
  .refine((typed) => /[a-z0-9]/.test(typed), 'needs_letter');

export const names = z.object({ displayName: requiredLine(LIMITS.displayName), username });
export type Names = z.infer<typeof names>;

/** What members may change about themselves. Anything else that they send is left out. */
export const userChanges = user
  .pick({ personalise: true, locationMode: true, locale: true, setupDone: true })
  .extend({
    ...names.shape,
    interests: user.shape.interests.overwrite((interests) => [...new Set(interests)]),
    homeTown: text(LIMITS.address).nullable(),
    homeLat: latitude.nullable(),
    homeLng: longitude.nullable(),
    notifications: notificationSwitches.partial(),
  })
  .partial();
export type UserChanges = z.infer<typeof userChanges>;
