import { isAttending, type Answered } from '../answers';

export const CHAT_ACCESS = ['write', 'read', 'closed', 'none'] as const;
export type ChatAccess = (typeof CHAT_ACCESS)[number];

interface ChatEvent {
  hostId: string | null;
  status: 'active' | 'cancelled';
}

/** Someone who sees the event. */
interface Standing {
  userId: string;
  /** Theirs, for the series and for single dates. */
  answers: readonly Pick<Answered, 'answer'>[];
  /** They have been going or maybe, and have not left the chat since. */
  joined: boolean;
}

export const takesPart = (event: ChatEvent, { userId, answers }: Standing): boolean =>
  userId === event.hostId || answers.some(({ answer }) => isAttending(answer));

/** `closed` is a cancelled event's chat, which can still be read. */
export function chatAccess(event: ChatEvent, standing: Standing): ChatAccess {
  const mayWrite = takesPart(event, standing);
  if (!mayWrite && !standing.joined) return 'none';
  if (event.status === 'cancelled') return 'closed';
  return mayWrite ? 'write' : 'read';
}
