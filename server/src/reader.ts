/** The process that reads import files, so that the server never waits for one. */
import { readImport, type ReadRequest } from './features/imports/read';
import type { ReaderReply } from './features/imports/reader-process';
import { ImportRefusal } from './features/imports/rows';

export default (request: ReadRequest): Promise<ReaderReply> =>
  readImport(request).catch((error: unknown) => {
    if (error instanceof ImportRefusal) return { refused: error.reason };
    throw error;
  });
