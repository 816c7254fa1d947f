/** The Socket.IO protocol. */
import type { ErrorCode } from './errors';
import type { ChatMessage } from './schemas/chat';

export const STALE_TOPICS = [
  'event',
  'catalogue',
  'friends',
  'groups',
  'chats',
  'news',
  'me',
] as const;

/** Says only that something changed. The app then asks the API, which checks access. */
export interface Stale {
  topic: (typeof STALE_TOPICS)[number];
  /** The event, for the topics `event` and `chats`. */
  id?: string;
  /** Nothing about the event changed but other people's answers. */
  only?: 'answers';
}

export type SocketReply = { ok: true } | { ok: false; code: ErrorCode };

export interface ServerEvents {
  stale: (stale: Stale) => void;
  'message:new': (message: ChatMessage) => void;
  'message:ack': (ack: Pick<ChatMessage, 'id' | 'clientId' | 'channelId' | 'seq'>) => void;
  'message:error': (refusal: { clientId: string; code: ErrorCode; retryAfterMs?: number }) => void;
}

export interface ClientEvents {
  join: (request: { channelId: string }, reply?: (reply: SocketReply) => void) => void;
  message: (message: { clientId: string; text: string; channelId?: string }) => void;
  /** Names the event on screen, or none, so that strangers' answers to it arrive too. */
  watch: (request: { eventId: string | null }, reply?: (reply: SocketReply) => void) => void;
}

export interface SocketEvents extends ServerEvents {
  connect: () => void;
  disconnect: () => void;
}

/** The app's end of the connection. */
export interface ClientSocket {
  isConnected(): boolean;
  /** A listener outlives connections. Gives the function that removes it. */
  on<Event extends keyof SocketEvents>(event: Event, listener: SocketEvents[Event]): () => void;
  /** Dropped while disconnected: whatever matters is sent again on `connect`. */
  emit<Event extends keyof ClientEvents>(
    event: Event,
    ...args: Parameters<ClientEvents[Event]>
  ): void;
}
