import fc from 'fast-check';
import { expect, test } from 'vitest';
import { answersOn } from '../answers';
import { compareDates, createLister } from '../discovery/listing';
import { occurrencesIn } from '../recurrence';
import { addDays, atLocal, daysCovered, daySpan, HOUR, mondayOf, plus } from '../time';
import { ANSWERS, VISIBILITIES } from '../vocabulary';
import { adjacentMonth, agendas, daysOf, gridOf, SOURCES } from './days';
import { mergeDates } from './merge';
import { pageOfDay } from './public-page';

// The range holds the spring clock change.
const RANGE = { from: '2027-03-22', to: '2027-04-11' };
const NOW = atLocal('2027-03-15');
const keyOf = ({ event, occurrence }) => `${event.id} ${occurrence.occurrenceDate}`;

const sketch = fc.record({
  hour: fc.nat(24 * 30),
  hours: fc.option(fc.integer({ min: 1, max: 100 })),
  recurrence: fc.constantFrom('none', 'weekly'),
  visibility: fc.constantFrom(...VISIBILITIES),
  status: fc.constantFrom('active', 'active', 'cancelled'),
  hosts: fc.boolean(),
  invited: fc.boolean(),
  usual: fc.option(fc.constantFrom(...ANSWERS), { freq: 2 }),
  second: fc.option(fc.constantFrom(...ANSWERS), { freq: 2 }),
});

function worldOf(sketches) {
  const world = { userId: 'me', events: [], answers: [], invitations: [] };
  for (const [index, each] of sketches.entries()) {
    const id = `event${index}`;
    const startAt = plus(NOW, each.hour * HOUR);
    const isPublic = each.visibility === 'public';
    const event = {
      ...each,
      id,
      startAt,
      endAt: each.hours && plus(startAt, each.hours * HOUR),
      recurrenceUntil: null,
      skippedDates: [],
      hostId: isPublic ? null : each.hosts ? 'me' : 'friend',
    };
    world.events.push(event);
    const mine = { eventId: id, userId: 'me', occurrenceDate: null };
    if (each.invited) world.invitations.push(mine);
    if (each.usual) world.answers.push({ ...mine, answer: each.usual });
    if (each.second && each.recurrence === 'weekly') {
      const occurrenceDate = addDays(daysCovered(event)[0], 7);
      world.answers.push({ ...mine, occurrenceDate, answer: each.second });
    }
  }
  return world;
}

test('each date shows once, as own before friends’ before public', () => {
  fc.assert(
    fc.property(fc.array(sketch).map(worldOf), (world) => {
      const entries = mergeDates(world.events, world, RANGE, NOW);
      const found = new Map(entries.map((entry) => [keyOf(entry), entry]));
      expect(found.size).toBe(entries.length);
      expect(entries.map(({ source }) => source)).not.toContain('public');

      for (const event of world.events) {
        const answers = world.answers.filter(({ eventId }) => eventId === event.id);
        for (const occurrence of occurrencesIn(event, daySpan('2027-03-01', '2027-05-01'), NOW)) {
          const key = keyOf({ event, occurrence });
          const { source, myAnswer } = found.get(key) ?? {};
          found.delete(key);
          const answer = answersOn(answers, occurrence.occurrenceDate).get('me');
          const isInRange = daysCovered(occurrence).some((day) => daysOf(RANGE).includes(day));

          if (!isInRange) expect(source).toBeUndefined();
          else if (event.hostId === 'me' || (answer && answer !== 'no')) expect(source).toBe('own');
          else if (answer) expect(myAnswer).toBe('no');
          else if (event.status === 'cancelled') expect(source).toBeUndefined();
          else expect(source).toBe(event.hostId || event.invited ? 'friends' : undefined);
        }
      }
      expect([...found.keys()], 'dates that do not exist').toEqual([]);
    }),
  );
});

test('an agenda holds the items that cover its day, source by source and then by start', () => {
  fc.assert(
    fc.property(fc.array(sketch).map(worldOf), (world) => {
      const items = mergeDates(world.events, world, RANGE, NOW).map(({ occurrence, source }) => ({
        ...occurrence,
        source,
        covers: daysCovered(occurrence),
      }));
      for (const [day, agenda] of agendas(items, RANGE)) {
        const place = ({ source, startAt }) => `${SOURCES.indexOf(source)} ${startAt}`;
        const expected = items.filter(({ covers }) => covers.includes(day));
        expect(agenda.map(place)).toEqual(expected.map(place).sort());
      }
    }),
  );
});

test('a grid is the fewest whole weeks from a Monday that hold the month', () => {
  fc.assert(
    fc.property(fc.nat(3000), (offset) => {
      const day = addDays('2026-01-01', offset);
      const days = daysOf(gridOf(day));
      const isInMonth = (each) => each.startsWith(day.slice(0, 7));
      expect([days[0], days.length % 7]).toEqual([mondayOf(days[0]), 0]);
      expect([days[6], days.at(-7)].every(isInMonth)).toBe(true);
      expect([addDays(days[0], -1), addDays(days.at(-1), 1)].some(isInMonth)).toBe(false);
    }),
  );
  expect(adjacentMonth('2027-01-31', 1)).toBe('2027-02-01');
  expect(adjacentMonth('2027-01-31', -1)).toBe('2026-12-01');
});

test('paging a day neither repeats nor skips an event while the clock runs', () => {
  const day = '2027-03-28';
  const times = fc.array(
    fc.tuple(fc.integer({ min: -3, max: 22 }), fc.integer({ min: 4, max: 9 })),
  );
  fc.assert(
    fc.property(times, fc.integer({ min: 1, max: 4 }), (list, limit) => {
      const dates = list.flatMap(([hour, hours], index) => {
        const startAt = plus(atLocal(day), hour * HOUR);
        const event = { id: `${index}`, title: '', startAt, endAt: plus(startAt, hours * HOUR) };
        return createLister(daySpan(day), NOW)({ ...event, recurrence: 'none', skippedDates: [] });
      });
      dates.sort(compareDates);
      const seen = [];
      let [cursor, now] = [undefined, atLocal(day)];
      do {
        const page = pageOfDay(dates, day, { cursor, limit }, (now = plus(now, 5 * HOUR)));
        seen.push(...page.items.map(({ event }) => event.id));
        cursor = page.nextCursor;
      } while (cursor);
      expect(seen.sort()).toEqual(list.map((_, index) => `${index}`).sort());
    }),
  );
});
