/** What the routes that take or fetch a file share. */
import { ERRORS } from '@debei/core/errors';
import type { RefusedFile } from '@debei/core/schemas/imports';
import type { FastifyError } from 'fastify';
import type { Api } from '../../platform/http/api';
import { fileTooLarge, ImportRefusal } from './rows';
import { wordReason } from './wording';

export function explainRefusedFiles(api: Api): void {
  api.setErrorHandler((error, _request, reply) => {
    if (!(error instanceof ImportRefusal)) throw error;
    const { reason, table } = error;
    const code = ['fileTooLarge', 'tooManyRows'].includes(reason.code)
      ? 'file_too_large'
      : 'unreadable_file';
    return reply
      .code(ERRORS[code][0])
      .send({ code, message: wordReason(reason), reason, table } satisfies RefusedFile);
  });
}

/** The body of these routes is a file. */
export async function withFileBodies(
  api: Api,
  addRoutes: (uploads: Api) => unknown,
): Promise<void> {
  await api.register(async (uploads: Api) => {
    // What a file is shows in its bytes; the type that a browser names for it is anyone's guess.
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, file, done) =>
      done(null, file),
    );
    uploads.setErrorHandler((error: FastifyError) => {
      throw error.statusCode === 413 ? fileTooLarge() : error;
    });
    addRoutes(uploads);
  });
}

export const fileIn = (body: unknown): Buffer => (Buffer.isBuffer(body) ? body : Buffer.of());
