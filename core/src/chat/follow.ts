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
export const RECHECK_MS = 10_000;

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
  const edition = chat.read()?.edition;
  if (edition && page.edition !== edition) {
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
  /** Set from when a check is planned until it is done, so that there is one at a time. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** Something may be missing although the numbers show no gap. */
  let inDoubt = false;
  let stopped = false;

  function mayMissSome(): boolean {
    const held = chat.read();
    return inDoubt || (held !== undefined && isBehind(held));
  }

  function checkIn(ms: number): void {
    if (!timer && !stopped && mayMissSome()) timer = setTimeout(() => void check(), ms);
  }

  async function check(): Promise<void> {
    let pause = GAP_MS;
    if (mayMissSome()) {
      inDoubt = false;
      await loadLater(chat).catch(() => {
        inDoubt = true;
        pause = RETRY_MS;
      });
    }
    timer = undefined;
    checkIn(pause);
  }

  function doubt(): void {
    inDoubt = true;
    checkIn(0);
  }

  function hear(from: string, change: (held: Transcript) => Transcript): void {
    if (from !== channelId) return;
    update(chat, change);
    checkIn(GAP_MS);
  }

  function join(): void {
    socket.emit('join', { channelId });
    doubt();
  }

  const rechecking = setInterval(doubt, RECHECK_MS);
  const stops = [
    socket.on('connect', join),
    socket.on('message:new', (message) =>
      hear(message.channelId, (held) => withMessage(held, message)),
    ),
    socket.on('message:ack', (ack) => hear(ack.channelId, (held) => withLastSeq(held, ack.seq))),
  ];
  join();
  return () => {
    stopped = true;
    clearTimeout(timer);
    clearInterval(rechecking);
    for (const stop of stops) stop();
  };
}
