import type {
  AcceptedInvite,
  InviteLink,
  InvitePreview,
  LinkAnswer,
} from '@debei/core/schemas/invite';
import { api } from './base';
import { tagsOfEvent } from './events';

const pathOf = (token: string): string => `/invites/${encodeURIComponent(token)}`;

const invitesApi = api.injectEndpoints({
  endpoints: (build) => ({
    invitePreview: build.query<InvitePreview, string>({
      query: pathOf,
    }),
    acceptInvite: build.mutation<AcceptedInvite, LinkAnswer & { token: string }>({
      query: ({ token, ...body }) => ({ url: `${pathOf(token)}/accept`, method: 'POST', body }),
      invalidatesTags: (accepted) => (accepted ? tagsOfEvent(accepted.eventId) : []),
    }),
    inviteLink: build.mutation<InviteLink, string>({
      query: (eventId) => ({ url: `/events/${eventId}/invite-link`, method: 'POST' }),
    }),
    resetLinks: build.mutation<void, string>({
      query: (eventId) => ({ url: `/events/${eventId}/invite-link`, method: 'DELETE' }),
    }),
  }),
});

export const {
  useInvitePreviewQuery,
  useAcceptInviteMutation,
  useInviteLinkMutation,
  useResetLinksMutation,
} = invitesApi;
