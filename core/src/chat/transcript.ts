/** What a device holds of a chat: one stretch of numbers with nothing missing in it. */
import type { ChatMessage, MessagePage } from '../schemas/chat';

export interface Transcript extends Omit<MessagePage, 'nextCursor'> {
  /** Messages that overtook an earlier one. They show once nothing can come before them. */
  early: ChatMessage[];
}

export const transcriptOf = ({ nextCursor, ...page }: MessagePage): Transcript => ({
  ...page,
  early: [],
});

export const hasOlder = ({ fromSeq }: Transcript): boolean => fromSeq > 1;

export const isBehind = ({ toSeq, lastSeq }: Transcript): boolean => toSeq < lastSeq;

function admitEarly(transcript: Transcript): Transcript {
  const next = { ...transcript, items: [...transcript.items], early: [] as ChatMessage[] };
  for (const message of [...transcript.early].sort((a, b) => a.seq - b.seq)) {
    if (message.seq === next.toSeq + 1) {
      next.items.push(message);
      next.toSeq = message.seq;
    } else if (message.seq > next.toSeq) {
      next.early.push(message);
    }
  }
  return next;
}

/** Notes that the chat has got as far as `seq`. */
export const withLastSeq = (held: Transcript, seq: number): Transcript =>
  seq > held.lastSeq ? { ...held, lastSeq: seq } : held;

/** Takes in a message from the socket, which may repeat, skip or reorder them. */
export function withMessage(held: Transcript, message: ChatMessage): Transcript {
  if (message.seq <= held.toSeq) return held;
  return admitEarly({ ...withLastSeq(held, message.seq), early: [...held.early, message] });
}

/** Whether the two make one stretch. */
export const fitsOnto = (held: Transcript, page: Transcript): boolean =>
  held.edition === page.edition && page.fromSeq <= held.toSeq + 1 && held.fromSeq <= page.toSeq + 1;

/** Takes in a page from the server. If it does not fit, the transcript starts anew from it. */
export function withPage(held: Transcript, page: Transcript): Transcript {
  const lastSeq = Math.max(held.lastSeq, page.lastSeq);
  if (!fitsOnto(held, page)) return { ...page, lastSeq };
  const earlier = held.items.filter(({ seq }) => seq < page.fromSeq);
  const later = held.items.filter(({ seq }) => seq > page.toSeq);
  return admitEarly({
    ...held,
    items: [...earlier, ...page.items, ...later],
    fromSeq: Math.min(held.fromSeq, page.fromSeq),
    toSeq: Math.max(held.toSeq, page.toSeq),
    lastSeq,
  });
}

export function newestOnly(held: Transcript, count: number): Transcript {
  const lastDropped = held.items.at(-count - 1);
  if (!lastDropped) return held;
  return { ...held, items: held.items.slice(-count), fromSeq: lastDropped.seq + 1 };
}
