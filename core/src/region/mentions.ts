import type { Position } from '../distance';
import { LOCALITIES } from './localities';
import { NEIGHBOURS } from './neighbours';
import { nameKey, spellingsOf, TOWNS, wordsOf } from './towns';

/** The centre of a town, or of one of its localities. */
export interface Centre extends Position {
  town: string;
}
interface KnownName {
  key: string;
  kind: 'town' | 'locality' | 'neighbour';
  /** More than one where towns share a locality's name. */
  centres: Centre[];
  /** Read from "Merziger Stadthalle". A club's or a family's house may have such a name anywhere. */
  isAdjective?: true;
}
export interface Mention extends KnownName {
  /** Nothing but names and a postcode stands between the same commas. */
  standsAlone: boolean;
}
export interface Reading {
  postcodes: string[];
  mentions: Mention[];
  /** What else stands between the commas, without spaces: "vapiano", "bahnhofstr22". */
  phrases: string[];
  /** The whole text, with a space before and after each word. */
  words: string;
  /** As it was written. */
  lastWord: string;
}

const wordSet = (text: string): Set<string> => new Set(wordsOf(text));

/** "Am Homburg", "Alte Schmelz" and "Bad Homburg" are not the towns. */
const BEFORE_NAMESAKE = wordSet('am im zum zur der dem den alte alten bad');
/** Nor is "St.-Barbara-Straße" the village. */
const AFTER_NAMESAKE = wordSet('Straße Weg Platz Allee Gasse Ring Ufer Pfad');
/** What a town has of its own. A hotel, a pub or a street may be named after any town. */
export const FACILITY =
  /(?:halle|stadion|(?:sport|rasen|fest|markt|schloss)platz|(?:rat|burger)haus|(?:sport|club)heim|(?:frei|hallen)bad|stadtpark|(?:alt|innen)stadt|fussgangerzone|^schloss|^burg)$/;
const FILLERS = wordSet('in bei OT D DE Saar Saarland Deutschland Germany');

/** Localities that are everyday words, or better known elsewhere: they count only with their town. */
export const NEEDS_TOWN = new Set(
  `Altstadt Bergen Borg Bosen Britten Eisen Elm Erbringen Felsberg Fitten Holz Hoof Ihn Kastel
  Maybach Pachten Picard Saal Scheuern Sprengen St.Barbara St.Nikolaus Steinberg Wahlen Weiler
  Weiten Büdingen Düren Fürth Schaffhausen Ballern Rech Scheiden Schüren St.Johann`
    .split(/\s+/)
    .map(nameKey),
);

/** Neighbours that only their postcode tells from an everyday word. */
const NEEDS_POSTCODE = wordSet(
  'Bann Bissen Brücken Diesen Fell Föhren Igel Kenn Kirchberg Kordel Speicher Strassen',
);

const NAMES = new Map<string, KnownName>();
function register(name: string, kind: KnownName['kind'], centre: Centre): void {
  const key = nameKey(name);
  NAMES.set(key, { key, kind, centres: [...(NAMES.get(key)?.centres ?? []), centre] });
}
for (const { name, ...centre } of LOCALITIES) register(name, 'locality', centre);
for (const town of TOWNS) {
  const centre = { town: town.name, lat: town.lat, lng: town.lng };
  for (const name of spellingsOf(town)) register(name, 'town', centre);
}
/** Ramstein-Miesenbach goes by "Ramstein". Short or French first parts can mean other things. */
function registerFirstPart(name: string, kind: KnownName['kind'], centre: Centre): void {
  const [firstPart] = /^\p{L}{8,}(?=-\p{Lu}\p{L}+$)/u.exec(name) ?? [];
  if (firstPart && !NAMES.has(nameKey(firstPart))) register(firstPart, kind, centre);
}
for (const { name, ...centre } of LOCALITIES) registerFirstPart(name, 'locality', centre);
for (const { name: town, names, postcodes, lat, lng } of NEIGHBOURS) {
  if (NEEDS_POSTCODE.has(nameKey(town))) continue;
  for (const name of names) register(name, 'neighbour', { town, lat, lng });
  const isGerman = postcodes[0]?.length === 5;
  if (isGerman) registerFirstPart(town, 'neighbour', { town, lat, lng });
}
const LONGEST_NAME = Math.max(...[...NAMES.keys()].map((key) => key.split(' ').length));

/** The town of "Merziger" or "Dillinger". */
function townOfAdjective(key: string): KnownName | undefined {
  const town = ['', 'en']
    .map((ending) => NAMES.get(key.replace(/er$/, ending)))
    .find((name) => name?.kind === 'town');
  return town && { ...town, isAdjective: true };
}

function nameAt(words: string[], start: number): { name: KnownName; end: number } | null {
  if (BEFORE_NAMESAKE.has(words[start - 1] ?? '')) return null;
  for (let end = Math.min(start + LONGEST_NAME, words.length); end > start; end--) {
    const key = words.slice(start, end).join(' ');
    const name = NAMES.get(key) ?? (FACILITY.test(words[end] ?? '') && townOfAdjective(key));
    if (!name) continue;
    // In "Homburg Platz der Einheit" the street only begins after the town.
    const endsStreet =
      AFTER_NAMESAKE.has(words[end] ?? '') && !/^de[rs]$/.test(words[end + 1] ?? '');
    return endsStreet ? null : { name, end };
  }
  return null;
}

/** "Nähe" separates too, or "Neunkirchen Nähe Zoo" would be the village Neunkirchen (Nahe). */
const SEPARATOR = /[,;|·\n]|\s[-–—]\s|\bn(?:ä|ae?)he\s(?=\D)/i;

/** "Theley, Landkreis St. Wendel" is not in the town of St. Wendel. */
const DISTRICT =
  /(^|[\s,(/])(?:Landkreis|Kreis|Lk\.?|Regionalverband) (?:Merzig-Wadern|Neunkirchen|Saarlouis|S(?:ank)?t\.? ?Wendel|Saarbr(?:ü|ue?)cken)/gi;

/** That district's Neunkirchen is the village on the Nahe. */
const ON_THE_NAHE =
  /(?<=Neunkirchen)(?=\W{1,3}(?:(?:Landkreis|Kreis|Lk\.?) S(?:ank)?t\.? ?Wendel|WND\b))/i;

/** Picks the postcodes and the whole names of towns and localities out of free text. */
export function readMentions(text: string): Reading {
  const reading: Reading = {
    postcodes: [],
    mentions: [],
    phrases: [],
    words: ` ${nameKey(text)} `,
    lastWord: text.match(/[\p{L}\d]+/gu)?.at(-1) ?? '',
  };
  const local = text.normalize('NFC').replace(ON_THE_NAHE, '/Nahe,').replace(DISTRICT, '$1');
  for (const part of local.split(SEPARATOR)) {
    // Folding reads "ue" as "ü", which would make Neuenkirchen our Neunkirchen.
    const words = wordsOf(part.replace(/\bneu(?=en)/gi, '$& '));
    const names: KnownName[] = [];
    let phrase = '';
    let next = 0;
    words.forEach((word, index) => {
      if (index < next) return;
      const found = nameAt(words, index);
      if (found) {
        names.push(found.name);
        next = found.end;
      } else if (/^\d{5}$/.test(word)) reading.postcodes.push(word);
      else if (!FILLERS.has(word)) phrase += word;
    });
    for (const name of names) reading.mentions.push({ ...name, standsAlone: !phrase });
    if (phrase) reading.phrases.push(phrase);
  }
  return reading;
}
