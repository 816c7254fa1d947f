import { MINUTE, plus, type Instant } from '@debei/core/time';
import type { Stores } from '../../platform/context';
import type { Push } from '../../platform/push/push-sender';
import type { EventRow } from '../events/tables';
import type { Listener } from './push-stores';

/** An older message is not pushed any more, which also ends the retries. */
const FRESH_MS = 15 * MINUTE;
const MOST_READ = 300;
const MOST_COUNTED = 99;
const NEW_MESSAGES = { de: 'neue Nachrichten', en: 'new messages' };

/** Someone who may be told of the messages above `after`. */
export interface Turn {
  recipient: Listener;
  after: number;
}

/** One push for each who has news: the latest message, and how many there are if several. */
export async function digestChat(
  stores: Stores,
  event: EventRow,
  turns: readonly Turn[],
  { upTo, now }: { upTo: number; now: Instant },
): Promise<(Turn & { push: Push })[]> {
  const lowest = turns.reduce((least, { after }) => Math.min(least, after), upTo);
  if (lowest === upTo) return [];
  const stretch = { after: lowest, upTo, order: 'desc', limit: MOST_READ } as const;
  const rows = await stores.chatMessages.within(event.id, stretch, []);
  const messages = rows.flatMap(({ seq, text, sentAt, author }) => {
    return author && sentAt > plus(now, -FRESH_MS) ? { seq, text, author } : [];
  });
  const target = { path: `/events/${event.id}/chat`, channelId: event.chatChannelId };

  return turns.flatMap(({ recipient, after }) => {
    const { id, locale, blockedIds } = recipient;
    const news = messages.filter(
      ({ seq, author }) => seq > after && author.id !== id && !blockedIds.includes(author.id),
    );
    if (!news[0]) return [];
    const latest = `${news[0].author.displayName}: ${news[0].text}`;
    const count = news.length > MOST_COUNTED ? `${MOST_COUNTED}+` : String(news.length);
    const body = news.length > 1 ? `${count} ${NEW_MESSAGES[locale]}\n${latest}` : latest;
    return { recipient, after, push: { title: event.title, body, ...target } };
  });
}
