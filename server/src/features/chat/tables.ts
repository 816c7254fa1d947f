import type { PushWindow } from '@debei/core/chat/push-window';
import type { Instant } from '@debei/core/time';
import type { Locale } from '@debei/core/vocabulary';
import type { Participant } from '../events/tables';

/** Exists from a chat's first message on. */
export interface ChatRow {
  eventId: string;
  lastSeq: number;
  /** Counts the changes to messages that were already sent. */
  revision: number;
  /** Newcomers to a meetup read only the messages above this number. */
  openAfter: number;
  lastSentAt: Instant;
}

/** Someone who has been going or maybe, and has not left the chat since. */
export interface ChatMemberRow {
  eventId: string;
  userId: string;
  muted: boolean;
  /** They have read every message up to this number. */
  readSeq: number;
  joinedAt: Instant;
}

/** What a chat remembers of someone, also while they are not in it. */
interface ChatBookmarkRow extends Omit<ChatMemberRow, 'joinedAt'> {
  /** In place of the chat's `openAfter`, for those who were there before an approval. */
  readsAfter: number | null;
  /** They left by choice, so no answer brings them back. */
  staysOut: boolean;
}

export interface ChatMessageRow {
  id: string;
  eventId: string;
  seq: number;
  authorId: string | null;
  clientId: string;
  text: string;
  /** What a line that nobody wrote says, in each language. */
  line?: Record<Locale, string> | null;
  sentAt: Instant;
  /** The row stays, so that sending it again does not bring it back. Only a suspension leaves the text. */
  removed: boolean;
}

export type PushWindowRow = PushWindow & Participant;

declare module '../../platform/db/database' {
  interface Database {
    /** Up to which message a chat's pushes have been sent or held back. */
    pushMarks: { eventId: string; seenSeq: number };
    pushWindows: PushWindowRow;
    chats: ChatRow;
    chatMembers: ChatMemberRow;
    chatBookmarks: ChatBookmarkRow;
    chatMessages: ChatMessageRow;
  }
}
