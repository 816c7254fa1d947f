import type {
  Friend,
  FriendCode,
  FriendRequest,
  Friendship,
  BlockEffects,
} from '@debei/core/schemas/friend';
import type { Person } from '@debei/core/schemas/user';
import { keepOffline } from '@/store/offlineCache';
import { api, type Tag } from './base';
import { allPages } from './paging';

/** Friends and groups decide which events someone sees, and whose names. */
export const SEEN_THROUGH_TIES: Tag[] = ['Event', 'EventList', 'Calendar', 'Chats'];
const FRIENDSHIP: Tag[] = ['Friends', ...SEEN_THROUGH_TIES];

const queries = api.injectEndpoints({
  endpoints: (build) => ({
    getFriends: build.query<Friend[], void>({
      queryFn: allPages<Friend>('/friends'),
      providesTags: ['Friends'],
    }),
    getFriendRequests: build.query<FriendRequest[], void>({
      queryFn: allPages<FriendRequest>('/friends/requests'),
      providesTags: ['Friends'],
      // The tab bar's badge asks from every screen, where a toast about it would only puzzle.
      extraOptions: { quiet: true },
    }),
    getBlocked: build.query<Person[], void>({
      queryFn: allPages<Person>('/blocks'),
      providesTags: ['Blocks'],
    }),
    getPerson: build.query<Person, string>({
      query: (username) => `/people/${encodeURIComponent(username)}`,
    }),
    /** Keyed by the user's own username, so that a new one never shows the old code. */
    getFriendCode: build.query<FriendCode, string>({ query: () => '/friends/code' }),
  }),
});

keepOffline(queries.endpoints.getFriends);
keepOffline(queries.endpoints.getFriendRequests);
keepOffline(queries.endpoints.getBlocked);
keepOffline(queries.endpoints.getFriendCode);

const mutations = queries.injectEndpoints({
  endpoints: (build) => ({
    requestFriendship: build.mutation<Friendship, string>({
      query: (username) => ({ url: '/friends/requests', method: 'POST', body: { username } }),
      invalidatesTags: (result) => (result?.status === 'accepted' ? FRIENDSHIP : ['Friends']),
    }),
    acceptFriendRequest: build.mutation<Friendship, FriendRequest>({
      query: ({ id }) => ({ url: `/friends/requests/${id}/accept`, method: 'POST' }),
      onQueryStarted({ id, person }, { dispatch, queryFulfilled }) {
        const withFriend = queries.util.updateQueryData('getFriends', undefined, (friends) => [
          ...friends.filter((friend) => friend.id !== person.id),
          { ...person, availability: null },
        ]);
        queryFulfilled.catch(dispatch(withFriend).undo);
        queryFulfilled.catch(dispatch(without('getFriendRequests', id)).undo);
      },
      invalidatesTags: FRIENDSHIP,
    }),
    /** Declines an incoming request, and withdraws an outgoing one. */
    closeFriendRequest: build.mutation<void, FriendRequest>({
      query: ({ id, direction }) =>
        direction === 'incoming'
          ? { url: `/friends/requests/${id}/decline`, method: 'POST' }
          : { url: `/friends/requests/${id}`, method: 'DELETE' },
      onQueryStarted({ id }, { dispatch, queryFulfilled }) {
        queryFulfilled.catch(dispatch(without('getFriendRequests', id)).undo);
      },
      invalidatesTags: ['Friends'],
    }),
    restoreFriendRequest: build.mutation<void, string>({
      query: (id) => ({ url: `/friends/requests/${id}/decline`, method: 'DELETE' }),
      invalidatesTags: ['Friends'],
    }),
    /** A mutation, so that it is never taken from a cache. */
    blockEffects: build.mutation<BlockEffects, string>({ query: (id) => `/blocks/${id}/effects` }),
    unfriend: build.mutation<void, string>({
      query: (id) => ({ url: `/friends/${id}`, method: 'DELETE' }),
      onQueryStarted(id, { dispatch, queryFulfilled }) {
        queryFulfilled.catch(dispatch(without('getFriends', id)).undo);
      },
      invalidatesTags: FRIENDSHIP,
    }),
    block: build.mutation<void, string>({
      query: (id) => ({ url: `/blocks/${id}`, method: 'PUT' }),
      invalidatesTags: ['Blocks', 'Groups', 'News', ...FRIENDSHIP],
    }),
    unblock: build.mutation<void, string>({
      query: (id) => ({ url: `/blocks/${id}`, method: 'DELETE' }),
      onQueryStarted(id, { dispatch, queryFulfilled }) {
        queryFulfilled.catch(dispatch(without('getBlocked', id)).undo);
      },
      invalidatesTags: ['Blocks', 'Groups', 'News', ...SEEN_THROUGH_TIES],
    }),
  }),
});

function without(list: 'getFriends' | 'getFriendRequests' | 'getBlocked', id: string) {
  return queries.util.updateQueryData(list, undefined, (items) => {
    const index = items.findIndex((item) => item.id === id);
    if (index >= 0) items.splice(index, 1);
  });
}

export const {
  useGetFriendsQuery,
  useGetFriendRequestsQuery,
  useGetBlockedQuery,
  useGetPersonQuery,
  useGetFriendCodeQuery,
  useRequestFriendshipMutation,
  useAcceptFriendRequestMutation,
  useCloseFriendRequestMutation,
  useRestoreFriendRequestMutation,
  useBlockEffectsMutation,
  useUnfriendMutation,
  useBlockMutation,
  useUnblockMutation,
} = mutations;
