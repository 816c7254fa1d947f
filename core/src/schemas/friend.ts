import { plainUsername } from '../friend-link';
import { LIMITS } from '../limits';
import { availability } from './availability';
import { id, instant, text } from './fields';
import { person } from './user';
import * as z from 'zod';

export const friend = person.extend({ availability: availability.nullable() });
export type Friend = z.infer<typeof friend>;

/** Nobody is ever told of a decline, so such a request reads `pending`. */
export const friendship = z.object({
  id,
  requesterId: id,
  addresseeId: id,
  status: z.enum(['pending', 'accepted']),
});
export type Friendship = z.infer<typeof friendship>;

export const friendRequest = z.object({
  id,
  direction: z.enum(['incoming', 'outgoing']),
  person,
  createdAt: instant,
});
export type FriendRequest = z.infer<typeof friendRequest>;

/** Someone whom the member could see at an event that has lately ended. */
export const metPerson = person.extend({ eventId: id, eventTitle: z.string() });
export type MetPerson = z.infer<typeof metPerson>;

/** A friend's link counts as their username. */
export const byUsername = z.object({
  username: text(LIMITS.link).overwrite(plainUsername).min(1, 'required'),
});

/** The link in one's own QR code, and the origin that all such links have. */
export const friendCode = z.object({ url: z.string(), origin: z.string() });
export type FriendCode = z.infer<typeof friendCode>;

/** By title or name, what a block would take each of the two out of. */
export const blockEffects = z.object({
  youLeave: z.array(z.string()),
  theyLeave: z.array(z.string()),
});
export type BlockEffects = z.infer<typeof blockEffects>;
