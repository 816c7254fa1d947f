import { expect, test } from 'vitest';
import { parseDegrees, splitDegrees } from './degrees';

test.each(['49.235', '49,235', ' 49,235° N ', '+49.235'])('%s is read as degrees', (written) => {
  expect(parseDegrees(written)).toBe(49.235);
});

test.each(['', 'north', '49,2,3', '49.235 S', "49°14'"])('%s is not guessed at', (written) => {
  expect(parseDegrees(written)).toBeNaN();
});

test.each(['49.235, 6.997', '49,235 6,997', '49,235;6,997', '49.235,6.997', '49,235° N, 6,997° O'])(
  '%s is a pair',
  (written) => expect(splitDegrees(written)?.map(parseDegrees)).toEqual([49.235, 6.997]),
);

test('one number with a decimal comma is no pair', () => {
  expect(splitDegrees('49,235')).toBeNull();
});
