import { friendLink } from '@debei/core/friend-link';
import { idParams as params, pageOf } from '@debei/core/schemas/fields';
import {
  byUsername,
  friend,
  friendCode,
  friendRequest,
  friendship,
} from '@debei/core/schemas/friend';
import { person } from '@debei/core/schemas/user';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { block, listBlocked, unblock } from './blocks';
import { listFriends } from './list';
import {
  acceptRequest,
  declineRequest,
  findPerson,
  listRequests,
  requestFriendship,
  withdrawRequest,
} from './requests';
import { unfriend } from './service';

export function friendRoutes(api: Api, ctx: Context): void {
  api.get(
    '/friends',
    {
      schema: {
        summary: 'All your friends, the free ones first',
        response: { 200: pageOf(friend) },
      },
    },
    async ({ viewer }) => ({ items: await listFriends(ctx, viewer), nextCursor: null }),
  );

  api.get(
    '/friends/code',
    { schema: { summary: 'The link in your QR code', response: { 200: friendCode } } },
    async ({ viewer }) => {
      const [me] = await ctx.stores.users.people([viewer.id]);
      const origin = ctx.settings.PUBLIC_URL;
      return { url: friendLink(origin, me?.username ?? ''), origin };
    },
  );

  api.get(
    '/people/:username',
    {
      schema: { summary: 'Whose username this is', params: byUsername, response: { 200: person } },
    },
    ({ params: { username } }) => findPerson(ctx, username),
  );

  api.get(
    '/friends/requests',
    {
      schema: {
        summary: 'Open requests, to you and from you',
        response: { 200: pageOf(friendRequest) },
      },
    },
    async ({ viewer }) => ({ items: await listRequests(ctx, viewer.id), nextCursor: null }),
  );

  api.post(
    '/friends/requests',
    {
      schema: {
        summary: 'Ask to be friends; if they asked too, you are',
        body: byUsername,
        response: { 201: friendship },
      },
    },
    async ({ viewer, body }, reply) =>
      reply.code(201).send(await requestFriendship(ctx, viewer.id, body.username)),
  );

  api.post(
    '/friends/requests/:id/accept',
    { schema: { summary: 'Accept a request', params, response: { 200: friendship } } },
    ({ viewer, params: { id } }) => acceptRequest(ctx, viewer.id, id),
  );

  api.get(
    '/blocks',
    { schema: { summary: 'The people you blocked', response: { 200: pageOf(person) } } },
    async ({ viewer }) => ({ items: await listBlocked(ctx, viewer.id), nextCursor: null }),
  );

  for (const [method, url, summary, act] of [
    ['POST', '/friends/requests/:id/decline', 'Decline a request, silently', declineRequest],
    ['DELETE', '/friends/requests/:id', 'Withdraw your request', withdrawRequest],
    ['DELETE', '/friends/:id', 'End your friendship with this person', unfriend],
    ['PUT', '/blocks/:id', 'Block this person', block],
    ['DELETE', '/blocks/:id', 'Unblock this person', unblock],
  ] as const) {
    api.route({
      method,
      url,
      schema: { summary, params },
      async handler({ viewer, params: { id } }, reply) {
        await act(ctx, viewer.id, id);
        return reply.code(204).send();
      },
    });
  }
}
