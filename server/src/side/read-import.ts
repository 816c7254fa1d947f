import { readImport, type FileContent, type ReadRequest } from '../features/imports/read';
import { ImportRefusal } from '../features/imports/rows';

export type ReaderReply = FileContent | { refused: Pick<ImportRefusal, 'reason' | 'table'> };

export default (request: ReadRequest): Promise<ReaderReply> =>
  readImport(request).catch((error: unknown) => {
    if (error instanceof ImportRefusal)
      return { refused: { reason: error.reason, table: error.table } };
    throw error;
  });
