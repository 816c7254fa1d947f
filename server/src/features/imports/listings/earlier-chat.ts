/** A date that left its series has a new chat. Its first line says where the messages so far are. */
import { byId } from '@debei/core/collections';
import type { Job } from '../../../platform/jobs/jobs';
import { write } from '../../accounts/write';
import { addChatLine } from '../../chat/lines';

const lineAbout = (series: string) => ({
  en: `This was part of the series “${series}”. If you were in its chat, you’ll find the earlier messages under Chats.`,
  de: `Das gehörte zur Reihe „${series}“. Warst du in ihrem Chat, findest du die bisherigen Nachrichten unter Chats.`,
});

export const earlierChatJob: Job<{ id: string; eventId: string; series: string }[]> = {
  name: 'point-to-earlier-chat',
  run: (ctx, lines) =>
    write(ctx, null, async (tx) => {
      const events = byId(await tx.stores.events.lock(lines.map(({ eventId }) => eventId)));
      const written = byId(await tx.stores.chatMessages.byIds(lines.map(({ id }) => id)));
      for (const { id, eventId, series } of lines) {
        const event = events.get(eventId);
        if (event && !written.has(id)) await addChatLine(tx, event, lineAbout(series), id);
      }
    }),
};
