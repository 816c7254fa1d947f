import { RATES } from '@debei/core/limits';
import { joinRequest, newMessage } from '@debei/core/schemas/chat';
import type { Context } from '../../platform/context';
import { localLimiter, spend } from '../../platform/rate-limit';
import { Refusal } from '../../platform/refusal';
import type { Connection } from '../../platform/sockets/connections';
import { requireChat } from './access';
import { sendMessage } from './send';
import * as z from 'zod';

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
        const [event] = await stores.events.byKey('chatChannelId', [channelId]);
        if (!event) throw new Refusal('not_found');
        await requireChat(stores, viewer, event.id);
      },
    });

    connection.on('message', {
      schema: newMessage,
      async handle(viewer, { clientId, text, channelId = lastJoined }) {
        await spend(limiter, viewer.id, 'too_many_messages');
        if (!channelId) throw new Refusal('not_found');
        await sendMessage(ctx, viewer, { channelId, clientId, text }, ({ id, seq }) =>
          socket.emit('message:ack', { id, clientId, channelId, seq }),
        );
      },
      refused({ code, details: { retryAfterMs } }, payload) {
        socket.emit('message:error', { ...namedMessage.parse(payload), code, retryAfterMs });
      },
    });
  };
}
