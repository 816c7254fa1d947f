/** Here rather than in Jest, which would first transpile megabytes of locale data. */
import { atLocal, timeOf } from '@debei/core/time';
import { beforeAll, expect, it, vi } from 'vitest';

beforeAll(async () => {
  // The parts of Intl that the app takes from Hermes as they are.
  vi.stubGlobal('Intl', { Collator: Intl.Collator });
  await import('../../mobile/locales/polyfills');
});

it('gives phones the region’s clock, on both sides of its changes', () => {
  expect(atLocal('2027-03-23', '19:00')).toBe('2027-03-23T18:00:00.000Z');
  expect(atLocal('2027-03-28', '02:30')).toBe('2027-03-28T01:30:00.000Z');
  expect(atLocal('2027-10-31', '02:30')).toBe('2027-10-31T00:30:00.000Z');
  expect(timeOf('2027-06-11T22:30:00.000Z')).toBe('00:30');
});

it.each([
  ['de', '1.234,5'],
  ['en', '1,234.5'],
])('gives phones the numbers and plurals of "%s"', (locale, written) => {
  expect(new Intl.NumberFormat(locale).format(1234.5)).toBe(written);
  expect(new Intl.PluralRules(locale).select(1)).toBe('one');
  expect(new Intl.PluralRules(locale).select(2)).toBe('other');
});
