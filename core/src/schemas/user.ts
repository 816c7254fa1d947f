import * as z from 'zod';
import { CATEGORIES, LOCALES, ROLES } from '../vocabulary';
import { id, instant } from './fields';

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
});
export type NotificationSwitches = z.infer<typeof notificationSwitches>;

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
