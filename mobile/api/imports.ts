import type { ImportReason } from '@debei/core/import-reasons';
import type { Page } from '@debei/core/schemas/fields';
import type { ImportOptions, ImportRun, RefusedFile } from '@debei/core/schemas/imports';
import { api } from './base';
import type { RequestError } from './errors';

/** Ten megabytes over a slow mobile connection. */
const UPLOAD_TIMEOUT_MS = 180_000;

/** Why the server could not read a file at all. */
export const fileRefusalOf = (error: RequestError): ImportReason | undefined =>
  (error as Partial<RefusedFile>).reason;

const importsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getImportSources: build.query<Page<string>, void>({
      query: () => '/imports/sources',
      providesTags: ['Curation'],
      extraOptions: { quiet: true },
    }),

    previewImport: build.mutation<ImportRun, { file: ArrayBuffer; options: ImportOptions }>({
      query: ({ file, options: { placeId, category, ...options } }) => ({
        url: '/imports',
        method: 'POST',
        params: { ...options, ...(placeId && { placeId }), ...(category && { category }) },
        body: file,
        timeout: UPLOAD_TIMEOUT_MS,
      }),
    }),

    getImport: build.query<ImportRun, string>({
      query: (id) => `/imports/${encodeURIComponent(id)}`,
      async onQueryStarted(_id, { dispatch, queryFulfilled }) {
        const reply = await queryFulfilled.catch(() => null);
        if (reply?.data.state === 'done')
          dispatch(
            api.util.invalidateTags(['Event', 'EventList', 'Place', 'Calendar', 'Curation']),
          );
      },
    }),

    confirmImport: build.mutation<ImportRun, string>({
      query: (id) => ({ url: `/imports/${id}/confirm`, method: 'POST' }),
      async onQueryStarted(id, { dispatch, queryFulfilled }) {
        const reply = await queryFulfilled.catch(() => null);
        if (reply)
          dispatch(
            importsApi.util.updateQueryData('getImport', id, (run) => ({
              ...run,
              state: 'running' as const,
            })),
          );
      },
    }),
  }),
});

export const {
  useGetImportSourcesQuery,
  usePreviewImportMutation,
  useGetImportQuery,
  useConfirmImportMutation,
} = importsApi;
export const useImportState = importsApi.endpoints.getImport.useQueryState;
