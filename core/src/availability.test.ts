import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { bestOverlap, freeOn, isCurrent, presetOf, PRESETS, proposeTime } from './availability';
import { atLocal, MINUTE, plus } from './time';

const at = (moment: string) => atLocal(`2027-06-${moment.slice(0, 2)}`, moment.slice(3));
const span = (from: string, to: string) => ({ from: at(from), to: at(to) });
const minutes = (min: number, max: number) => fc.integer({ min, max }).map((n) => n * MINUTE);
const instants = minutes(0, 525_600).map((ms) => plus(atLocal('2027-01-01'), ms));
const tonight = span('01 18:00', '02 04:00');

describe('today and tonight', () => {
  it('have not ended when they are chosen, and are known by their names', () => {
    fc.assert(
      fc.property(instants, fc.constantFrom('today', 'tonight'), (now, preset) => {
        const chosen = PRESETS[preset](now);
        expect([isCurrent(chosen, now), presetOf(chosen, now)]).toEqual([true, preset]);
      }),
    );
  });

  it('is still tonight after midnight', () => {
    expect(presetOf(tonight, at('02 03:59'))).toBe('tonight');
  });
});

describe('freeOn', () => {
  it('keeps tonight off tomorrow until tomorrow has come', () => {
    expect(freeOn(tonight, '2027-06-01', at('01 12:00'))).toEqual(tonight);
    expect(freeOn(tonight, '2027-06-02', at('01 12:00'))).toBeNull();
    expect(freeOn(tonight, '2027-06-02', at('02 01:00'))).toEqual(span('02 01:00', '02 04:00'));
    expect(freeOn(tonight, '2027-06-02', at('02 04:00'))).toBeNull();
  });

  it('gives each day its part of a longer range', () => {
    const parts = ['03', '04', '05', '06', '07'].map((day) =>
      freeOn(span('04 17:00', '06 15:00'), `2027-06-${day}`, at('01 12:00')),
    );
    expect(parts).toEqual([
      null,
      span('04 17:00', '05 04:00'),
      span('05 04:00', '06 04:00'),
      span('06 04:00', '06 15:00'),
      null,
    ]);
  });
});

describe('proposeTime', () => {
  it.each([
    ['from its start', tonight, '01 12:00', span('01 18:00', '01 21:00')],
    ['with notice once it has begun', tonight, '01 19:07', span('01 19:45', '01 22:45')],
    [
      'no longer than they are free',
      span('01 15:00', '01 16:00'),
      '01 12:00',
      span('01 15:00', '01 16:00'),
    ],
    [
      'in the evening of a whole day',
      span('05 00:00', '06 00:00'),
      '01 12:00',
      span('05 18:00', '05 21:00'),
    ],
    [
      'in the morning of half a day',
      span('06 04:00', '06 15:00'),
      '01 12:00',
      span('06 10:00', '06 13:00'),
    ],
    [
      'not at night for someone free today',
      span('01 00:00', '02 00:00'),
      '01 01:00',
      span('01 18:00', '01 21:00'),
    ],
    ['at night for someone free tonight', tonight, '02 01:00', span('02 01:30', '02 04:00')],
  ])('proposes a time %s', (_name, free, now, expected) => {
    expect(proposeTime(free, at(now))).toEqual(expected);
  });

  it('always gives a time that can be saved, inside the free time if there is room', () => {
    fc.assert(
      fc.property(instants, minutes(-3000, 3000), minutes(1, 4000), (now, offset, length) => {
        const free = { from: plus(now, offset), to: plus(now, Math.max(offset, 0) + length) };
        const { from, to } = proposeTime(free, now);
        expect(now < from && from < to && free.from <= from).toBe(true);
        expect(to <= free.to || free.to <= plus(now, 45 * MINUTE)).toBe(true);
      }),
    );
  });
});

describe('bestOverlap', () => {
  it('finds when the most people are free together', () => {
    const times = [span('01 12:00', '01 14:00'), tonight, span('01 16:00', '01 22:00')];
    expect(bestOverlap(times)).toEqual({
      span: span('01 18:00', '01 22:00'),
      among: times.slice(1),
    });
    expect(bestOverlap([])).toBeNull();
  });
});
