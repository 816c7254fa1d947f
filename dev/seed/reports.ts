import type { Context } from '@debei/server/context';
import { answerEvent } from '@debei/server/answers/service';
import { saveMessage } from '@debei/server/chat/send';
import type { Actor } from '@debei/server/events/access';
import type { EventRow } from '@debei/server/events/tables';
import { fileReport } from '@debei/server/safety/report';
import { randomUUID } from 'node:crypto';

/** A made-up scam in a public event's chat, and its report for the curator's desk. */
export async function seedReport(
  ctx: Context,
  event: EventRow,
  { author, reporter }: Record<'author' | 'reporter', Actor>,
): Promise<void> {
  for (const guest of [author, reporter])
    await answerEvent(ctx, guest, event.id, { answer: 'going' });
  const message = await saveMessage(ctx, author, {
    channelId: event.chatChannelId,
    clientId: randomUUID(),
    text: 'Verkaufe Karten zum halben Preis, nur gegen Vorkasse per Gutscheincode!',
  });
  if (!message) return;
  await fileReport(ctx, reporter, {
    target: { kind: 'message', id: message.id },
    reason: 'spam',
    note: 'Das Gleiche steht auch in anderen Chats.',
  });
}
