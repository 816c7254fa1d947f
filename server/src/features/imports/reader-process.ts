import type { ImportReason } from '@debei/core/import-reasons';
import { MINUTE, SECOND } from '@debei/core/time';
import { Tinypool } from 'tinypool';
import type { FileContent, ImportReader } from './read';
import { ImportRefusal } from './rows';

export type ReaderReply = FileContent | { refused: ImportReason };

/** `script` is the entry point `reader`. Its process ends when it is idle, and its memory with it. */
export function startReaderProcess(
  script: URL,
  execArgv: string[] = [],
): { read: ImportReader; close(): Promise<void> } {
  const pool = new Tinypool({
    filename: script.href,
    runtime: 'child_process',
    serialization: 'advanced',
    execArgv,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 5 * SECOND,
  });
  return {
    async read(request) {
      const reply = (await pool.run(request, {
        signal: AbortSignal.timeout(2 * MINUTE),
      })) as ReaderReply;
      if (!('refused' in reply)) return reply;
      const { code, value, field } = reply.refused;
      throw new ImportRefusal(code, value, field);
    },
    close: () => pool.destroy(),
  };
}
