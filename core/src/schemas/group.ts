import * as z from 'zod';
import { LIMITS } from '../limits';
import { GROUP_COLORS } from '../vocabulary';
import { id, requiredText } from './fields';
import { person } from './user';

const color = z.enum(Object.values(GROUP_COLORS));

export const group = z.object({
  id,
  name: z.string(),
  ownerId: id,
  color,
  /** The owner first, then by how long they have been in it. */
  memberIds: z.array(id),
  members: z.array(person),
});
export type Group = z.infer<typeof group>;

export const groupLook = z.object({
  name: requiredText(LIMITS.groupName),
  color: z.string().toUpperCase().pipe(color),
});
export type GroupLook = z.infer<typeof groupLook>;

export const newMembers = z.object({ memberIds: z.array(id) });

export const newGroup = groupLook.extend({ memberIds: newMembers.shape.memberIds.default([]) });
export type NewGroup = z.infer<typeof newGroup>;
