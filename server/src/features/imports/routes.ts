import { ERRORS } from '@debei/core/errors';
import { LIMITS } from '@debei/core/limits';
import { alphabetically } from '@debei/core/name-order';
import { idParams as params } from '@debei/core/schemas/fields';
import { importRun, importSources, newImport, type RefusedFile } from '@debei/core/schemas/imports';
import type { FastifyError } from 'fastify';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { fileTooLarge, ImportRefusal } from './rows';
import { confirmRun, getRun, startRun } from './runs';
import { wordReason } from './wording';

const config = { access: 'curator' } as const;
const response = { 200: importRun };

function uploadRoute(api: Api, ctx: Context): void {
  // What a file is shows in its bytes; the type that a browser names for it is anyone's guess.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, file, done) => done(null, file));
  api.setErrorHandler((thrown: FastifyError, _request, reply) => {
    const error = thrown.statusCode === 413 ? fileTooLarge() : thrown;
    if (!(error instanceof ImportRefusal)) throw error;
    const { reason } = error;
    const code = ['fileTooLarge', 'tooManyRows'].includes(reason.code)
      ? 'file_too_large'
      : 'unreadable_file';
    return reply
      .code(ERRORS[code][0])
      .send({ code, message: wordReason(reason), reason } satisfies RefusedFile);
  });

  api.post(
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
    ({ viewer, body, query }) =>
      startRun(ctx, viewer, Buffer.isBuffer(body) ? body : Buffer.of(), query),
  );
}

export async function importRoutes(api: Api, ctx: Context): Promise<void> {
  await api.register(async (scope: Api) => uploadRoute(scope, ctx));

  api.get(
    '/imports/sources',
    {
      config,
      schema: { summary: 'The sources imported from so far', response: { 200: importSources } },
    },
    async () => ({
      items: (await ctx.stores.imported.sources()).sort(alphabetically),
      nextCursor: null,
    }),
  );

  api.get(
    '/imports/:id',
    { config, schema: { summary: 'Progress and report of your import', params, response } },
    ({ viewer, params: { id } }) => getRun(ctx, viewer, id),
  );

  api.post(
    '/imports/:id/confirm',
    { config, schema: { summary: 'Apply a previewed import', params, response } },
    ({ viewer, params: { id } }) => confirmRun(ctx, viewer, id),
  );
}
