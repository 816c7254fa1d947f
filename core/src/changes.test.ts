import fc from 'fast-check';
import { expect, test } from 'vitest';
import { netChanges } from './changes';

test('any run of changes comes to the difference between its first and last state', () => {
  const edit = fc.tuple(fc.constantFrom('Time', 'Place'), fc.constantFrom('a', 'b', 'c'));
  fc.assert(
    fc.property(fc.array(edit), (edits) => {
      const state = { Time: 'a', Place: 'a' };
      const changes = edits.map(([label, to]) => ({
        label,
        from: state[label],
        to: (state[label] = to),
      }));
      const differences = Object.entries(state).flatMap(([label, to]) =>
        to === 'a' ? [] : { label, from: 'a', to },
      );
      expect(new Set(netChanges(changes))).toEqual(new Set(differences));
    }),
  );
});
