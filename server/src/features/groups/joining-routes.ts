import { LIMITS } from '@debei/core/limits';
import { idParams as params, offsetQuery, pageOf } from '@debei/core/schemas/fields';
import { group, groupLink, groupPreview } from '@debei/core/schemas/group';
import { inviteToken } from '@debei/core/schemas/invite';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { slicePage } from '../../platform/http/paging';
import {
  acceptGroupInvitation,
  declineGroupInvitation,
  joinByLink,
  listGroupInvitations,
  previewGroupLink,
  resetGroupLink,
  shareGroupLink,
} from './joining';
import * as z from 'zod';

const tokenParams = z.object({ token: inviteToken });
const response = { 200: group };

export function joiningRoutes(api: Api, ctx: Context): void {
  api.post(
    '/groups/:id/link',
    {
      schema: {
        summary: 'The link by which anyone can join the group',
        params,
        response: { 200: groupLink },
      },
    },
    ({ viewer, params: { id } }) => shareGroupLink(ctx, viewer.id, id),
  );

  api.get(
    '/group-links/:token',
    {
      config: { access: 'anyone', metered: true },
      schema: {
        summary: "Preview a group's link",
        params: tokenParams,
        response: { 200: groupPreview },
      },
    },
    ({ params: { token } }) => previewGroupLink(ctx, token),
  );

  api.post(
    '/group-links/:token/accept',
    { schema: { summary: 'Join a group by its link', params: tokenParams, response } },
    ({ viewer, params: { token } }) => joinByLink(ctx, viewer.id, token),
  );

  api.get(
    '/groups/invitations',
    {
      schema: {
        summary: 'The groups that you are invited to',
        querystring: offsetQuery,
        response: { 200: pageOf(groupPreview) },
      },
    },
    async ({ viewer, query }) =>
      slicePage(await listGroupInvitations(ctx, viewer.id), query, LIMITS.page),
  );

  api.post(
    '/groups/:id/invitation/accept',
    { schema: { summary: 'Join a group that you are invited to', params, response } },
    ({ viewer, params: { id } }) => acceptGroupInvitation(ctx, viewer.id, id),
  );

  for (const [url, summary, end] of [
    ['/groups/:id/link', "End your group's link", resetGroupLink],
    [
      '/groups/:id/invitation',
      'Decline an invitation to a group, silently',
      declineGroupInvitation,
    ],
  ] as const) {
    api.delete(url, { schema: { summary, params } }, async ({ viewer, params: { id } }, reply) => {
      await end(ctx, viewer.id, id);
      return reply.code(204).send();
    });
  }
}
