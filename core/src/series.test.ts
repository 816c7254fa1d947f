import fc from 'fast-check';
import { expect, test } from 'vitest';
import { answersOn, carryAnswers } from './answers';
import { END_OF_TIME, occurrenceOn, occurrencesIn, START_OF_TIME } from './recurrence';
import { changedFromNow, withDate } from './series';
import { addDays, atLocal, DAY, HOUR, plus } from './time';

const WEEKS = 10;
const at = (freeAddress) => ({
  placeId: null,
  freeAddress,
  town: null,
  lat: null,
  lng: null,
  approximate: false,
});
const weekly = (day, fields = {}) => ({
  startAt: atLocal(day, '19:00'),
  endAt: null,
  allDay: false,
  recurrence: 'weekly',
  recurrenceUntil: null,
  skippedDates: [],
  ownDates: [],
  hostId: 'host',
  ...at('Hall'),
  ...fields,
});
const allDates = (series, now) =>
  occurrencesIn(series, { from: START_OF_TIME, to: END_OF_TIME }, now);

const week = fc.nat(WEEKS - 1);
const days = fc.integer({ min: -3, max: 3 });
const place = fc.constantFrom('Hall', 'Park', 'Pub');
const anyStep = fc.oneof(
  fc.record({ hours: fc.nat(250) }),
  fc.record({ days, time: fc.constantFrom('10:00', '19:00', '21:30') }),
  fc.record({ place }),
  fc.record({ week, days, time: fc.constant('16:15') }),
  fc.record({ week, place }),
  fc.record({ week, skip: fc.constant(true) }),
);

test('any run of edits gives the weeks, answers and skips of a plain list of dates', () => {
  fc.assert(
    // The ten weeks pass spring's clock change.
    fc.property(fc.array(anyStep, { minLength: 5, maxLength: 25 }), (steps) => {
      const list = Array.from({ length: WEEKS }, (_, index) => ({
        guest: `guest ${index}`,
        day: addDays('2027-03-02', index * 7),
        time: '19:00',
        place: 'Hall',
        ownStart: null,
        ownPlace: null,
        isSkipped: false,
      }));
      const usualStart = (date) => atLocal(date.day, date.time);
      const startOf = (date) => date.ownStart ?? usualStart(date);
      let now = atLocal('2027-03-01');
      let series = weekly(list[0].day, { recurrenceUntil: addDays(list.at(-1).day, 1) });
      let answers = list.map(({ guest, day }) => ({
        userId: guest,
        occurrenceDate: day,
        answer: 'going',
      }));

      for (const step of steps) {
        const toCome = list.slice(
          list.findLastIndex((date) => startOf(date) <= now || usualStart(date) <= now) + 1,
        );
        const date = list[step.week];
        if (step.hours !== undefined) now = plus(now, step.hours * HOUR);
        else if (date) {
          const startAt = step.time
            ? atLocal(addDays(date.day, step.days), step.time)
            : startOf(date);
          if (!toCome.includes(date) || startAt <= now || date.isSkipped) continue;
          if (step.time) date.ownStart = startAt;
          if (step.place) date.ownPlace = step.place === date.place ? null : step.place;
          date.isSkipped = Boolean(step.skip);
          series = step.skip
            ? { ...series, skippedDates: [...series.skippedDates, date.day] }
            : withDate(series, date.day, {
                ...series,
                startAt,
                ...at(date.ownPlace ?? date.place),
              });
        } else if (toCome[0]) {
          const day = addDays(toCome[0].day, step.days ?? 0);
          const edit = step.time
            ? {
                startAt: atLocal(day, step.time),
                recurrenceUntil: addDays(series.recurrenceUntil, step.days),
              }
            : at(step.place);
          if (edit.startAt <= now || list.some((each) => !toCome.includes(each) && each.day >= day))
            continue;
          const { after, shift } = changedFromNow(series, { ...series, ...edit }, now);
          answers = carryAnswers(answers, series, after, shift);
          series = after;
          for (const each of toCome) {
            Object.assign(each, {
              day: addDays(each.day, step.days ?? 0),
              time: step.time ?? each.time,
            });
            if (each.ownPlace === step.place) each.ownPlace = null;
          }
          for (const each of list) if (step.place && startOf(each) > now) each.place = step.place;
        }

        const described = (each) =>
          `${each.startAt} ${{ ...series, ...each }.freeAddress} ${[...answersOn(answers, each.occurrenceDate).keys()]}`;
        const dates = allDates(series, END_OF_TIME);
        expect(dates.map(described).sort()).toEqual(
          list
            .filter((each) => !each.isSkipped)
            .map((each) => `${startOf(each)} ${each.ownPlace ?? each.place} ${each.guest}`)
            .sort(),
        );
        expect(dates.map((each) => each.startAt)).toEqual(dates.map((each) => each.startAt).sort());
        expect(dates.map((each) => occurrenceOn(series, each.occurrenceDate, END_OF_TIME))).toEqual(
          dates,
        );
      }
    }),
  );
});

test('years of history are one entry for each change', () => {
  const series = weekly('2024-01-02');
  const now = atLocal('2027-06-02');
  const { after } = changedFromNow(series, { ...series, ...at('Park') }, now);
  expect(after.ownDates).toMatchObject([{ weeks: 179, where: { freeAddress: 'Hall' } }]);
  expect(allDates(after, now).map((date) => date.startAt)).toEqual(
    allDates(series, now).map((date) => date.startAt),
  );
});

test.each([
  ['the first Wednesday', '2027-06-02', 1, ['2027-06-16', '2027-06-23']],
  ['the next Wednesday', '2027-06-16', 1, ['2027-06-16', '2027-06-23']],
  ['a Sunday', '2027-06-20', 5, ['2027-06-20', '2027-06-27']],
  ['a Monday that is over this week', '2027-05-31', -1, ['2027-06-15', '2027-06-21', '2027-06-28']],
  ['next week’s Monday', '2027-06-21', -1, ['2027-06-21', '2027-06-28']],
])('on the third Monday night, Tuesdays move to %s', (_, start, shift, coming) => {
  const [series, now] = [weekly('2027-06-01'), atLocal('2027-06-14', '23:00')];
  const change = changedFromNow(series, weekly(start), now);
  const dates = occurrencesIn(change.after, { from: START_OF_TIME, to: plus(now, 14 * DAY) }, now);
  expect(dates.map((date) => date.occurrenceDate)).toEqual(['2027-06-01', '2027-06-08', ...coming]);
  expect(change.shift).toBe(shift);
});
