import { LIMITS } from '@debei/core/limits';
import { idParams as params, offsetQuery } from '@debei/core/schemas/fields';
import {
  importRun,
  importSources,
  newFetchedImport,
  newImport,
  readingChanges,
} from '@debei/core/schemas/imports';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { readPage } from '../../platform/http/paging';
import { confirmRun, getRun, rereadRun, startFetchedRun, startRun } from './runs';
import { fileIn, withFileBodies } from './uploads';

const config = { access: 'curator' } as const;
const response = { 200: importRun };

export async function importRoutes(api: Api, ctx: Context): Promise<void> {
  await withFileBodies(api, (uploads) =>
    uploads.post(
      '/imports',
      {
        config,
        bodyLimit: LIMITS.importBytes,
        schema: {
          summary: 'Preview the import of the file that is the body',
          querystring: newImport,
          response,
        },
      },
      ({ viewer, body, query }) => startRun(ctx, viewer, fileIn(body), query),
    ),
  );

  api.post(
    '/imports/fetched',
    {
      config,
      schema: {
        summary: "Preview the import of an address, or of a member's offer",
        body: newFetchedImport,
        response,
      },
    },
    ({ viewer, body }) => startFetchedRun(ctx, viewer, body),
  );

  api.get(
    '/imports/sources',
    {
      config,
      schema: {
        summary: 'The names of the sources',
        querystring: offsetQuery,
        response: { 200: importSources },
      },
    },
    async ({ query }) => {
      const page = await readPage(query, LIMITS.page, ctx.stores.sources.byName);
      return { ...page, items: page.items.map(({ name }) => name) };
    },
  );

  api.get(
    '/imports/:id',
    { config, schema: { summary: 'Progress and report of your import', params, response } },
    ({ viewer, params: { id } }) => getRun(ctx, viewer, id),
  );

  api.patch(
    '/imports/:id',
    {
      config,
      schema: {
        summary: 'Preview it again with other columns or times',
        params,
        body: readingChanges,
        response,
      },
    },
    ({ viewer, params: { id }, body }) => rereadRun(ctx, viewer, id, body),
  );

  api.post(
    '/imports/:id/confirm',
    { config, schema: { summary: 'Apply a previewed import', params, response } },
    ({ viewer, params: { id } }) => confirmRun(ctx, viewer, id),
  );
}
