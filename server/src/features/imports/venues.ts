/** Where an imported event is: at one of our places, at an address, or at the default place. */
import { byId, ensure, groupBy } from '@debei/core/collections';
import { haversineKm, type Position } from '@debei/core/distance';
import type { ImportReason } from '@debei/core/import-reasons';
import { locateAddress, placeNamedIn } from '@debei/core/region/address';
import { townNameAt } from '@debei/core/region/position';
import type { Place } from '@debei/core/schemas/place';
import type { Whereabouts } from '@debei/core/whereabouts';
import { atPlace, NOWHERE } from '../events/whereabouts';
import { reason, type EventDetails } from './rows';
import { addressKey, wordKey, wordsOf } from './words';

export interface Venue {
  whereabouts: Whereabouts;
  place?: Place;
  remark?: ImportReason;
}

export type VenueFinder = (event: EventDetails, defaultPlaceId: string | null) => Venue;

const SAME_VENUE_KM = 0.5;
/** Folded, as `wordsOf` gives them. */
const ROOM =
  /(saal|raum|zimmer)$|^(foyer|(haupt|studio|probe|hinter|aussen)?buhne|studio|keller|(innen)?hof|(bier)?garten|terrasse|galerie|lounge|bar|cafe|club|halle|haus|kino|platz|feld|hall|room|stage|floor|og|eg|ug)$/;
const QUALIFIER =
  /^(\d+|[a-z]|i+|iv|im|in|auf|der|dem|und|main|(gross|klein|ober|unter|alt|neu|rot|blau)(e?[rsnm]?))$/;

/** "Großer Saal" and "Foyer, Stadthalle" are in the Stadthalle. "Arena Trier" is not. */
function isWithin(place: Place, location: string): boolean {
  const [name, own] = [
    wordsOf(place.name),
    wordsOf(`${place.name} ${place.address} ${place.town}`),
  ];
  const words = wordsOf(location);
  const others = words.filter((word) => !own.includes(word));
  const isNamed = name.every((word) => words.includes(word));
  return (
    (isNamed || others.some((word) => ROOM.test(word))) &&
    others.every((word) => ROOM.test(word) || (QUALIFIER.test(word) && !/\d{4}/.test(word)))
  );
}

const atKnownPlace = (place: Place, remark?: ImportReason): Venue => ({
  whereabouts: atPlace(place),
  place,
  remark,
});

const atAddress = (
  freeAddress: string | null,
  found: Partial<Whereabouts>,
  remark?: ImportReason,
): Venue => ({
  whereabouts: { ...NOWHERE, freeAddress, ...found },
  remark,
});

/** `linked` are the names that curators linked to a place. */
export function venueFinder(
  places: Place[],
  linked: { key: string; placeId: string }[],
): VenueFinder {
  const placesById = byId(places);
  const byName = groupBy(places, ({ name }) => wordKey(name));
  const byLink = new Map(linked.map(({ key, placeId }) => [key, placesById.get(placeId)]));

  function knownPlace(
    text: string,
    position: Position | null,
    defaultPlace?: Place,
  ): Place | undefined {
    // Coordinates tell namesakes apart, so with them the name may be followed by anything.
    const namesakes = byName.get(wordKey(position ? text.replace(/,.*/, '') : text));
    const fitting = (namesakes ?? [placeNamedIn(text, places) ?? []].flat()).filter(
      (place) =>
        !position ||
        (place.approximate
          ? place.town === townNameAt(position)
          : haversineKm(position, place) < SAME_VENUE_KM),
    );
    return fitting.length === 1 ? fitting[0] : fitting.find((place) => place === defaultPlace);
  }

  function find(location: string | null, position: Position | null, defaultPlace?: Place): Venue {
    const place =
      location &&
      (byLink.get(addressKey(location)) ?? knownPlace(location, position, defaultPlace));
    if (place) return atKnownPlace(place);
    if (position) return atAddress(location, { ...position, town: townNameAt(position) });
    if (!location)
      return defaultPlace ? atKnownPlace(defaultPlace) : atAddress(null, {}, reason('noPlace'));
    if (defaultPlace && isWithin(defaultPlace, location))
      return atKnownPlace(defaultPlace, reason('atDefaultPlace', location));
    const located = locateAddress(location, places);
    return located
      ? atAddress(location, located)
      : atAddress(location, {}, reason('unlocated', location));
  }

  const known = new Map<string, Venue>();
  return ({ location, position }, defaultPlaceId) =>
    ensure(known, JSON.stringify([location, position, defaultPlaceId]), () =>
      find(location, position, placesById.get(defaultPlaceId ?? '')),
    );
}
