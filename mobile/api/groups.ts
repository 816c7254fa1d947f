import type { Group, GroupLook, NewGroup } from '@debei/core/schemas/group';
import { keepOffline } from '@/store/offlineCache';
import { api, type Tag } from './base';
import { SEEN_THROUGH_TIES } from './friends';
import { allPages } from './paging';

const GROUPS: Tag[] = ['Groups', ...SEEN_THROUGH_TIES];

const queries = api.injectEndpoints({
  endpoints: (build) => ({
    getGroups: build.query<Group[], void>({
      queryFn: allPages<Group>('/groups'),
      providesTags: ['Groups'],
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
} = queries.injectEndpoints({
  endpoints: (build) => ({
    createGroup: build.mutation<Group, NewGroup>({
      query: (body) => ({ url: '/groups', method: 'POST', body }),
      onQueryStarted: showWhenSaved,
      invalidatesTags: ['Groups'],
    }),
    editGroup: build.mutation<Group, GroupLook & { id: string }>({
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
    deleteGroup: build.mutation<void, string>({
      query: (id) => ({ url: `/groups/${id}`, method: 'DELETE' }),
      invalidatesTags: GROUPS,
    }),
  }),
});
