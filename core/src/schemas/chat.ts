import * as z from 'zod';
import { CHAT_ACCESS } from '../chat/access';
import { LIMITS } from '../limits';
import { eventCard } from './event';
import { clientId, id, instant, pageOf, pageQuery, requiredText } from './fields';
import { person } from './user';

const seq = z.int32().min(0);
const seqInQuery = z.coerce.number().pipe(seq);

export const chatMessage = z.object({
  id,
  channelId: id,
  /** Counts a chat's messages from 1, in the order that everyone sees them. */
  seq,
  authorId: id.nullable(),
  /** Set on a line that nobody wrote, such as of a change. */
  line: z.object({ de: z.string(), en: z.string() }).optional(),
  /** Null on a line, and once the author has deleted their account. */
  author: person.nullable(),
  text: z.string(),
  sentAt: instant,
  clientId: z.string(),
});
export type ChatMessage = z.infer<typeof chatMessage>;

export const joinRequest = z.object({ channelId: id });

export const newMessage = z.object({
  clientId,
  text: requiredText(LIMITS.message),
  channelId: id.optional(),
});
export type NewMessage = Required<z.infer<typeof newMessage>>;

/** Pages run from the newest message backwards or, with `after`, from that number forwards. */
export const messageQuery = z.object({
  after: seqInQuery.optional(),
  cursor: seqInQuery.optional(),
  limit: pageQuery.shape.limit.unwrap().default(50),
});
export type MessageQuery = z.infer<typeof messageQuery>;

/**
 * All that the reader may see from `fromSeq` to `toSeq`, oldest first. A number that is missing in
 * between belongs to a removed message or to an author whom they blocked.
 */
export const messagePage = pageOf(chatMessage).extend({
  fromSeq: seq,
  toSeq: seq,
  /** The chat's highest number so far. */
  lastSeq: seq,
  /** Changes when pages that were read earlier no longer hold. */
  edition: z.string(),
});
export type MessagePage = z.infer<typeof messagePage>;

/** A chat as one member sees it. A series stands at its next date. */
export const chatSummary = eventCard
  .pick({ title: true, category: true, picture: true, startAt: true, allDay: true, status: true })
  .extend({
    eventId: id,
    channelId: id,
    /** Its day is still open, so `startAt` is only one of those on offer. */
    isPoll: z.boolean(),
    access: z.enum(CHAT_ACCESS),
    /** Whether it is among their chats, and its messages reach them. */
    joined: z.boolean(),
    muted: z.boolean(),
    /** Counted up to 100. */
    unread: z.int(),
    lastMessage: chatMessage.nullable(),
  });
export type ChatSummary = z.infer<typeof chatSummary>;

export const chatDetail = chatSummary.extend({ goingCount: z.int() });
export type ChatDetail = z.infer<typeof chatDetail>;

export const chatPrefs = z.object({ muted: z.boolean() });
export const readMark = z.object({ seq });
