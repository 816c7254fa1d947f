import { LIMITS } from '../limits';
import { GROUP_COLORS } from '../vocabulary';
import { eventCard } from './event';
import { clientId, id, requiredLine } from './fields';
import { inviteToken } from './invite';
import { person } from './user';
import * as z from 'zod';

const color = z.enum(Object.values(GROUP_COLORS));

export const group = z.object({
  id,
  name: z.string(),
  ownerId: id,
  color,
  /** The owner first, then by how long they have been in it. */
  memberIds: z.array(id),
  /** In a list of groups, only the first five. */
  members: z.array(person),
});
export type Group = z.infer<typeof group>;

export const groupLook = z.object({
  name: requiredLine(LIMITS.groupName),
  color: z.string().toUpperCase().pipe(color),
});
export type GroupLook = z.infer<typeof groupLook>;

export const newMembers = z.object({ memberIds: z.array(id) });

export const newGroup = groupLook.extend({
  memberIds: newMembers.shape.memberIds.default([]),
  clientId: clientId.optional(),
});
export type NewGroup = z.infer<typeof newGroup>;

/** Those named are invited. Left out, it is everyone who said going or maybe. */
export const groupFromGuests = groupLook.extend({
  guestIds: z.array(id).max(LIMITS.invitees).optional(),
  clientId: clientId.optional(),
});
export type GroupFromGuests = z.infer<typeof groupFromGuests>;

export const groupLink = z.object({ token: inviteToken, url: z.string() });
export type GroupLink = z.infer<typeof groupLink>;

/** What someone who holds a group's link, or is invited to it, may read. */
export const groupPreview = group
  .pick({ id: true, name: true, color: true })
  .extend({ ownerFirstName: z.string(), memberCount: z.int() });
export type GroupPreview = z.infer<typeof groupPreview>;

/** A poll's date is only the next of the days on offer. */
export const groupPlan = eventCard.extend({ isPoll: z.boolean() });
export type GroupPlan = z.infer<typeof groupPlan>;
