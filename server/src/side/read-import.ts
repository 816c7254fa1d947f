import { readImport, type FileContent, type ReadRequest } from '../features/imports/read';
import { ImportRefusal } from '../features/imports/rows';

export type ReaderReply = FileContent | { refused: Pick<ImportRefusal, 'reason' | 'table'> };

/**
 * A Buffer arrives here as a plain Uint8Array.
 * @public The side process loads this file by its path.
 */
export default (request: Omit<ReadRequest, 'file'> & { file: Uint8Array }): Promise<ReaderReply> =>
  readImport({ ...request, file: Buffer.from(request.file) }).catch((error: unknown) => {
    if (error instanceof ImportRefusal)
      return { refused: { reason: error.reason, table: error.table } };
    throw error;
  });
