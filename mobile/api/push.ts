import type { PushKey } from '@debei/core/schemas/push';
import type { PushAddress } from '@/services/types';
import { api } from './base';

export const pushApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** A mutation, so that it is never taken from a cache. */
    pushKey: build.mutation<string, void>({
      query: () => '/me/push-key',
      transformResponse: ({ publicKey }: PushKey) => publicKey,
    }),
    registerDevice: build.mutation<void, PushAddress>({
      query: (body) => ({
        url: 'endpoint' in body ? '/me/push-subscription' : '/me/push-token',
        method: 'PUT',
        body,
      }),
      invalidatesTags: ['Reach'],
    }),
  }),
});
