import { SECOND } from '@debei/core/time';
import type { Log } from '../log';

/** The pause grows with the audience, so that one thing causes about 50 fetches a second at most. */
const pauseFor = (listeners: number): number => Math.min(listeners * 20, 10 * SECOND);

/** Gives how many listeners it reached. */
type Send = () => Promise<number>;

/** The first signal under a key goes at once, and all those during the pause after it as one. */
export function createCoalescer(log: Log): (key: string, send: Send) => Promise<void> {
  const pausing = new Map<string, Send | null>();
  return async function coalesce(key, send) {
    if (pausing.has(key)) return void pausing.set(key, send);
    pausing.set(key, null);
    const listeners = await send().catch((err: unknown) => {
      log.warn({ err }, 'Could not tell open screens of a change');
      return 0;
    });
    setTimeout(() => {
      const waiting = pausing.get(key);
      pausing.delete(key);
      if (waiting) void coalesce(key, waiting);
    }, pauseFor(listeners)).unref();
  };
}
