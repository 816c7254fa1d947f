import { haversineKm, type Position } from '../distance';
import postcodeTowns from './data/postcodes.json' with { type: 'json' };
import { readMentions, type Centre, type Mention, type Reading } from './mentions';
import { nameKey, townNamed } from './towns';

export interface KnownPlace extends Position {
  readonly name: string;
  readonly address: string;
  readonly town: string | null;
  readonly approximate?: boolean;
}
export interface LocatedAddress extends Position {
  town: string;
  /** The centre of a town or locality, not the address itself. */
  approximate: boolean;
}

const TOWN_BY_POSTCODE = new Map(postcodeTowns.map(({ code, town }) => [code, town]));

/** Saarland's ranges, which also hold the codes of post boxes and large recipients. */
const isRegional = (code: string): boolean =>
  (code >= '66001' && code <= '66459') || (code >= '66511' && code <= '66839');

/** Localities that are everyday words, or better known elsewhere: they count only with their town. */
const NEEDS_TOWN = new Set(
  `Altstadt Bergen Borg Bosen Britten Eisen Elm Erbringen Felsberg Fitten Holz Hoof Ihn Kastel
  Maybach Pachten Picard Saal Scheuern Sprengen St.Barbara St.Nikolaus Steinberg Wahlen Weiler
  Weiten Büdingen Düren Fürth Schaffhausen`
    .split(/\s+/)
    .map(nameKey),
);

/** How far from a locality's centre a place still lies in it. */
const LOCALITY_KM = 2.5;

const single = <T>(items: T[]): T | undefined => (items.length === 1 ? items[0] : undefined);
const isLocality = ({ kind }: Mention): boolean => kind === 'locality';
const isStreet = (phrase: string): boolean => /\D\d+[a-z]?$/.test(phrase);
const overlap = (a: string[], b: string[]): boolean => a.some((item) => b.includes(item));
const differ = (a: string[], b: string[]): boolean =>
  a.length > 0 && b.length > 0 && !overlap(a, b);

/** The one town that all these names point to. */
function sharedTown(mentions: Mention[]): string | undefined {
  const [first = [], ...others] = mentions.map(({ centres }) => centres.map(({ town }) => town));
  return single(first.filter((town) => others.every((towns) => towns.includes(town))));
}

function findTown({ postcodes, mentions }: Reading): string | undefined {
  const byPostcode = postcodes.map((code) => TOWN_BY_POSTCODE.get(code)).find(Boolean);
  if (byPostcode || !postcodes.every(isRegional)) return byPostcode;

  // "Sparkasse Saarbrücken, Völklingen" is in Völklingen: a name on its own outweighs the others.
  const telling = mentions.filter(({ key }) => !NEEDS_TOWN.has(key));
  return [telling.filter(({ standsAlone }) => standsAlone), telling]
    .map((group) => sharedTown(group.filter(({ kind }) => kind === 'town')) ?? sharedTown(group))
    .find(Boolean);
}

const findLocality = ({ mentions }: Reading, town: string): Centre | undefined =>
  mentions
    .filter((name) => isLocality(name) && (name.standsAlone || !NEEDS_TOWN.has(name.key)))
    .sort((a, b) => Number(b.standsAlone) - Number(a.standsAlone))
    .flatMap(({ centres }) => centres)
    .find((centre) => centre.town === town);

/** What tells two spots of one town apart. */
interface Traits {
  names: string[];
  streets: string[];
  postcodes: string[];
  localities: string[];
}

function traitsOf({ phrases, postcodes, mentions }: Reading): Traits {
  // In "Sportplatz Perl" the town's name stands for its main locality.
  const localities = mentions.some(isLocality)
    ? mentions.filter(isLocality)
    : mentions.filter(({ standsAlone }) => !standsAlone);
  const streets = phrases.filter(isStreet);
  return { names: phrases, streets, postcodes, localities: localities.map(({ key }) => key) };
}

const placeTraits = new WeakMap<KnownPlace, Traits>();

/** Read once for each place object, since an import asks again for every row. */
function traitsOfPlace(place: KnownPlace): Traits {
  let traits = placeTraits.get(place);
  if (!traits) {
    const { names, localities } = traitsOf(readMentions(place.name));
    traits = { ...traitsOf(readMentions(place.address)), names, localities };
    placeTraits.set(place, traits);
  }
  return traits;
}

function findPlace<Place extends KnownPlace>(
  wanted: Traits,
  candidates: Place[],
): Place | undefined {
  const sharing = (places: Place[], trait: keyof Traits): Place[] =>
    places.filter((place) => overlap(wanted[trait], traitsOfPlace(place)[trait]));

  const atAddress = sharing(candidates, 'streets');
  if (atAddress.length > 0) return single(atAddress) ?? single(sharing(atAddress, 'names'));

  const named = candidates.filter((place) => {
    const { streets, localities } = traitsOfPlace(place);
    return !differ(wanted.streets, streets) && !differ(wanted.localities, localities);
  });
  // "Sportplatz Brotdorf" is meant only by someone who says Brotdorf.
  const only = single(named);
  const unqualified = only && traitsOfPlace(only).localities.length === 0 ? only : undefined;
  return single(sharing(named, 'localities')) ?? unqualified;
}

function lookUp<Place extends KnownPlace>(
  address: string,
  places: Iterable<Place>,
): { located: LocatedAddress; place?: Place } | null {
  const reading = readMentions(address);
  const town = townNamed(findTown(reading) ?? '');
  if (!town) return null;

  const locality = findLocality(reading, town.name);
  const wanted = traitsOf(reading);
  const candidates: Place[] = [];
  for (const place of places) {
    if (place.town !== town.name) continue;
    const { names, streets, postcodes } = traitsOfPlace(place);
    if (!overlap(wanted.names, names) && !overlap(wanted.streets, streets)) continue;
    if (differ(wanted.postcodes, postcodes)) continue;
    if (!locality || haversineKm(locality, place) < LOCALITY_KM) candidates.push(place);
  }

  const place = findPlace(wanted, candidates);
  const { lat, lng } = place ?? locality ?? town;
  const approximate = !place || Boolean(place.approximate);
  return { located: { lat, lng, town: town.name, approximate }, place };
}

/**
 * Where a free address lies: in the town of its postcode, else of a whole town or locality name,
 * and at one of `places` if that is the single match there. Null rather than a guess.
 */
export const locateAddress = (
  address: string,
  places: Iterable<KnownPlace>,
): LocatedAddress | null => lookUp(address, places)?.located ?? null;

/** The one of `places` that an address names, not just one that shares its street or its position. */
export function placeNamedIn<Place extends KnownPlace>(
  address: string,
  places: Iterable<Place>,
): Place | null {
  const place = lookUp(address, places)?.place;
  return place && overlap(readMentions(address).phrases, traitsOfPlace(place).names) ? place : null;
}
