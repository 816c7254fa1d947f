import { MINUTE, SECOND } from '@debei/core/time';
import { Tinypool } from 'tinypool';

export interface SideProcess {
  /** Calls the script's default export. Calls take turns. */
  run(request: unknown): Promise<unknown>;
  close(): Promise<void>;
}

/** For work that would hold up requests or bloat the server. It ends when idle, and its memory with it. */
export function startSideProcess(script: URL, execArgv: string[] = []): SideProcess {
  const pool = new Tinypool({
    filename: script.href,
    runtime: 'child_process',
    serialization: 'advanced',
    execArgv,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 10 * SECOND,
  });
  return {
    run: (request) => pool.run(request, { signal: AbortSignal.timeout(2 * MINUTE) }),
    close: () => pool.destroy(),
  };
}
