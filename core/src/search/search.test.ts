import fc from 'fast-check';
import { expect, test } from 'vitest';
import { EntrySet } from './entry-set';
import { SearchIndex } from './search-index';
import { WordIndex } from './word-index';

function searchIn(things) {
  const index = new SearchIndex();
  const all = things.map((thing) => ({
    id: thing.names[0],
    kinds: [],
    description: null,
    ...thing,
  }));
  for (const thing of all) index.add(thing);
  return (query) => {
    const matches = index.find(query, (_id, entry) => (all[entry].isOver ? undefined : all[entry]));
    return { ids: matches?.ids(1000), corrected: matches?.corrected };
  };
}

const search = searchIn([
  { names: ['Open Air am See', 'St. Wendel'] },
  {
    names: ['Jazznacht', 'Poststraße 4'],
    kinds: ['concert'],
    description: 'Mit „Ida Quenzel“ und Søren Größling.',
  },
  { names: ['Flohmarkt', 'Bahnhofstr. 1', 'Sankt Ingbert'] },
  { names: ['Zur Linde'], kinds: ['restaurant'] },
  { names: ['Standup & AC/DC', 'Volkshochschule'] },
  { names: ['Frühschoppen', 'Messe'] },
  { names: ['Kinoevent Ü30-Party'] },
  { names: ['Flomarkt'], isOver: true },
  {
    names: ['Kinderweihnachtsmärchen', 'Trierer Str. 4'],
    description: 'Von Jo Li, Dr. Yıldız und Pat O’Brien, zu Hip-Hop von U2. Ab Mühlstr. 2',
  },
]);

test.each([
  [
    'Open Air am See',
    ['open-air', 'openair', 'Openairs', 'Sankt Wendel', 'St.Wendel', 'stwendel', 'air in WND'],
  ],
  [
    'Jazznacht',
    [
      'jazz.',
      '"jazz"',
      'jazz nacht',
      'Jazznächte',
      'Poststr.',
      'poststra',
      'post straße',
      'konzert',
      'Konzerte',
      'concerts',
      'quenzel',
      'ida quenz',
    ],
  ],
  ['Flohmarkt', ['flohmärkte', 'Bahnhofstraße', 'St. Ingbert']],
  [
    'Kinderweihnachtsmärchen',
    ['Jo Li', 'dr yildiz', "O'Brien", 'obrien', 'hiphop', 'U2', 'Mühlstraße', 'Triererstr.'],
  ],
  ['Zur Linde', ['zu', 'restaurant', 'Restaurants', 'gaststätte']],
  ['Standup & AC/DC', ['stand-up', 'acdc', 'ac dc', 'vhs', '&']],
  ['Kinoevent Ü30-Party', ['event', 'ue30', 'parties', 'ü30party']],
])('%s is found as people type it', (title, queries) => {
  for (const query of queries) expect(search(query), query).toEqual({ ids: [title] });
});

test.each([
  ['jaznacht', 'Jazznacht', 'Jazznacht'],
  ['jazzncaht', 'Jazznacht', 'Jazznacht'],
  ['frühschopppen', 'Frühschoppen', 'Frühschoppen'],
  ['Jazz konzwrt', 'Jazz Konzert', 'Jazznacht'],
  ['quensel', 'Quenzel', 'Jazznacht'],
  ['grössleng', 'Größling', 'Jazznacht'],
  ['sorren', 'Søren', 'Jazznacht'],
  ['flomärkte', 'Flohmarkt', 'Flohmarkt'],
  ['flomarkt', 'Flohmarkt', 'Flohmarkt'],
  ['weinachtsmärchen', 'weihnachtsmärchen', 'Kinderweihnachtsmärchen'],
  ['hochshcule', 'hochschule', 'Standup & AC/DC'],
])('%s is one slip from %s, and says so', (query, corrected, title) => {
  expect(search(query)).toEqual({ ids: [title], corrected });
});

test.each(['essen', 'jaznaht', 'jazz linde', 'jaznacht linde', 'enzel', '.*', 'ü40'])(
  '%s finds nothing',
  (query) => {
    expect(search(query)).toEqual({ ids: [] });
  },
);

test('a title is found at every keystroke while it is typed', () => {
  const title = fc.string({
    unit: fc.constantFrom(...'aeouäÖüßsnré -', 'str', 'st '),
    maxLength: 15,
  });
  fc.assert(
    fc.property(title, fc.nat(15), (text, typed) => {
      fc.pre(text.slice(0, typed).trim() !== '');
      expect(searchIn([{ names: [text] }])(text.slice(0, typed).toUpperCase())).toEqual({
        ids: [text],
      });
    }),
    { numRuns: 500 },
  );
});

test('the word index gives exactly the entries that hold a needle', () => {
  const word = fc.string({ unit: fc.constantFrom(...'abc'), minLength: 1, maxLength: 4 });
  const edge = fc.constantFrom('', ' ');
  const texts = fc.array(fc.array(word), { maxLength: 400, size: 'max' });
  fc.assert(
    fc.property(texts, fc.tuple(edge, word, edge), (all, parts) => {
      const needle = parts.join('');
      const index = new WordIndex((text) => [...text.trim()]);
      all.forEach((words, entry) => words.forEach((each) => index.add(each, entry)));
      const holding = all.flatMap((words, entry) =>
        ` ${words.join(' ')} `.includes(needle) ? entry : [],
      );
      expect(index.collect([needle], new EntrySet(all.length)).first(Infinity)).toEqual(holding);
    }),
  );
});

test('a word keeps its entries beyond the first 65,536', () => {
  const entries = [0, 65_535, 65_536, 65_537, 131_073, 300_000];
  const index = new WordIndex(() => []);
  for (let entry = 0; entry <= 300_000; entry++) {
    index.add('everywhere', entry);
    if (entries.includes(entry)) index.add('rare', entry);
  }
  expect(index.collect([' rare '], new EntrySet(300_001)).first(Infinity)).toEqual(entries);
  expect(index.countOf('everywhere')).toBe(300_001);
});

test('a word is found from each of its slips', () => {
  const [words, letters] = [fc.stringMatching(/^[a-z]{3,12}$/), fc.stringMatching(/^[a-z]?$/)];
  fc.assert(
    fc.property(words, fc.nat(12), letters, fc.nat(1), (word, at, typed, lost) => {
      const index = new WordIndex(() => []);
      index.add(word, 0);
      expect(index.wordsLike(word.slice(0, at) + typed + word.slice(at + lost))).toContain(word);
    }),
  );
});
