import { statusOf, type OutgoingMessage, type SendingStatus } from '@debei/core/chat/outbox';
import type { Transcript } from '@debei/core/chat/transcript';
import type { ErrorCode } from '@debei/core/errors';
import type { ChatMessage } from '@debei/core/schemas/chat';
import type { Person } from '@debei/core/schemas/user';
import { dayOf, MINUTE, msOf, type Day } from '@debei/core/time';

/** After such a pause, an author's next message starts a new run of bubbles. */
const RUN_PAUSE_MS = 10 * MINUTE;

interface Shown extends Pick<ChatMessage, 'author' | 'clientId' | 'text' | 'sentAt' | 'line'> {
  /** Stays the same from the outbox into the transcript. */
  key: string;
  day: Day;
  /** Only on others' messages, which can be reported. */
  id?: string;
  /** Only on the user's own. */
  status?: SendingStatus;
  refusal?: ErrorCode | null;
}

export interface Row extends Shown {
  startsDay: boolean;
  startsRun: boolean;
  endsRun: boolean;
}

const areOneRun = (first?: Shown, second?: Shown): boolean =>
  !!first?.author &&
  first.author.id === second?.author?.id &&
  first.day === second.day &&
  msOf(second.sentAt) - msOf(first.sentAt) < RUN_PAUSE_MS;

/** The transcript, and below it those of the user's messages that are not in it yet. */
export function rowsOf(
  { items, toSeq }: Pick<Transcript, 'items' | 'toSeq'> = { items: [], toSeq: 0 },
  outgoing: readonly OutgoingMessage[],
  me: Person,
): Row[] {
  const shown = items.map(({ id, author, clientId, text, sentAt, line }): Shown => {
    const message = { line, author, clientId, text, sentAt, day: dayOf(sentAt) };
    return author?.id === me.id
      ? { ...message, key: clientId, status: 'sent' }
      : { ...message, key: id, id };
  });
  const keys = new Set(shown.map(({ key }) => key));
  for (const message of outgoing) {
    const { clientId, text, writtenAt: sentAt, refusal, seq = Infinity } = message;
    if (keys.has(clientId) || seq <= toSeq) continue;
    // One that has waited since yesterday must not turn the days back.
    const day = [dayOf(sentAt), shown.at(-1)?.day ?? ''].reduce((a, b) => (a > b ? a : b));
    const status = statusOf(message);
    shown.push({ key: clientId, author: me, clientId, text, sentAt, day, status, refusal });
  }
  return shown.map((message, index) => ({
    ...message,
    startsDay: message.day !== shown[index - 1]?.day,
    startsRun: !areOneRun(shown[index - 1], message),
    endsRun: !areOneRun(message, shown[index + 1]),
  }));
}
