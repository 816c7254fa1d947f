import type { PushToken } from '@debei/core/schemas/push';
import { api } from './base';

export const pushApi = api.injectEndpoints({
  endpoints: (build) => ({
    registerDevice: build.mutation<void, PushToken>({
      query: (body) => ({ url: '/me/push-token', method: 'PUT', body }),
    }),
  }),
});
