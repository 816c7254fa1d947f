import fc from 'fast-check';
import { expect, test } from 'vitest';
import { firstName, lengthOf, matchesSearch, searchText, searchWords, shorten } from './text';

const finds = (query, text) => matchesSearch(searchText(text), searchWords(query));

test('length counts code points after trimming and NFC', () => {
  expect(lengthOf('  u\u0308🎉 ')).toBe(2);
});

test('shortened text fits its limit, and text that fits stays whole', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.integer({ min: 1, max: 12 }), (text, max) => {
      expect(lengthOf(shorten(text, max))).toBeLessThanOrEqual(max);
      if (lengthOf(text) <= max) expect(shorten(text, max)).toBe(text.trim().normalize());
    }),
  );
});

test.each(['überherrn', 'ueberherrn', 'uberherrn', 'STRASSENFEST', 'überh straße'])(
  '"%s" finds Straßenfest Überherrn',
  (query) => expect(finds(query, 'Straßenfest Überherrn')).toBe(true),
);

test.each(['%', 'stra.en', 'str*', '_', 'überherrn konzert'])('"%s" does not', (query) =>
  expect(finds(query, 'Straßenfest Überherrn')).toBe(false),
);

test('the second half of a compound is found, even when it starts with e', () => {
  expect(finds('event', 'Kinoevent')).toBe(true);
});

test('a title is found at every keystroke while it is typed', () => {
  const title = fc.string({
    unit: fc.constantFrom(...'aeouäÖüßsné '),
    minLength: 1,
    maxLength: 15,
  });
  fc.assert(
    fc.property(title, fc.nat(15), (text, typed) => {
      expect(finds(text.slice(0, typed).toUpperCase(), text)).toBe(true);
    }),
  );
});

test('a first name drops the surname, but not the number of an unnamed guest', () => {
  const names = [' Mara Klein', 'Guest 504', 'Lea 1. FC', 'Samir'];
  expect(names.map(firstName)).toEqual(['Mara', 'Guest 504', 'Lea', 'Samir']);
});
