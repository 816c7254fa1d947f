import type {
  Group,
  GroupPlan,
  GroupLook,
  NewGroup,
  GroupPreview,
  GroupFromGuests,
  GroupLink,
} from '@debei/core/schemas/group';
import { keepOffline } from '@/store/offlineCache';
import { api, type Tag, turnoutTags } from './base';
import { measureCards } from './distances';
import { SEEN_THROUGH_TIES } from './friends';
import { allPages, fetchAllPages } from './paging';

const GROUPS: Tag[] = ['Groups', ...SEEN_THROUGH_TIES];

const queries = api.injectEndpoints({
  endpoints: (build) => ({
    getGroups: build.query<Group[], void>({
      queryFn: allPages<Group>('/groups'),
      providesTags: ['Groups'],
    }),
    groupPlans: build.query<GroupPlan[], string>({
      queryFn: (id, _context, _options, send) =>
        fetchAllPages<GroupPlan>(`/groups/${id}/events`, send),
      providesTags: (plans) => ['EventList', ...turnoutTags(plans)],
    }),
    groupInvitations: build.query<GroupPreview[], void>({
      queryFn: allPages<GroupPreview>('/groups/invitations'),
      providesTags: ['Groups'],
      extraOptions: { quiet: true },
    }),
    groupLinkPreview: build.query<GroupPreview, string>({
      query: (token) => `/group-links/${token}`,
    }),
    /** With all its members. */
    getGroup: build.query<Group, string>({
      query: (id) => `/groups/${encodeURIComponent(id)}`,
      providesTags: ['Groups'],
    }),
  }),
});

keepOffline(queries.endpoints.getGroups);
keepOffline(queries.endpoints.getGroup);

keepOffline(queries.endpoints.groupPlans, { measure: measureCards });

const withGroup = (group: Group) =>
  queries.util.updateQueryData('getGroups', undefined, (groups) => {
    const index = groups.findIndex(({ id }) => id === group.id);
    groups[index < 0 ? groups.length : index] = group;
  });

interface Saving {
  dispatch: (update: ReturnType<typeof withGroup>) => unknown;
  queryFulfilled: Promise<{ data: Group }>;
}

/** Shows a saved group before the list has been fetched again. */
function showWhenSaved(_input: unknown, { dispatch, queryFulfilled }: Saving): void {
  queryFulfilled.then(
    ({ data }) => dispatch(withGroup(data)),
    () => undefined,
  );
}

export const {
  useGetGroupsQuery,
  useGetGroupQuery,
  useCreateGroupMutation,
  useEditGroupMutation,
  useAddGroupMembersMutation,
  useRemoveGroupMemberMutation,
  useDeleteGroupMutation,
  useGroupPlansQuery,
  useGroupInvitationsQuery,
  useGroupLinkPreviewQuery,
  useGroupFromGuestsMutation,
  useGroupLinkMutation,
  useResetGroupLinkMutation,
  useJoinGroupByLinkMutation,
  useAcceptGroupInvitationMutation,
  useDeclineGroupInvitationMutation,
} = queries.injectEndpoints({
  endpoints: (build) => ({
    createGroup: build.mutation<Group, NewGroup>({
      query: (body) => ({ url: '/groups', method: 'POST', body }),
      onQueryStarted: showWhenSaved,
      invalidatesTags: ['Groups'],
    }),
    editGroup: build.mutation<Group, Partial<GroupLook> & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/groups/${id}`, method: 'PATCH', body }),
      onQueryStarted: showWhenSaved,
      invalidatesTags: GROUPS,
    }),
    addGroupMembers: build.mutation<Group, { id: string; memberIds: string[] }>({
      query: ({ id, ...body }) => ({ url: `/groups/${id}/members`, method: 'POST', body }),
      onQueryStarted: showWhenSaved,
      invalidatesTags: ['Groups'],
    }),
    removeGroupMember: build.mutation<void, { id: string; userId: string }>({
      query: ({ id, userId }) => ({ url: `/groups/${id}/members/${userId}`, method: 'DELETE' }),
      invalidatesTags: GROUPS,
    }),
    groupFromGuests: build.mutation<Group, GroupFromGuests & { eventId: string }>({
      query: ({ eventId, ...body }) => ({ url: `/events/${eventId}/group`, method: 'POST', body }),
      onQueryStarted: showWhenSaved,
      invalidatesTags: GROUPS,
    }),
    groupLink: build.mutation<GroupLink, string>({
      query: (id) => ({ url: `/groups/${id}/link`, method: 'POST' }),
    }),
    resetGroupLink: build.mutation<void, string>({
      query: (id) => ({ url: `/groups/${id}/link`, method: 'DELETE' }),
    }),
    joinGroupByLink: build.mutation<Group, string>({
      query: (token) => ({ url: `/group-links/${token}/accept`, method: 'POST' }),
      onQueryStarted: showWhenSaved,
      invalidatesTags: GROUPS,
    }),
    acceptGroupInvitation: build.mutation<Group, string>({
      query: (id) => ({ url: `/groups/${id}/invitation/accept`, method: 'POST' }),
      onQueryStarted: showWhenSaved,
      invalidatesTags: [...GROUPS, 'News'],
    }),
    declineGroupInvitation: build.mutation<void, string>({
      query: (id) => ({ url: `/groups/${id}/invitation`, method: 'DELETE' }),
      invalidatesTags: ['Groups', 'News'],
    }),
    deleteGroup: build.mutation<void, string>({
      query: (id) => ({ url: `/groups/${id}`, method: 'DELETE' }),
      invalidatesTags: GROUPS,
    }),
  }),
});
