/** Lines in a chat that nobody wrote. They are never unread, and never pushed. */
import { byId, chunksOf } from '@debei/core/collections';
import { dayOf } from '@debei/core/time';
import type { Locale } from '@debei/core/vocabulary';
import { dateWording } from '@debei/core/wording';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../platform/context';
import type { Job } from '../../platform/jobs/jobs';
import type { Write } from '../../platform/write';
import { write } from '../accounts/write';
import { changesAnnounced } from '../events/announce';
import { factsAbout, type AboutEvent } from '../events/event-notice';
import type { EventRow } from '../events/tables';
import { kindOf } from '../notices/notice';
import { sentenceOf } from '../notices/wording';
import { readersOnline } from './access';
import { presentMessage } from './messages';
import type { ChatMessageRow } from './tables';

/** For a locked event. */
export async function addChatLine(
  tx: Write,
  event: EventRow,
  line: Record<Locale, string>,
  id: string = randomUUID(),
): Promise<ChatMessageRow> {
  const message = await tx.stores.chatMessages.append({
    id,
    eventId: event.id,
    authorId: null,
    clientId: id,
    text: line.de,
    line,
    sentAt: tx.now,
    removed: false,
  });
  tx.signal(async (live, stores) =>
    live.emit(
      await readersOnline(stores, event, null),
      'message:new',
      presentMessage(message, event.chatChannelId, null),
    ),
  );
  return message;
}

function lineIn(ctx: Context, event: EventRow, notice: AboutEvent, locale: Locale): string | null {
  const now = ctx.clock.now();
  const dates = dateWording(locale, dayOf(now), { namesNearDays: false });
  const reading = { locale, dates, now, actor: null, blockedIds: [] };
  const words = kindOf(ctx, notice).word(notice, { ...factsAbout(ctx, event, notice), ...reading });
  if (!words) return null;
  const { subject, body, changes, quote } = words;
  const parts = changes
    ? [body, ...changes.map(({ from, to }) => `${from} → ${to}`)]
    : [subject ?? sentenceOf(words), quote];
  return parts.filter(Boolean).join('\n');
}

export const chatLinesJob: Job<{
  lines: { id: string; notice: AboutEvent; isPrivate: boolean }[];
}> = {
  name: 'chat-lines',
  async run(ctx, { lines }) {
    await ctx.catalogue.refresh();
    await write(ctx, null, async (tx) => {
      const { events, chatMessages } = tx.stores;
      const eventWith = byId(await events.lock(lines.map(({ notice }) => notice.eventId)));
      const written = byId(await chatMessages.byIds(lines.map(({ id }) => id)));
      for (const { id, notice, isPrivate } of lines) {
        const event = eventWith.get(notice.eventId);
        // After an approval, strangers would read what was changed among friends.
        if (!event || written.has(id) || (isPrivate && event.visibility === 'public')) continue;
        const [de, en] = [lineIn(ctx, event, notice, 'de'), lineIn(ctx, event, notice, 'en')];
        if (de && en) await addChatLine(tx, event, { de, en }, id);
      }
    });
  },
};

const LINES_A_JOB = 25;

export const linesForChanges = changesAnnounced.on(async (tx, notices) => {
  const events = byId(await tx.stores.events.byIds(notices.map(({ eventId }) => eventId)));
  for (const some of chunksOf(notices, LINES_A_JOB))
    tx.queue(chatLinesJob, {
      lines: some.map((notice) => ({
        id: randomUUID(),
        notice,
        isPrivate: events.get(notice.eventId)?.visibility !== 'public',
      })),
    });
});
