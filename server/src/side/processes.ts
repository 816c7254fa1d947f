import { ImportRefusal } from '../features/imports/rows';
import type { Parts } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { startSideProcess } from '../platform/side-process';
import type { ReaderReply } from './read-import';
import type { ScalerReply } from './scale-picture';

/** The parts that run beside the server. `scriptOf` finds the other files of this folder. */
export function startSideProcesses(
  scriptOf: (name: string) => URL,
  execArgv?: string[],
): {
  parts: Pick<Parts, 'readImport' | 'scalePicture'>;
  close(): Promise<unknown>;
} {
  // One stray cell in a workbook's far corner makes a table of billions.
  const reader = startSideProcess(scriptOf('read-import'), [
    ...(execArgv ?? []),
    '--max-old-space-size=768',
  ]);
  const scaler = startSideProcess(scriptOf('scale-picture'), execArgv);
  return {
    parts: {
      async readImport(request) {
        const reply = (await reader.run(request).catch((error: Error) => {
          // The file took more time or memory than the process has.
          throw /abort|exited/i.test(error.message) ? new ImportRefusal('tooComplex') : error;
        })) as ReaderReply;
        if (!('refused' in reply)) return reply;
        throw Object.assign(new ImportRefusal(reply.refused.reason.code), reply.refused);
      },
      async scalePicture(...args) {
        const reply = (await scaler.run(args)) as ScalerReply;
        if ('refused' in reply) throw new Refusal(reply.refused);
        return reply;
      },
    },
    close: () => Promise.all([reader.close(), scaler.close()]),
  };
}
