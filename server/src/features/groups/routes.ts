import { id as userId, idParams as params, offsetQuery, pageOf } from '@debei/core/schemas/fields';
import { group, groupLook, newGroup, newMembers } from '@debei/core/schemas/group';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { getGroup, listGroups } from './list';
import { addMembers, createGroup, deleteGroup, editGroup, removeMember } from './service';

const response = { 200: group };

export function groupRoutes(api: Api, ctx: Context): void {
  api.get(
    '/groups',
    {
      schema: {
        summary: 'The groups that you are in, each with its first five members',
        querystring: offsetQuery,
        response: { 200: pageOf(group) },
      },
    },
    ({ viewer, query }) => listGroups(ctx, viewer.id, query),
  );

  api.post(
    '/groups',
    { schema: { summary: 'Create a group of friends', body: newGroup, response: { 201: group } } },
    async ({ viewer, body }, reply) =>
      reply.code(201).send(await createGroup(ctx, viewer.id, body)),
  );

  api.get(
    '/groups/:id',
    { schema: { summary: 'A group that you are in', params, response } },
    ({ viewer, params: { id } }) => getGroup(ctx, viewer.id, id),
  );

  api.patch(
    '/groups/:id',
    {
      schema: {
        summary: 'Rename or recolour your group',
        params,
        body: groupLook.partial(),
        response,
      },
    },
    ({ viewer, params: { id }, body }) => editGroup(ctx, viewer.id, id, body),
  );

  api.delete(
    '/groups/:id',
    { schema: { summary: 'Delete your group; its events stay', params } },
    async ({ viewer, params: { id } }, reply) => {
      await deleteGroup(ctx, viewer.id, id);
      return reply.code(204).send();
    },
  );

  api.post(
    '/groups/:id/members',
    { schema: { summary: 'Add friends to your group', params, body: newMembers, response } },
    ({ viewer, params: { id }, body }) => addMembers(ctx, viewer.id, id, body.memberIds),
  );

  api.delete(
    '/groups/:id/members/:userId',
    {
      schema: {
        summary: 'Leave a group, or remove a member of yours',
        params: params.extend({ userId }),
      },
    },
    async ({ viewer, params: member }, reply) => {
      await removeMember(ctx, viewer.id, member.id, member.userId);
      return reply.code(204).send();
    },
  );
}
