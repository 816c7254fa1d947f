import { sendMessage } from '@debei/server/features/chat/send';
import { answerEvent } from '@debei/server/features/events/answers/service';
import type { EventRow } from '@debei/server/features/events/tables';
import { decideCase } from '@debei/server/features/moderation/cases';
import { fileReport } from '@debei/server/features/moderation/report';
import type { Actor, Context } from '@debei/server/platform/context';
import { randomUUID } from 'node:crypto';

/** A made-up scam in a public event's chat, and its report for the curator's desk. */
export async function seedReport(
  ctx: Context,
  event: EventRow,
  { author, reporter }: Record<'author' | 'reporter', Actor>,
): Promise<void> {
  for (const guest of [author, reporter])
    await answerEvent(ctx, guest, event.id, { answer: 'going' });
  const message = await sendMessage(ctx, author, {
    channelId: event.chatChannelId,
    clientId: randomUUID(),
    text: 'Verkaufe Karten zum halben Preis, nur gegen Vorkasse per Gutscheincode!',
  });

  await fileReport(ctx, reporter, {
    target: { kind: 'message', id: message.id },
    reason: 'spam',
    note: 'Das Gleiche steht auch in anderen Chats.',
  });
}

/** A made-up case that is closed, so that someone is among the suspended accounts. */
export async function seedSuspension(
  ctx: Context,
  { member, reporter, curator }: Record<'member' | 'reporter' | 'curator', Actor>,
): Promise<void> {
  await fileReport(ctx, reporter, { target: { kind: 'person', id: member.id }, reason: 'spam' });
  await decideCase(ctx, curator, member.id, { remove: false, suspend: true });
}
