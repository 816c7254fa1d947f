import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 4;
/** Shared, so that many short loops in a row take turns like one long one. */
let sliceEnd = 0;

/** Hands out `items`, and lets waiting requests run whenever a slice of time is used up. */
export async function* paced<Item>(items: Iterable<Item>): AsyncGenerator<Item> {
  for (const item of items) {
    if (performance.now() > sliceEnd) {
      await setImmediate();
      sliceEnd = performance.now() + SLICE_MS;
    }
    yield item;
  }
}
