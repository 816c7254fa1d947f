/** Keeps an open chat complete. The socket makes it quick; the database makes it right. */
import { LIMITS } from '../limits';
import type { ClientSocket } from '../live';
import type { MessagePage, MessageQuery } from '../schemas/chat';
import {
  fitsOnto,
  isBehind,
  transcriptOf,
  withLastSeq,
  withMessage,
  withPage,
  type Transcript,
} from './transcript';

/** A message that was overtaken on its way gets this long to arrive by itself. */
const GAP_MS = 150;
const RETRY_MS = 2000;
/** A broadcast can be lost while the socket stays up, and no gap betrays the last one. */
export const QUIET_MS = 10_000;

export interface FollowedChat {
  fetchPage: (query: Partial<MessageQuery>) => Promise<MessagePage>;
  /** Nothing until the newest page has been loaded. */
  read: () => Transcript | undefined;
  write: (transcript: Transcript) => void;
}

function update({ read, write }: FollowedChat, change: (held: Transcript) => Transcript): void {
  const held = read();
  const changed = held && change(held);
  if (changed && changed !== held) write(changed);
}

async function load(chat: FollowedChat, query: Partial<MessageQuery>): Promise<void> {
  const page = transcriptOf(await chat.fetchPage(query));
  if (page.edition !== chat.read()?.edition) {
    const newest = transcriptOf(await chat.fetchPage({}));
    update(chat, (held) => withPage(held, newest));
  } else if (page.fromSeq <= page.toSeq) {
    update(chat, (held) => (fitsOnto(held, page) ? withPage(held, page) : held));
  }
}

export async function loadOlder(chat: FollowedChat): Promise<void> {
  const held = chat.read();
  if (held) await load(chat, { cursor: held.fromSeq - 1 });
}

async function loadLater(chat: FollowedChat): Promise<void> {
  const held = chat.read();
  if (held) await load(chat, { after: held.toSeq, limit: LIMITS.page });
}

/** Follows until the result is called. */
export function followChat(
  socket: ClientSocket,
  channelId: string,
  chat: FollowedChat,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let state: 'quiet' | 'due' | 'fetching' | 'stopped' = 'quiet';
  let hasReconnected = false;

  const mayMissSome = (): boolean => {
    const held = chat.read();
    return hasReconnected || (held !== undefined && isBehind(held));
  };

  function checkIn(ms: number): void {
    if (state === 'stopped') return;
    state = ms === QUIET_MS ? 'quiet' : 'due';
    clearTimeout(timer);
    timer = setTimeout(check, ms);
  }

  function check(): void {
    state = 'fetching';
    hasReconnected = false;
    loadLater(chat).then(
      () => checkIn(mayMissSome() ? GAP_MS : QUIET_MS),
      () => checkIn(socket.isConnected() ? RETRY_MS : QUIET_MS),
    );
  }

  function hear(from: string, change: (held: Transcript) => Transcript): void {
    if (from !== channelId) return;
    update(chat, change);
    if (state === 'quiet' && mayMissSome()) checkIn(GAP_MS);
  }

  function resume(): void {
    socket.emit('join', { channelId });
    hasReconnected = true;
    if (state !== 'fetching') checkIn(0);
  }

  const stops = [
    socket.on('connect', resume),
    socket.on('message:new', (message) =>
      hear(message.channelId, (held) => withMessage(held, message)),
    ),
    socket.on('message:ack', (ack) => hear(ack.channelId, (held) => withLastSeq(held, ack.seq))),
  ];
  resume();
  return () => {
    state = 'stopped';
    clearTimeout(timer);
    for (const stop of stops) stop();
  };
}
