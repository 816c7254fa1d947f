import type { PasswordChange } from '@debei/core/schemas/auth';
import type { User, UserChanges } from '@debei/core/schemas/user';
import { selectUser, userUpdated } from '@/store/session';
import { api, type Tag } from './base';

type SessionRoot = Parameters<typeof selectUser>[0];

/** Of several changes under way, only the last one's reply knows them all. */
let latestChange: string | undefined;

const SHOW_MY_NAME: Tag[] = ['Event', 'Groups', 'Chats'];
const FOLLOW_MY_TASTE: Tag[] = ['EventList', 'Place', 'Event'];

const meApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** `useMe()` shows the change at once, and takes it back if it is refused. */
    updateMe: build.mutation<User, UserChanges>({
      query: (body) => ({ url: '/me', method: 'PATCH', body }),
      async onQueryStarted(changes, { dispatch, getState, queryFulfilled, requestId }) {
        const before = selectUser(getState() as unknown as SessionRoot);
        if (!before) return;
        latestChange = requestId;
        const notifications = { ...before.notifications, ...changes.notifications };
        // These wait for the reply: Setup's screen leaves with one, and a form follows the others.
        const { setupDone, displayName, username } = before;
        dispatch(
          userUpdated({ ...before, ...changes, notifications, setupDone, displayName, username }),
        );
        const after = await queryFulfilled.then(
          ({ data }) => data,
          () => before,
        );
        if (latestChange === requestId) dispatch(userUpdated(after));
      },
      invalidatesTags: (_user, error) =>
        error ? ['Me'] : [...SHOW_MY_NAME, ...FOLLOW_MY_TASTE, 'News'],
    }),

    /** Null removes the picture. */
    setAvatar: build.mutation<User, Blob | null>({
      query(photo) {
        if (!photo) return { url: '/me/avatar', method: 'DELETE' };
        const body = new FormData();
        body.append('file', photo);
        return { url: '/me/avatar', method: 'PUT', body };
      },
      invalidatesTags: SHOW_MY_NAME,
    }),

    setPassword: build.mutation<User, PasswordChange>({
      query: (body) => ({ url: '/me/password', method: 'PUT', body }),
    }),

    /** A mutation, so that the copy stays out of the offline cache. */
    exportMyData: build.mutation<unknown, void>({ query: () => '/me/export' }),

    deleteMe: build.mutation<void, void>({ query: () => ({ url: '/me', method: 'DELETE' }) }),
  }),
});

export const {
  useUpdateMeMutation,
  useSetAvatarMutation,
  useSetPasswordMutation,
  useExportMyDataMutation,
  useDeleteMeMutation,
} = meApi;
