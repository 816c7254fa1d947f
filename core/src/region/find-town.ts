/** Which town an address means, and which part of it. Nothing rather than a guess. */
import type { Position } from '../distance';
import landmarks from './data/landmarks.json' with { type: 'json' };
import postcodeTowns from './data/postcodes.json' with { type: 'json' };
import { isElsewhere, namesFarPlace } from './elsewhere';
import { NEEDS_TOWN, type Centre, type Mention, type Reading } from './mentions';
import { NEIGHBOURS } from './neighbours';
import { nameKey, townNamed } from './towns';

const TOWN_BY_POSTCODE = new Map(postcodeTowns.map(({ code, town }) => [code, town]));
const LANDMARKS = landmarks.map((landmark) => ({
  ...landmark,
  key: ` ${nameKey(landmark.name)} `,
}));

/** As on number plates. These stand for a district too, so any other name outweighs them. */
const SHORT_FORMS = new Map([
  ['SB', 'Saarbrücken'],
  ['Sbr', 'Saarbrücken'],
  ['SLS', 'Saarlouis'],
  ['NK', 'Neunkirchen'],
  ['HOM', 'Homburg'],
  ['IGB', 'St. Ingbert'],
  ['MZG', 'Merzig'],
  ['WND', 'St. Wendel'],
]);

/** Saarland's ranges, which also hold the codes of post boxes and large recipients. */
const isRegional = (code: string): boolean =>
  (code >= '66001' && code <= '66459') || (code >= '66511' && code <= '66839');

export const single = <T>(items: T[]): T | undefined => (items.length === 1 ? items[0] : undefined);

/** The one town that all these names point to. */
function sharedTown(mentions: Pick<Mention, 'centres'>[]): string | undefined {
  const [first = [], ...others] = mentions.map(({ centres }) => centres.map(({ town }) => town));
  return single(first.filter((town) => others.every((towns) => towns.includes(town))));
}

/** By a whole postcode, or by a name that fits the code: the French Forbach's starts with 57. */
function neighbourWith(code: string, mentions: Mention[]): string | undefined {
  const fitting = NEIGHBOURS.filter(({ postcodes }) =>
    postcodes.some((each) => code.startsWith(each)),
  );
  const named = fitting.filter(({ name }) =>
    mentions.some(({ centres }) => centres[0]?.town === name),
  );
  const last = mentions.at(-1)?.centres[0]?.town;
  const byCode = single(fitting.filter(({ postcodes }) => postcodes.includes(code)));
  return (single(named) ?? named.find(({ name }) => name === last) ?? byCode)?.name;
}

function nameOfTown(reading: Reading): string | undefined {
  const { postcodes, mentions, words } = reading;
  const byPostcode = postcodes.map((code) => TOWN_BY_POSTCODE.get(code)).find(Boolean);
  if (byPostcode) return byPostcode;
  const otherCode = postcodes.find((code) => !isRegional(code));
  if (otherCode) return neighbourWith(otherCode, mentions);
  if (isElsewhere(reading)) return undefined;

  // "Sparkasse Saarbrücken, Völklingen" is in Völklingen: a name on its own outweighs the others.
  const telling = mentions.filter(({ key }) => !NEEDS_TOWN.has(key));
  const names = telling.filter(({ isAdjective }) => !isAdjective);
  for (const group of [names.filter(({ standsAlone }) => standsAlone), names]) {
    const ofKind = (wanted: Mention['kind']): Mention[] =>
      group.filter(({ kind }) => kind === wanted);
    const town = sharedTown(ofKind('town')) ?? sharedTown(ofKind('neighbour')) ?? sharedTown(group);
    if (town) return town;
  }
  const named = LANDMARKS.filter(({ key, needsTown }) => !needsTown && words.includes(key));
  if (named.length > 0) return sharedTown(named.map((centre) => ({ centres: [centre] })));
  if (namesFarPlace(reading)) return undefined;
  return mentions.length > 0 ? sharedTown(telling) : SHORT_FORMS.get(reading.lastWord);
}

/** One of Saarland's, or a neighbour. */
export function findTown(reading: Reading): (Position & { name: string }) | undefined {
  const name = nameOfTown(reading);
  return name ? (townNamed(name) ?? NEIGHBOURS.find((town) => town.name === name)) : undefined;
}

export const findLocality = ({ mentions }: Reading, town: string): Centre | undefined =>
  mentions
    .filter(
      ({ kind, key, standsAlone }) => kind === 'locality' && (standsAlone || !NEEDS_TOWN.has(key)),
    )
    .sort((a, b) => Number(b.standsAlone) - Number(a.standsAlone))
    .flatMap(({ centres }) => centres)
    .find((centre) => centre.town === town);

export const findLandmark = ({ words }: Reading, town: string): Centre | undefined =>
  LANDMARKS.find((landmark) => landmark.town === town && words.includes(landmark.key));
