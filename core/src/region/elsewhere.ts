/** Tells an address far away that holds one of our names. */
import { groupBy } from '../collections';
import farNames from './data/far-names.json' with { type: 'json' };
import farTowns from './data/far-towns.json' with { type: 'json' };
import { FACILITY, type Mention, type Reading } from './mentions';
import { nameKey, wordsOf } from './towns';

const FAR_KEYS = farNames.map(nameKey);
const FAR_CITIES = new Set(FAR_KEYS.filter((key) => !key.includes(' ')));
const FAR_NAMESAKES = FAR_KEYS.filter((key) => key.includes(' ')).map((key) => ` ${key} `);
/** Each with those of our names that a part of it has too. */
const FAR_TOWNS = farTowns.map((names) => {
  const [key = '', ...namesakes] = names.map(nameKey);
  return { key, namesakes };
});
const FAR_TOWN_PHRASES = new Map(FAR_TOWNS.map(({ key }) => [key.replaceAll(' ', ''), key]));
const FAR_TOWNS_WITH = groupBy(
  FAR_TOWNS.flatMap(({ key, namesakes }) => namesakes.map((name) => ({ name, town: ` ${key} ` }))),
  ({ name }) => name,
);
/** "Forbach (Baden)" and "Sulzbach/Taunus" are not ours. */
const FAR_REGIONS = wordsOf(`Baden Württemberg Württ Schwarzwald Murgtal Enzkreis Bayern Franken
  Oberpfalz Hessen Taunus Odenwald Westerwald Siegerland NRW Sachsen Thüringen Donau Main Murr Österreich`);

/** Far towns whose names our villages give to a field or a lane. */
const FIELD_NAMES = wordsOf('Brühl Bühl Weingarten');

function hasFarName({ words, phrases, mentions }: Reading): boolean {
  const unlinked = words.replace(/ (?:im|in|am|an der|a d|a) /g, ' ');
  return (
    FAR_NAMESAKES.some((key) => words.includes(key)) ||
    FAR_REGIONS.some((region) => phrases.at(-1) === region && words.endsWith(` ${region} `)) ||
    mentions.some(({ key }) =>
      FAR_REGIONS.some((region) => unlinked.includes(` ${key} ${region} `)),
    ) ||
    (phrases.some((phrase) => FAR_CITIES.has(phrase)) &&
      !mentions.some(({ kind, standsAlone }) => kind !== 'locality' && standsAlone))
  );
}

function isInFarTown({ words, phrases, mentions }: Reading): boolean {
  // Oranienburg has a Friedrichsthal of its own.
  const isTheirs = ({ key }: Mention): boolean =>
    FAR_TOWNS_WITH.get(key)?.some(({ town }) => words.includes(town)) ?? false;
  if (mentions.length > 0 && mentions.every(isTheirs)) return true;

  // An address ends in its town: "Hotel Merzig, Celle" is far, and "Celle, Merzig" is a pub of ours.
  const town = FAR_TOWN_PHRASES.get(phrases.at(-1) ?? '');
  if (!town) return false;
  const at = (key: string): number => words.lastIndexOf(` ${key} `);
  const isOurs = ({ key, kind, standsAlone }: Mention): boolean =>
    standsAlone ||
    // "Sportplatz Merzig, Brühl"
    (kind === 'town' && FIELD_NAMES.includes(town) && FACILITY.test(words.slice(0, at(key))));
  return mentions.every(
    (mention) =>
      at(mention.key) < at(town) && (!isOurs(mention) || FAR_TOWNS_WITH.has(mention.key)),
  );
}

export const isElsewhere = (reading: Reading): boolean =>
  hasFarName(reading) || isInFarTown(reading);

/** Anywhere in the text. That is too little against one of our names, and enough against a mere hint. */
export const namesFarPlace = ({ words }: Reading): boolean =>
  words
    .split(' ')
    .some(
      (word) =>
        FAR_CITIES.has(word) ||
        FAR_REGIONS.includes(word) ||
        (FAR_TOWN_PHRASES.has(word) && !FIELD_NAMES.includes(word) && !FACILITY.test(word)),
    );
