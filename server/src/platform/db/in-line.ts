import { ensure } from '@debei/core/collections';
import pLimit, { type LimitFunction } from 'p-limit';
import { Refusal } from '../refusal';
import { PATIENCE_MS } from './pool';

/** One holds the lock while the next gets ready. */
const AT_ONCE = 2;

const lines = new Map<string, { inTurn: LimitFunction; length: number }>();

/**
 * For a write to something that many write to at once. Those with the same `key` wait here, since
 * at the row's lock each would hold a connection, and leave none for other requests.
 */
export async function inLine<Result>(key: string, write: () => Promise<Result>): Promise<Result> {
  const line = ensure(lines, key, () => ({ inTurn: pLimit(AT_ONCE), length: 0 }));
  line.length++;
  const givesUpAt = performance.now() + PATIENCE_MS;
  try {
    return await line.inTurn(() => {
      if (performance.now() > givesUpAt) throw new Refusal('unavailable');
      return write();
    });
  } finally {
    if (--line.length === 0) lines.delete(key);
  }
}
