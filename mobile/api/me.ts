import type { User, UserChanges } from '@debei/core/schemas/user';
import { selectUser, userUpdated } from '@/store/session';
import { api } from './base';

type SessionRoot = Parameters<typeof selectUser>[0];

/** Of several changes under way, only the last one's reply knows them all. */
let latestChange: string | undefined;

export const meApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** `useMe()` shows the change at once, and takes it back if it is refused. */
    updateMe: build.mutation<User, UserChanges>({
      query: (body) => ({ url: '/me', method: 'PATCH', body }),
      async onQueryStarted(changes, { dispatch, getState, queryFulfilled, requestId }) {
        const before = selectUser(getState() as unknown as SessionRoot);
        if (!before) return;
        latestChange = requestId;
        const notifications = { ...before.notifications, ...changes.notifications };
        // Setup ends only once that is saved, since its screen leaves with it.
        dispatch(
          userUpdated({ ...before, ...changes, notifications, setupDone: before.setupDone }),
        );
        const after = await queryFulfilled.then(
          ({ data }) => data,
          () => before,
        );
        if (latestChange === requestId) dispatch(userUpdated(after));
      },
      invalidatesTags: (_user, error) => (error ? ['Me'] : ['EventList', 'Place', 'Event']),
    }),
  }),
});

export const { useUpdateMeMutation } = meApi;
