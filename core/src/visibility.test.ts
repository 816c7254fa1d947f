import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sightOf } from './visibility';
import { REVIEW_STATES, ROLES, VISIBILITIES } from './vocabulary';

const hosted = fc.record({
  hostId: fc.constant('host'),
  visibility: fc.constantFrom(...VISIBILITIES),
  review: fc.constantFrom(null, ...REVIEW_STATES),
  paused: fc.boolean(),
});
const someone = fc.record({ id: fc.constant('other'), role: fc.constantFrom(...ROLES) });
const anyTies = fc.record({
  guest: fc.constantFrom(null, 'invited', 'joined', 'removed'),
  friendOfHost: fc.boolean(),
  inGroup: fc.boolean(),
  blocked: fc.boolean(),
});

it('lets no tie outweigh a block, a removal or a pause', () => {
  fc.assert(
    fc.property(hosted, someone, anyTies, (event, person, ties) => {
      const sight = sightOf(event, person, ties);
      if (ties.blocked || ties.guest === 'removed') expect(sight).not.toBe('full');
      if (event.paused || (ties.blocked && person.role === 'member')) expect(sight).toBe('none');
      if (sight === 'outside') expect(event.visibility).toBe('public');
    }),
  );
});
