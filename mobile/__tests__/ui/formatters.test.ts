import { act, renderHook } from '@testing-library/react-native';
import { useFormat } from '@/hooks/useFormat';
import { createFormatters } from '@/locales/formatters';
import { i18n } from '@/locales/i18n';

const [de, en] = ['de', 'en'].map((locale) =>
  createFormatters(locale, i18n.getFixedT(locale), '2027-01-07'),
);

afterEach(() => jest.useRealTimers());

test.each([
  [0, '0,1', '0.1'],
  [1.23, '1,2', '1.2'],
  [9.97, '10', '10'],
  [21.4, '21', '21'],
  [6123.5, '6.124', '6,124'],
])('%d km reads %s km', (km, german, english) => {
  expect([de.distance(km), en.distance(km)]).toEqual([`${german}\u00A0km`, `${english}\u00A0km`]);
});

test('a list of names counts those it leaves out', () => {
  expect(de.names([])).toBe('');
  expect(de.names(['Mara'])).toBe('Mara');
  expect(de.names(['Mara', 'Jonas'])).toBe('Mara und Jonas');
  expect(de.names(['Du', 'Mara'], 23)).toBe('Du, Mara und 21 weitere');
  expect(en.names(['Mara', 'Jonas', 'Lea', 'Samir'])).toBe('Mara, Jonas, Lea and 1 other');
});

test('tomorrow becomes today at midnight in Saarland', () => {
  jest.useFakeTimers({ now: new Date('2027-06-11T21:59:30Z') });
  const { result } = renderHook(useFormat);
  expect(result.current.dayHeading('2027-06-12')).toBe('Tomorrow');
  act(() => jest.advanceTimersByTime(60_000));
  expect(result.current.dayHeading('2027-06-12')).toBe('Today');
});
