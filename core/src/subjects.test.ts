import { expect, test } from 'vitest';
import { CATEGORY_GRADIENTS } from './category-gradients';
import { lookOf } from './subjects';

test.each([
  ['Fußball am Mittwoch', 'sport', 'football'],
  ['Feierabendkick', 'other', 'football'],
  ['1. FC Hügel – SV Tal', 'sport', 'football'],
  ['Tischtennis beim FC Hügel', 'sport', 'tableTennis'],
  ['Lenas 30. GEBURTSTAG', 'other', 'birthday'],
  ['Geburtstagsparty', 'nightlife', 'birthday'],
  ['Weihnachtsmarkt', 'festival', 'christmas'],
  ['Schachturnier', 'games', 'chess'],
  ['Fruehstueck bei Mara', 'food', 'coffee'],
  ['SV Tal – SV Hügel', 'sport', 'contest'],
  ['Stadtlauf', 'sport', 'running'],
  ['Laufrunde am Staden', 'sport', 'running'],
  ['Konzert zu Mozarts Geburtstag', 'concert', null],
  ['Jazz im Biergarten', 'concert', null],
  ['Skaten am Schacht', 'other', null],
  ['Treffpunkt am Markt', 'other', null],
  ['Trauerfeier', 'other', null],
  ['Adventure', 'other', null],
] as const)('%s, as %s, is drawn as %s', (title, category, subject) => {
  expect(lookOf(title, category).subject).toBe(subject);
});

test('a named category keeps its colours, and "other" takes those of its subject', () => {
  expect(lookOf('Birthday', 'food').gradient).toBe(CATEGORY_GRADIENTS.food);
  expect(lookOf('Birthday', 'other').gradient).toBe(CATEGORY_GRADIENTS.festival);
  expect(lookOf('Something', 'other').gradient).toBe(CATEGORY_GRADIENTS.other);
});
