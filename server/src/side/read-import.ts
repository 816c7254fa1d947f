import type { ImportReason } from '@debei/core/import-reasons';
import { readImport, type FileContent, type ReadRequest } from '../features/imports/read';
import { ImportRefusal } from '../features/imports/rows';

export type ReaderReply = FileContent | { refused: ImportReason };

export default (request: ReadRequest): Promise<ReaderReply> =>
  readImport(request).catch((error: unknown) => {
    if (error instanceof ImportRefusal) return { refused: error.reason };
    throw error;
  });
