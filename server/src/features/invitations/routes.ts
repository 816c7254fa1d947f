import { eventDetail } from '@debei/core/schemas/event';
import { invitation } from '@debei/core/schemas/event-input';
import { id as userId, idParams as params } from '@debei/core/schemas/fields';
import {
  acceptedInvite,
  afterRemoval,
  inviteLink,
  invitePreview,
  inviteToken,
  linkAnswer,
} from '@debei/core/schemas/invite';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { getEvent } from '../events/detail';
import { inviteFriends, removeGuest } from './guests';
import { acceptLink, resetLinks, shareLink } from './links';
import { previewLink } from './preview';
import * as z from 'zod';

const tokenParams = z.object({ token: inviteToken });

export function inviteRoutes(api: Api, ctx: Context): void {
  api.post(
    '/events/:id/guests',
    {
      schema: {
        summary: 'Invite friends or members of your groups',
        params,
        body: invitation,
        response: { 200: eventDetail },
      },
    },
    async ({ viewer, params: { id }, body }) => {
      await inviteFriends(ctx, viewer, id, body);
      return getEvent(ctx, viewer, id, body.occurrenceDate);
    },
  );

  api.delete(
    '/events/:id/guests/:userId',
    {
      schema: {
        summary: 'Remove a guest',
        params: params.extend({ userId }),
        response: { 200: afterRemoval },
      },
    },
    async ({ viewer, params: guest }) => {
      const linkEnded = await removeGuest(ctx, viewer, guest.id, guest.userId);
      return { ...(await getEvent(ctx, viewer, guest.id)), linkEnded };
    },
  );

  api.post(
    '/events/:id/invite-link',
    { schema: { summary: 'Your link to share', params, response: { 200: inviteLink } } },
    ({ viewer, params: { id } }) => shareLink(ctx, viewer, id),
  );

  api.delete(
    '/events/:id/invite-link',
    { schema: { summary: "End everyone's links to the event", params } },
    async ({ viewer, params: { id } }, reply) => {
      await resetLinks(ctx, viewer, id);
      return reply.code(204).send();
    },
  );

  api.get(
    '/invites/:token',
    {
      config: { access: 'anyone', metered: true },
      schema: {
        summary: 'Preview a link; 410 once it is gone',
        params: tokenParams,
        response: { 200: invitePreview },
      },
    },
    ({ params: { token } }) => previewLink(ctx, token),
  );

  api.post(
    '/invites/:token/accept',
    {
      schema: {
        summary: 'Join through a link; without an answer as going, unless you have answered',
        params: tokenParams,
        body: linkAnswer.nullish(),
        response: { 200: acceptedInvite },
      },
    },
    ({ viewer, params: { token }, body }) => acceptLink(ctx, viewer.id, token, body ?? {}),
  );
}
