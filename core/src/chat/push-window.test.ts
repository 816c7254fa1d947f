import fc from 'fast-check';
import { expect, test } from 'vitest';
import { msOf, SECOND, toInstant } from '../time';
import { nextStep, PUSH_INTERVAL, windowFrom, type PushWindow } from './push-window';

test('each message is in one push, within 30 seconds, and pushes are 30 seconds apart', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(45), { minLength: 1 }), (pauses) => {
      const sentAt: number[] = [];
      const pushes: { at: number; after: number; upTo: number }[] = [];
      let window: PushWindow | undefined;
      let seenSeq = 0;
      function run(at: number): void {
        const lastSeq = sentAt.length;
        const step = nextStep(window, { seenSeq, lastSeq, readSeq: 0 }, toInstant(at));
        if ('after' in step) pushes.push({ at, after: step.after, upTo: lastSeq });
        window = 'after' in step ? windowFrom(toInstant(at)) : step;
        seenSeq = lastSeq;
      }
      function wakeBefore(at: number): void {
        if (window && window.heldAfter !== null && msOf(window.nextAt) < at)
          run(msOf(window.nextAt));
      }

      for (const pause of pauses) {
        const at = (sentAt.at(-1) ?? 0) + pause * SECOND;
        wakeBefore(at);
        sentAt.push(at);
        run(at);
      }
      wakeBefore(Infinity);

      const waits = pushes.flatMap(({ at, after, upTo }) =>
        sentAt.slice(after, upTo).map((sent) => at - sent),
      );
      const gaps = pushes.map(({ at }, index) => at - (pushes[index - 1]?.at ?? -Infinity));
      expect([waits.length, waits[0]]).toEqual([sentAt.length, 0]);
      expect(Math.max(...waits)).toBeLessThanOrEqual(PUSH_INTERVAL);
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(PUSH_INTERVAL);
    }),
  );
});
