import {
  chatDetail,
  chatPrefs,
  chatSummary,
  messagePage,
  messageQuery,
  readMark,
} from '@debei/core/schemas/chat';
import { idParams as params, pageOf, pageQuery } from '@debei/core/schemas/fields';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { leaveChat, markRead, rejoinChat, setMuted } from './membership';
import { listMessages } from './messages';
import { getChat, listChats } from './overview';

export function chatRoutes(api: Api, ctx: Context): void {
  const response = { 200: chatDetail };

  api.get(
    '/chats',
    {
      schema: {
        summary: 'Your chats, the latest first',
        querystring: pageQuery,
        response: { 200: pageOf(chatSummary) },
      },
    },
    ({ viewer, query }) => listChats(ctx, viewer, query),
  );

  api.get(
    '/events/:id/messages',
    {
      schema: {
        summary: 'The newest messages, older ones, or those after a number; oldest first in a page',
        params,
        querystring: messageQuery,
        response: { 200: messagePage },
      },
    },
    ({ viewer, params: { id }, query }) => listMessages(ctx, viewer, id, query),
  );

  api.get(
    '/events/:id/chat',
    { schema: { summary: 'Where you stand in the chat', params, response } },
    ({ viewer, params: { id } }) => getChat(ctx, viewer, id),
  );

  api.patch(
    '/events/:id/chat',
    { schema: { summary: 'Mute or unmute the chat', params, body: chatPrefs, response } },
    async ({ viewer, params: { id }, body }) => {
      await setMuted(ctx, viewer, id, body.muted);
      return getChat(ctx, viewer, id);
    },
  );

  api.put(
    '/events/:id/chat/membership',
    { schema: { summary: 'Return to a chat that you left', params, response } },
    async ({ viewer, params: { id } }) => {
      await rejoinChat(ctx, viewer, id);
      return getChat(ctx, viewer, id);
    },
  );

  api.delete(
    '/events/:id/chat/membership',
    { schema: { summary: 'Leave the chat; your answer stays', params, response } },
    async ({ viewer, params: { id } }) => {
      await leaveChat(ctx, viewer, id);
      return getChat(ctx, viewer, id);
    },
  );

  api.put(
    '/events/:id/chat/read',
    { schema: { summary: 'Mark the messages up to a number as read', params, body: readMark } },
    async ({ viewer, params: { id }, body }, reply) => {
      await markRead(ctx, viewer, id, body.seq);
      return reply.code(204).send();
    },
  );
}
