import { RATES } from '@debei/core/limits';
import { joinRequest, newMessage } from '@debei/core/schemas/chat';
import * as z from 'zod';
import type { Context } from '../context';
import type { Connection } from '../live/connections';
import { pushChatMessage } from '../notices/chat-push';
import { localLimiter, spend } from '../rate-limit';
import { Refusal } from '../refusal';
import { eventIdOfChannel, requireChat } from './access';
import { deliverMessage, saveMessage } from './send';

const namedMessage = z.object({ clientId: z.string() }).catch({ clientId: '' });

/**
 * Messages reach the sockets of all members, joined or not, which keeps their unread counts
 * current. So `join` only checks access, and names the chat for messages that name none.
 */
export function chatSocket(ctx: Context): (connection: Connection) => void {
  const { stores } = ctx;
  const limiter = localLimiter(RATES.messages);

  return (connection) => {
    const { socket } = connection;
    let lastJoined: string | undefined;

    connection.on('join', {
      schema: joinRequest,
      async handle(viewer, { channelId }) {
        // Even if refused, or what was meant for this chat would go to the one before.
        lastJoined = channelId;
        await requireChat(ctx, viewer, await eventIdOfChannel(stores, channelId));
      },
    });

    connection.on('message', {
      schema: newMessage,
      async handle(viewer, { clientId, text, channelId = lastJoined }) {
        await spend(limiter, viewer.id, 'too_many_messages');
        if (!channelId) throw new Refusal('not_found');
        const findEarlier = () => stores.chatMessages.byClientId(viewer.id, clientId);
        // A repeat is acknowledged even if the chat has closed since, for the message is in it.
        const earlier = await findEarlier();
        const fresh = earlier
          ? undefined
          : await saveMessage(ctx, viewer, { channelId, clientId, text });
        const saved = earlier ?? fresh ?? (await findEarlier());
        if (!saved) throw new Refusal('conflict');
        socket.emit('message:ack', { id: saved.id, clientId, channelId, seq: saved.seq });
        if (fresh) await deliverMessage(ctx, fresh, channelId);
        // Also for a repeat: the process that committed it may have died before it got this far.
        await pushChatMessage(ctx, saved.eventId);
      },
      refused({ code, details: { retryAfterMs } }, payload) {
        socket.emit('message:error', { ...namedMessage.parse(payload), code, retryAfterMs });
      },
    });
  };
}
