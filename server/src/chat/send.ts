import type { NewMessage } from '@debei/core/schemas/chat';
import { randomUUID } from 'node:crypto';
import { loadPeople } from '../accounts/people';
import type { Context } from '../context';
import { requireEvent, type Actor } from '../events/access';
import { Refusal } from '../refusal';
import { accessTo, chatRecipients, eventIdOfChannel } from './access';
import { presentMessage } from './messages';
import type { ChatMessageRow } from './tables';

/** Commits a message. Gives nothing if the author has sent one with this `clientId` before. */
export async function saveMessage(
  ctx: Context,
  author: Actor,
  { channelId, clientId, text }: NewMessage,
): Promise<ChatMessageRow | undefined> {
  const { stores, clock } = ctx;
  const event = await requireEvent(ctx, author, await eventIdOfChannel(stores, channelId));
  const { access, joined } = await accessTo(stores, event, author.id);
  if (access !== 'write')
    throw new Refusal(event.status === 'cancelled' ? 'chat_closed' : 'chat_read_only');
  // Whoever writes after leaving wants to hear the replies.
  if (!joined) await stores.chatMembers.join(event.id, author.id);
  return stores.chatMessages.append({
    id: randomUUID(),
    eventId: event.id,
    authorId: author.id,
    clientId,
    text,
    sentAt: clock.now(),
    removed: false,
  });
}

/** Never fails: the message is committed, and apps fetch what did not reach them. */
export async function deliverMessage(
  ctx: Context,
  message: ChatMessageRow,
  channelId: string,
): Promise<void> {
  const { stores, live, log } = ctx;
  try {
    const [recipients, people] = await Promise.all([
      chatRecipients(stores, message.eventId, message.authorId),
      loadPeople(ctx, [message.authorId]),
    ]);
    const sessionIds = await stores.sessions.idsOfUsers(recipients.map(({ userId }) => userId));
    live.toSessions(sessionIds, 'message:new', presentMessage(message, channelId, people));
  } catch (err) {
    log.warn({ err }, 'Could not deliver a message');
  }
}
