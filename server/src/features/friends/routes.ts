import { friendLink } from '@debei/core/friend-link';
import { RATES } from '@debei/core/limits';
import { idParams as params, offsetQuery, pageOf } from '@debei/core/schemas/fields';
import {
  byUsername,
  friend,
  friendCode,
  friendRequest,
  friendship,
} from '@debei/core/schemas/friend';
import { person } from '@debei/core/schemas/user';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { slicePage } from '../../platform/http/paging';
import { spend } from '../../platform/rate-limit';
import { Refusal } from '../../platform/refusal';
import { hashToken } from '../../platform/tokens';
import { isHiddenFrom } from '../accounts/hidden';
import { block, listBlocked, unblock } from './blocks';
import { listFriends } from './list';
import {
  acceptRequest,
  declineRequest,
  findPerson,
  listRequests,
  requestFriendship,
  restoreRequest,
  withdrawRequest,
} from './requests';
import { unfriend } from './unfriend';

export function friendRoutes(api: Api, ctx: Context): void {
  const limiter = ctx.limiters('friendRequests', RATES.friendRequests);

  api.get(
    '/friends',
    {
      schema: {
        summary: 'Your friends, the free ones first',
        querystring: offsetQuery,
        response: { 200: pageOf(friend) },
      },
    },
    async ({ viewer, query }) => slicePage(await listFriends(ctx, viewer.id), query),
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
    async ({ viewer, params: { username } }) => {
      const found = await findPerson(ctx, username);
      if (isHiddenFrom(viewer, found.id)) throw new Refusal('unknown_username');
      return found;
    },
  );

  api.get(
    '/friends/requests',
    {
      schema: {
        summary: 'Open requests, to you and from you',
        querystring: offsetQuery,
        response: { 200: pageOf(friendRequest) },
      },
    },
    async ({ viewer, query }) => slicePage(await listRequests(ctx, viewer.id), query),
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
    async ({ viewer, body }, reply) => {
      await spend(limiter, hashToken(viewer.id), 'too_many_requests');
      return reply.code(201).send(await requestFriendship(ctx, viewer.id, body.username));
    },
  );

  api.post(
    '/friends/requests/:id/accept',
    { schema: { summary: 'Accept a request', params, response: { 200: friendship } } },
    ({ viewer, params: { id } }) => acceptRequest(ctx, viewer.id, id),
  );

  api.get(
    '/blocks',
    {
      schema: {
        summary: 'The people you blocked',
        querystring: offsetQuery,
        response: { 200: pageOf(person) },
      },
    },
    async ({ viewer, query }) => slicePage(await listBlocked(ctx, viewer.id), query),
  );

  for (const [method, url, summary, act] of [
    ['POST', '/friends/requests/:id/decline', 'Decline a request, silently', declineRequest],
    ['DELETE', '/friends/requests/:id/decline', 'Take a decline back', restoreRequest],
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
