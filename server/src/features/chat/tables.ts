import type { PushWindow } from '@debei/core/chat/push-window';
import type { Instant } from '@debei/core/time';
import type { Participant } from '../events/tables';

/** Exists from a chat's first message on. */
export interface ChatRow {
  eventId: string;
  lastSeq: number;
  /** Counts the changes to messages that were already sent. */
  revision: number;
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

export interface ChatMessageRow {
  id: string;
  eventId: string;
  seq: number;
  authorId: string | null;
  clientId: string;
  text: string;
  sentAt: Instant;
  /** The row stays, without its text, so that sending it again does not bring it back. */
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
    chatMessages: ChatMessageRow;
  }
}
