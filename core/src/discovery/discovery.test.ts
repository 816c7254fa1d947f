import fc from 'fast-check';
import { expect, test } from 'vitest';
import { groupBy } from '../collections';
import { distanceKm } from '../distance';
import { END_OF_TIME, occurrencesIn } from '../recurrence';
import { SearchIndex } from '../search/search-index';
import { searchableEvent } from '../search/searchables';
import { matchesSearch, searchText, searchWords } from '../text';
import { addDays, DAY, dayOf, daysCovered, effectiveEnd, HOUR, plus } from '../time';
import { dayReader } from './by-day';
import { pageOfEvents } from './event-page';
import { createLister } from './listing';
import { byScore, nearest, soonest } from './orders';
import { Programme } from './programme';
import { countAtPlace, gatherByPosition } from './totals';

// Ten days before the clocks go back.
const NOW = '2027-10-21T10:00:00.000Z';
const ALWAYS = { from: '2027-01-01T00:00:00.000Z', to: END_OF_TIME };
const CATEGORIES = ['concert', 'sport', 'other'];
const POSITIONS = [
  { lat: null, lng: null },
  { lat: 49.25, lng: 6.875 },
  { lat: 49.25, lng: 7.125 },
  ...[0, 0.01, 0.03, 0.07, 0.1346, 0.1352, 0.4].map((north) => ({ lat: 49.25 + north, lng: 7 })),
];

const sometimes = (arbitrary) =>
  fc.oneof({ weight: 2, arbitrary: fc.constant(undefined) }, arbitrary);
const someHours = fc.oneof(
  fc.integer({ min: -30, max: 60 }),
  fc.integer({ min: -30 * 24, max: 100 * 24 }),
  fc.constantFrom(-48, -24, -3, 0, 9, 60 * 24),
);

const someEvent = fc
  .record({
    title: fc.constantFrom('Straßenfest', 'Jazz & Blues', 'Kinoevent', '100 % Rock 🎸'),
    town: fc.constantFrom('Überherrn', 'Merzig', null),
    category: fc.constantFrom(...CATEGORIES),
    recommended: fc.boolean(),
    free: fc.boolean(),
    status: fc.constantFrom('active', 'active', 'active', 'active', 'cancelled'),
    position: fc.constantFrom(...POSITIONS),
    start: someHours,
    length: fc.constantFrom(null, 1, 6, 30, 72, 160),
    recurrence: fc.constantFrom('none', 'none', 'weekly'),
    weeks: fc.option(fc.integer({ min: 1, max: 14 })),
    skipped: fc.subarray([0, 1, 2, 5]),
  })
  .map(({ position, start, length, weeks, skipped, ...event }) => {
    const startAt = plus(NOW, start * HOUR);
    return {
      ...event,
      ...position,
      freeAddress: `${position.lat} ${position.lng}`,
      startAt,
      endAt: length && plus(startAt, length * HOUR),
      recurrenceUntil: weeks && addDays(dayOf(startAt), weeks * 7),
      skippedDates: skipped.map((week) => addDays(dayOf(startAt), week * 7)),
    };
  });

const someEvents = fc
  .array(someEvent, { maxLength: 50, size: 'max' })
  .map((events) => events.map((event, index) => ({ ...event, id: `e${index}` })));

const someFilter = fc
  .record({
    origin: fc.constantFrom(
      { lat: 49.25, lng: 7 },
      { lat: 49.5, lng: 6.9 },
      { lat: 0, lng: 0 },
      null,
    ),
    q: sometimes(fc.constantFrom('ueberherrn', 'FEST merz', 'event', 'ro', '%', '🎸', 'nothing')),
    categories: sometimes(fc.subarray(CATEGORIES)),
    free: sometimes(fc.boolean()),
    // Many matches are looked for in another way than a few.
    asIfMany: fc.boolean(),
    ongoing: sometimes(fc.constantFrom('only', 'exclude', 'unlessPicked')),
    hidden: sometimes(fc.constant(['e0', 'e3'])),
    maxKm: sometimes(fc.constantFrom(2, 10, 15, 100)),
    pin: sometimes(sometimes(fc.constantFrom('49.25,7', ''))),
    start: sometimes(someHours),
    length: fc.constantFrom(undefined, 1, 24, 400),
    only: sometimes(sometimes(fc.array(fc.tuple(fc.nat(50), fc.nat(30)), { size: 'medium' }))),
  })
  .map(({ start, length, only, ...filter }) => ({
    ...filter,
    from: start && plus(NOW, start * HOUR),
    to: start && length && plus(NOW, (start + length) * HOUR),
    only:
      only &&
      new Map(only.map(([id, days]) => [`e${id}`, (day) => day >= addDays('2027-10-15', days)])),
  }));

const someQuery = fc.record({
  filter: someFilter,
  sort: fc.constantFrom('soonest', 'nearest', 'score'),
  taste: fc.record({
    personalise: fc.constantFrom(true, true, false),
    interests: fc.subarray(CATEGORIES),
  }),
  minScore: fc.constantFrom(1, 0),
  limit: fc.integer({ min: 1, max: 7 }),
});

const byStartAndId = (a, b) => a.startAt.localeCompare(b.startAt) || (a.id < b.id ? -1 : 1);

/** The rules, with no regard for speed. */
function reference(events, { filter, sort, taste, minScore }, now) {
  const {
    origin,
    q = '',
    categories = [],
    free,
    ongoing,
    hidden,
    maxKm,
    pin,
    from,
    to,
    only,
  } = filter;
  return events
    .flatMap((event) => {
      const km = distanceKm(origin, event) ?? 1e9;
      const personal = (taste.interests.includes(event.category) ? 2 : 0) + (km < 15 ? 1 : 0);
      const score = (event.recommended ? 3 : 0) + (taste.personalise ? personal : 0);
      const date = occurrencesIn(event, ALWAYS, now).find(
        (each) =>
          effectiveEnd(each) > now &&
          each.startAt <= plus(now, 60 * DAY) &&
          (!from || effectiveEnd(each) > from) &&
          (!to || each.startAt < to) &&
          (!only || only.get(event.id)?.(each.occurrenceDate)),
      );
      const isOngoing = date?.startAt < plus(NOW, -DAY) && date.endAt > plus(date.startAt, 3 * DAY);
      const matches =
        event.status === 'active' &&
        !hidden?.includes(event.id) &&
        (!free || event.free) &&
        ({ only: isOngoing, exclude: !isOngoing, unlessPicked: !isOngoing || event.recommended }[
          ongoing
        ] ??
          true) &&
        matchesSearch(searchText(event.title, event.town), searchWords(q)) &&
        (categories.length === 0 || categories.includes(event.category)) &&
        (!maxKm || km <= maxKm) &&
        (pin === undefined || pin === (event.lat ? `${event.lat},${event.lng}` : '')) &&
        (sort !== 'score' || score >= minScore);
      const rank = { soonest: 0, nearest: km, score: -score }[sort];
      return date && matches ? { ...event, startAt: date.startAt, rank } : [];
    })
    .sort((a, b) => a.rank - b.rank || byStartAndId(a, b));
}

function searched(programme, filter) {
  const matches = programme.search.find(filter.q);
  if (!filter.asIfMany) return { ...filter, matches };
  const unlisted = Array.from({ length: 100 }, (_, index) => [`f${index}`, () => true]);
  return {
    ...filter,
    matches: matches && { ...matches, ids: () => null },
    only: filter.only && new Map([...filter.only, ...unlisted]),
  };
}

function save(programme, events) {
  programme.search ??= new SearchIndex();
  const lister = createLister(ALWAYS, plus(NOW, 2 * DAY));
  const list = (event) =>
    lister(event, (at) => programme.search.add(searchableEvent(at, undefined, at.description)));
  const version = programme.version + 1;
  programme.revise(
    events.map((event) => ({ id: event.id, listing: list(event), version })),
    version,
  );
  return programme;
}

function page(
  programme,
  { filter, sort, taste, minScore, limit, firstShowings = false },
  cursor,
  now,
) {
  const { origin } = filter;
  const orders = {
    soonest,
    nearest: origin ? nearest(origin) : soonest,
    score: byScore(taste, origin, minScore),
  };
  return pageOfEvents(
    programme,
    { filter: searched(programme, filter), order: orders[sort], limit, cursor, firstShowings },
    now,
  );
}

const nameOf = ({ id, startAt }) => `${id} ${startAt}`;
const nameOfDate = ({ event, occurrence }) => nameOf({ ...event, ...occurrence });

test('the pages of any filter and order add up to what the rules give', () => {
  fc.assert(
    fc.property(someEvents, fc.array(someQuery, { minLength: 5 }), (events, queries) => {
      const programme = save(new Programme(), events);
      for (const query of queries) {
        const expected = reference(events, query, NOW).map(nameOf);
        let cursor;
        do {
          const { items, nextCursor } = page(programme, query, cursor, NOW);
          expect(items.map(nameOfDate)).toEqual(expected.splice(0, query.limit));
          expect(nextCursor === null).toBe(expected.length === 0);
          cursor = nextCursor;
        } while (cursor);
      }
    }),
  );
});

test('a production takes the place of its best showing, and no other', () => {
  fc.assert(
    fc.property(someEvents, someQuery, (events, query) => {
      const productions = groupBy(
        reference(events, query, NOW),
        ({ title, freeAddress }) => title + freeAddress,
      );
      const request = { ...query, limit: 100, firstShowings: true };
      const { items } = page(save(new Programme(), events), request, undefined, NOW);
      expect(items.map(nameOfDate)).toEqual(
        [...productions.values()].map(([best]) => nameOf(best)),
      );
    }),
  );
});

test('paging neither repeats nor skips while events change and time passes', () => {
  const step = fc.record({
    hours: fc.constantFrom(0, 0, 1, 12, 40),
    edits: fc.array(fc.tuple(fc.nat(55), someEvent), { maxLength: 4 }),
  });
  fc.assert(
    fc.property(
      someEvents,
      someQuery,
      fc.array(step, { minLength: 4 }),
      (initial, query, steps) => {
        const events = new Map(initial.map((event) => [event.id, event]));
        const programme = save(new Programme(), initial);
        let listedThroughout = reference(initial, query, NOW).map(({ id }) => id);
        const seen = [];
        let [cursor, now, turn] = [undefined, NOW, 0];
        do {
          const { items, nextCursor } = page(programme, query, cursor, now);
          const current = reference([...events.values()], query, now);
          expect(current.map(nameOf)).toEqual(expect.arrayContaining(items.map(nameOfDate)));
          listedThroughout = listedThroughout.filter((id) =>
            current.some((each) => each.id === id),
          );
          seen.push(...items.map(({ event }) => event.id));
          cursor = nextCursor;

          const { hours = 0, edits = [] } = steps[turn++] ?? {};
          now = plus(now, hours * HOUR);
          for (const [index, fields] of edits) {
            const event = { ...fields, id: `e${index}` };
            save(programme, [event]);
            events.set(event.id, event);
          }
        } while (cursor);
        expect(seen).toEqual([...new Set(seen)]);
        expect(seen.filter((id) => listedThroughout.includes(id))).toEqual(listedThroughout);
      },
    ),
    { numRuns: 300 },
  );
});

test('pins count every match, with or without a position', () => {
  fc.assert(
    fc.property(someEvents, someQuery, (events, query) => {
      const filter = { ...query.filter, ongoing: undefined };
      const programme = save(new Programme(), events);
      const matches = reference(events, { ...query, filter, sort: 'soonest' }, NOW);
      const expected = [...groupBy(matches, ({ lat, lng }) => `${lat},${lng}`)].map(
        ([pin, group]) => `${pin} ${group.length} ${group[0].id}`,
      );
      const pins = gatherByPosition(programme, searched(programme, filter), NOW).map(
        ({ count, soonest: { event } }) => `${event.lat},${event.lng} ${count} ${event.id}`,
      );
      expect(pins.sort()).toEqual(expected.sort());
    }),
    { numRuns: 300 },
  );
});

test('a place counts each event that is not over, once', () => {
  fc.assert(
    fc.property(someEvents, (some) => {
      const events = some.map((event) => ({ ...event, placeId: event.town }));
      const coming = events
        .filter(({ placeId, status }) => placeId === 'Merzig' && status === 'active')
        .filter((event) => occurrencesIn(event, ALWAYS, NOW).some((on) => effectiveEnd(on) > NOW));
      const filter = { placeId: 'Merzig', origin: null };
      expect(countAtPlace(save(new Programme(), events), filter, NOW)).toBe(coming.length);
    }),
  );
});

test('a calendar day has the dates that cover it, up to the horizon', () => {
  const someDay = fc.oneof(fc.integer({ min: -30, max: 100 }), fc.integer({ min: 83, max: 87 }));
  fc.assert(
    fc.property(someEvents, fc.array(someDay, { minLength: 10 }), (events, offsets) => {
      const programme = save(new Programme(), events);
      const { datesOn, countOn } = dayReader(programme, new Set(programme.listings.get('e0')), NOW);
      const dates = events
        .filter(({ id, status }) => id !== 'e0' && status === 'active')
        .flatMap((event) =>
          occurrencesIn(event, ALWAYS, NOW).map((date) => ({
            ...date,
            id: event.id,
            days: daysCovered(date),
          })),
        )
        .sort(byStartAndId);
      for (const day of offsets.map((offset) => addDays(dayOf(NOW), offset))) {
        const expected = dates.filter(({ days }) => days.includes(day)).map(nameOf);
        expect([countOn(day), [...datesOn(day)].map(nameOfDate)]).toEqual([
          expected.length,
          expected,
        ]);
      }
    }),
  );
});
