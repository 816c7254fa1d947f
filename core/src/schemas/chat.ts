import * as z from 'zod';
import { id, instant } from './fields';
import { person } from './user';

export const chatMessage = z.object({
  id,
  channelId: id,
  /** Counts a chat's messages from 1, in the order that everyone sees them. */
  seq: z.int(),
  authorId: id.nullable(),
  /** Null once the author has deleted their account. */
  author: person.nullable(),
  text: z.string(),
  sentAt: instant,
  clientId: z.string(),
});
export type ChatMessage = z.infer<typeof chatMessage>;
