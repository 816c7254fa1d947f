import { chatAccess } from '@debei/core/chat/access';
import type { NewMessage } from '@debei/core/schemas/chat';
import { randomUUID } from 'node:crypto';
import type { Actor, Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { presentPerson } from '../accounts/people';
import { write } from '../accounts/write';
import { admit } from '../events/access';
import { readersOnline } from './access';
import { presentMessage } from './messages';
import { chatPushJob } from './push';
import type { ChatMessageRow } from './tables';

type Saved = Pick<ChatMessageRow, 'id' | 'seq'>;

/**
 * Saves a message, unless the author has sent one with this `clientId` before. `onSaved` hears of
 * it ahead of the chat.
 */
export const sendMessage = (
  ctx: Context,
  actor: Actor,
  { channelId, clientId, text }: NewMessage,
  onSaved?: (message: Saved) => void,
): Promise<Saved> =>
  write(ctx, { id: actor.id, at: channelId }, async (tx, author) => {
    const { stores, now } = tx;
    const [event] = await stores.events.lockByChannel(channelId);
    if (!event) throw new Refusal('not_found');
    const [eventId, userId] = [event.id, actor.id];
    const { earlier, ties, attends, joined } = await stores.chatMembers.sender(
      { eventId, userId },
      clientId,
    );
    // A repeat is acknowledged even if the chat has closed since, for the message is in it.
    if (earlier) {
      tx.signal(() => onSaved?.(earlier));
      return earlier;
    }

    if (chatAccess(admit(event, actor, ties), { userId, attends, joined }) !== 'write')
      throw new Refusal(event.status === 'cancelled' ? 'chat_closed' : 'chat_read_only');
    // Whoever writes after leaving wants to hear the replies.
    if (!joined) await stores.chatMembers.join([{ eventId, userId }], now, { byChoice: true });

    const message = await stores.chatMessages.append({
      id: randomUUID(),
      eventId,
      authorId: userId,
      clientId,
      text,
      sentAt: now,
      removed: false,
    });
    // Messages in quick succession share one job.
    tx.queue(chatPushJob, { eventId }, { key: `chat-push:${eventId}` });
    tx.signal(async (live, reading) => {
      onSaved?.(message);
      const shown = presentMessage(message, channelId, presentPerson(ctx, author));
      live.emit(await readersOnline(reading, event, userId), 'message:new', shown);
    });
    return message;
  });
