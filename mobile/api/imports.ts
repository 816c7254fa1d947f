import type {
  ImportOptions,
  ImportRun,
  NewFetchedImport,
  ReadingChanges,
  RefusedFile,
} from '@debei/core/schemas/imports';
import { api } from './base';
import type { RequestError } from './errors';

/** Ten megabytes over a slow mobile connection, or an organiser's slow server. */
export const SLOW_TIMEOUT_MS = 180_000;

/** Why the server could not read a file at all. */
export const fileRefusalOf = (
  error: RequestError,
): Partial<Pick<RefusedFile, 'reason' | 'table'>> => error as Partial<RefusedFile>;

const importsApi = api.injectEndpoints({
  endpoints: (build) => ({
    previewImport: build.mutation<ImportRun, { file: ArrayBuffer; options: ImportOptions }>({
      query: ({ file, options: { placeId, category, columns, ...options } }) => ({
        url: '/imports',
        method: 'POST',
        params: {
          ...options,
          placeId: placeId ?? undefined,
          category: category ?? undefined,
          columns: JSON.stringify(columns),
        },
        body: file,
        timeout: SLOW_TIMEOUT_MS,
      }),
    }),

    previewFetched: build.mutation<ImportRun, NewFetchedImport>({
      query: (body) => ({
        url: '/imports/fetched',
        method: 'POST',
        body,
        timeout: SLOW_TIMEOUT_MS,
      }),
    }),

    rereadImport: build.mutation<ImportRun, { id: string } & ReadingChanges>({
      query: ({ id, ...body }) => ({
        url: `/imports/${id}`,
        method: 'PATCH',
        body,
        timeout: SLOW_TIMEOUT_MS,
      }),
      async onQueryStarted({ id }, { dispatch, queryFulfilled }) {
        const reply = await queryFulfilled.catch(() => null);
        if (reply) dispatch(importsApi.util.updateQueryData('getImport', id, () => reply.data));
      },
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
  usePreviewFetchedMutation,
  useRereadImportMutation,
  usePreviewImportMutation,
  useGetImportQuery,
  useConfirmImportMutation,
} = importsApi;
export const useImportState = importsApi.endpoints.getImport.useQueryState;
