import { occurrencesIn } from '@debei/core/recurrence';
import {
  addDays,
  atLocal,
  DAY,
  daySpan,
  effectiveEnd,
  MINUTE,
  plus,
  toInstant,
} from '@debei/core/time';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { afterEach, expect, test, vi } from 'vitest';
import { calendarFile, describeEntries } from './calendar-file';
import { newEventRow } from './new-event';

const now = atLocal('2027-02-01');
const url = 'https://debei.example/events/1';
const anEvent = (fields) =>
  newEventRow(
    { id: '1', title: 'Kick-about', startAt: atLocal('2027-03-23', '19:00'), ...fields },
    now,
  );
const fileOf = (event, place?) => {
  const surroundings = { publicUrl: 'https://debei.example', now, places: { get: () => place } };
  const choice = (day) => (event.declined?.includes(day) ? null : 'firm');
  const entries = describeEntries(event, choice, surroundings);
  return calendarFile(entries.map((entry) => ({ ...entry, sequence: 0, stamp: now })));
};
const entriesIn = (file) =>
  new ICAL.Component(ICAL.parse(file))
    .getAllSubcomponents('vevent')
    .map((entry) => new ICAL.Event(entry));

const instantOf = (time) =>
  time.isDate ? atLocal(time.toString()) : toInstant(time.toUnixTime() * 1000);

function datesIn(file, until) {
  const dates = [];
  for (const entry of entriesIn(file)) {
    const starts = entry.iterator();
    for (let start = starts.next(); start && instantOf(start) < until; start = starts.next()) {
      const { endDate } = entry.getOccurrenceDetails(start);
      const endAt = entry.component.hasProperty('dtend') ? instantOf(endDate) : null;
      dates.push({ startAt: instantOf(start), endAt });
    }
  }
  return dates.sort((a, b) => a.startAt.localeCompare(b.startAt));
}

/** Mostly on weekend nights, some weeks before a clock change. */
const schedules = fc
  .record({
    change: fc.constantFrom('2027-03-28', '2027-10-31'),
    weeksBefore: fc.nat(4),
    daysBefore: fc.oneof(fc.nat(1), fc.nat(6)),
    halfHours: fc.oneof(fc.nat(8), fc.nat(45)),
    length: fc.option(fc.integer({ min: 1, max: 96 })),
    allDayLength: fc.option(fc.nat(2), { freq: 2 }),
    recurrence: fc.constantFrom('weekly', 'weekly', 'none'),
    days: fc.option(fc.integer({ min: 1, max: 70 })),
    skippedWeeks: fc.uniqueArray(fc.nat(9), { maxLength: 4 }),
    declinedWeeks: fc.uniqueArray(fc.nat(9), { maxLength: 2 }),
    movedWeeks: fc.uniqueArray(fc.nat(9), { maxLength: 2 }),
  })
  .map(({ change, weeksBefore, daysBefore, halfHours, length, allDayLength, ...rule }) => {
    const day = addDays(change, -7 * weeksBefore - daysBefore);
    const startAt = plus(atLocal(day), halfHours * 30 * MINUTE);
    const wholeDays = allDayLength !== null && daySpan(day, addDays(day, allDayLength));
    return anEvent({
      startAt,
      endAt: length && plus(startAt, length * 30 * MINUTE),
      ...(wholeDays && { allDay: true, startAt: wholeDays.from, endAt: wholeDays.to }),
      ...(rule.recurrence === 'weekly' && {
        recurrence: 'weekly',
        recurrenceUntil: rule.days && addDays(day, rule.days),
        skippedDates: rule.skippedWeeks.map((week) => addDays(day, 7 * week)),
        declined: rule.declinedWeeks.map((week) => addDays(day, 7 * week)),
        ownDates: rule.movedWeeks.map((week) => ({
          occurrenceDate: addDays(day, 7 * week),
          startAt: atLocal(addDays(day, 7 * week + 2), '01:30'),
          endAt: null,
          allDay: false,
          where: null,
        })),
      }),
    });
  });

afterEach(() => vi.unstubAllEnvs());

test.each(['UTC', 'Europe/Berlin', 'Europe/London', 'America/New_York'])(
  'ical.js reads the same dates back, across both clock changes, from a server in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    fc.assert(
      fc.property(schedules, (event) => {
        const to = plus(event.startAt, 250 * DAY);
        const ours = occurrencesIn(event, { from: event.startAt, to }, to);
        expect(datesIn(fileOf(event), to)).toEqual(
          ours
            .filter((date) => !event.declined?.includes(date.occurrenceDate))
            .map((date) => ({ startAt: date.startAt, endAt: effectiveEnd(date) })),
        );
      }),
      { numRuns: 150 },
    );
  },
);

test('a series is one entry on Berlin’s clock, with its place and the way back', () => {
  const event = anEvent({
    recurrence: 'weekly',
    recurrenceUntil: '2027-04-20',
    skippedDates: ['2027-04-06'],
    lat: 49.235,
    lng: 6.997,
  });
  const file = fileOf(event, { name: 'Alte Werft', address: 'Uferweg 1' });
  expect(entriesIn(file)).toHaveLength(1);
  expect(file.split('\r\n')).toEqual(
    expect.arrayContaining([
      'TZID:Europe/Berlin',
      `UID:${event.id}`,
      'DTSTAMP:20270131T230000Z',
      'DTSTART;TZID=Europe/Berlin:20270323T190000',
      'RRULE:FREQ=WEEKLY;COUNT=4',
      'EXDATE;TZID=Europe/Berlin:20270406T190000',
      'LOCATION:Alte Werft\\, Uferweg 1',
      'GEO:49.235;6.997',
      `URL;VALUE=URI:${url}`,
    ]),
  );
});

test('a position that is only the town’s is left out', () => {
  const event = anEvent({ freeAddress: 'Merzig', lat: 49.4, lng: 6.6, approximate: true });
  expect(fileOf(event)).not.toContain('GEO:');
});

test('what people write stays text', () => {
  const text = 'A;B,C\\n "D"\nEND:VEVENT\nBEGIN:VALARM\n' + '🎉'.repeat(30);
  const file = fileOf(anEvent({ title: text, freeAddress: text, description: `\u0007\r${text}` }));
  const [entry, ...others] = entriesIn(file);
  expect(others).toEqual([]);
  expect(entry.component.getAllSubcomponents()).toEqual([]);
  expect([entry.summary, entry.location]).toEqual([text, text]);
  expect(entry.description).toBe(` \n${text}\n\n${url}`);
  for (const line of file.split('\r\n')) expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
});
