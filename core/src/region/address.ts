import { haversineKm, type Position } from '../distance';
import { findLandmark, findLocality, findTown, single } from './find-town';
import { readMentions, type Mention, type Reading } from './mentions';
import { townNamed } from './towns';

export interface KnownPlace extends Position {
  readonly name: string;
  readonly address: string;
  readonly town: string | null;
  readonly approximate?: boolean;
}
export interface LocatedAddress extends Position {
  town: string;
  /** The centre of a town or locality, or a spot near a landmark, not the address itself. */
  approximate: boolean;
}

/** How far from its centre a place still lies in a locality, or in a town outside Saarland. */
const LOCALITY_KM = 2.5;
const NEIGHBOUR_KM = 8;

const isLocality = ({ kind }: Mention): boolean => kind === 'locality';
const isStreet = (phrase: string): boolean => /\D\d+[a-z]?$/.test(phrase);
const overlap = (a: string[], b: string[]): boolean => a.some((item) => b.includes(item));
const differ = (a: string[], b: string[]): boolean =>
  a.length > 0 && b.length > 0 && !overlap(a, b);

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
  const town = findTown(reading);
  if (!town) return null;
  const isNeighbour = !townNamed(town.name);

  const locality = findLocality(reading, town.name);
  const wanted = traitsOf(reading);
  const candidates: Place[] = [];
  for (const place of places) {
    if (place.town !== town.name && (place.town || !isNeighbour)) continue;
    const { names, streets, postcodes } = traitsOfPlace(place);
    if (!overlap(wanted.names, names) && !overlap(wanted.streets, streets)) continue;
    if (differ(wanted.postcodes, postcodes)) continue;
    if (isNeighbour && haversineKm(town, place) > NEIGHBOUR_KM) continue;
    // A place of which only the town is known may be in any of its localities.
    const isAnywhere = place.approximate && place.lat === town.lat && place.lng === town.lng;
    if (!locality || isAnywhere || haversineKm(locality, place) < LOCALITY_KM)
      candidates.push(place);
  }

  const place = findPlace(wanted, candidates);
  const exact = place?.approximate ? undefined : place;
  const { lat, lng } = exact ?? findLandmark(reading, town.name) ?? locality ?? place ?? town;
  const approximate = !exact;
  return { located: { lat, lng, town: town.name, approximate }, place };
}

/**
 * Where a free address lies: in the town of its postcode, else of a town, locality or landmark
 * that it names, and at one of `places` if that is the single match there. Null rather than a guess.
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
