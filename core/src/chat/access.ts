export const CHAT_ACCESS = ['write', 'read', 'closed', 'none'] as const;
export type ChatAccess = (typeof CHAT_ACCESS)[number];

interface ChatEvent {
  hostId: string | null;
  status: 'active' | 'cancelled';
}

/** Someone who sees the event. */
interface Standing {
  userId: string;
  /** They are going or maybe, for the series or for any date. */
  attends: boolean;
  /** They have been going or maybe, and have not left the chat since. */
  joined: boolean;
}

export const takesPart = (
  event: ChatEvent,
  { userId, attends }: Omit<Standing, 'joined'>,
): boolean => userId === event.hostId || attends;

/** `closed` is a cancelled event's chat, which can still be read. */
export function chatAccess(event: ChatEvent, standing: Standing): ChatAccess {
  const mayWrite = takesPart(event, standing);
  if (!mayWrite && !standing.joined) return 'none';
  if (event.status === 'cancelled') return 'closed';
  return mayWrite ? 'write' : 'read';
}
