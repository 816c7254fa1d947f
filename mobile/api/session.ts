import type { User } from '@debei/core/schemas/user';
import { api } from './base';

export const sessionApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Keeps `useMe()` current: invalidate `Me` and the session's user follows. */
    sessionUser: build.query<User, void>({
      query: () => '/me',
      providesTags: ['Me'],
      extraOptions: { quiet: true },
    }),
    /** A mutation, so that the token never becomes a cache key. */
    identify: build.mutation<User, string>({
      query: (token) => ({ url: '/me', headers: { Authorization: `Bearer ${token}` } }),
    }),
  }),
});
