import type { NewReport } from '@debei/core/schemas/moderation';
import { api } from './base';

const safetyApi = api.injectEndpoints({
  endpoints: (build) => ({
    report: build.mutation<void, NewReport>({
      query: (body) => ({ url: '/reports', method: 'POST', body }),
      invalidatesTags: ['Curation'],
    }),
  }),
});

export const { useReportMutation } = safetyApi;
