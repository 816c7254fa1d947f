/** Where an imported event is: at one of our places, at an address, or at the default place. */
import { byId, groupBy } from '@debei/core/collections';
import { haversineKm, type Position } from '@debei/core/distance';
import type { ImportReason } from '@debei/core/import-reasons';
import { locateAddress } from '@debei/core/region/address';
import { townAt } from '@debei/core/region/boundaries';
import type { Place } from '@debei/core/schemas/place';
import type { Whereabouts } from '../events/tables';
import { atPlace, NOWHERE } from '../events/whereabouts';
import { reason, type EventDetails } from './rows';
import { wordKey } from './words';

export interface Venue {
  whereabouts: Whereabouts;
  label?: string;
  remark?: ImportReason;
}

const SAME_VENUE_KM = 0.5;
const POSTCODE = /\b\d{4,5}\b/;

const atKnownPlace = (place: Place, remark?: ImportReason): Venue => ({
  whereabouts: atPlace(place),
  label: place.name,
  remark,
});

const atAddress = (
  freeAddress: string | null,
  found: Partial<Whereabouts>,
  remark?: ImportReason,
): Venue => ({
  whereabouts: { ...NOWHERE, freeAddress, ...found },
  label: freeAddress ?? undefined,
  remark,
});

export function venueFinder(
  places: Place[],
): (event: EventDetails, defaultPlaceId: string | null) => Venue {
  const placesById = byId(places);
  const byName = groupBy(places, ({ name }) => wordKey(name));
  const byPosition = groupBy(places, ({ lat, lng }) => `${lat} ${lng}`);

  function find(location: string | null, position: Position | null, defaultPlace?: Place): Venue {
    const text = location ?? '';
    const located = locateAddress(text, places);
    const atThatAddress = byPosition
      .get(`${located?.lat} ${located?.lng}`)
      ?.filter(({ name }) => wordKey(text).includes(wordKey(name)));
    // Coordinates tell namesakes apart, so with them the name may be followed by anything.
    const namesakes = byName.get(wordKey(position ? text.replace(/,.*/, '') : text));
    const [place, another] = (namesakes ?? atThatAddress ?? []).filter(
      (candidate) => !position || haversineKm(position, candidate) < SAME_VENUE_KM,
    );

    if (place && !another) return atKnownPlace(place);
    if (position) return atAddress(location, { ...position, town: townAt(position)?.name ?? null });
    if (located) return atAddress(location, located);
    if (!location)
      return defaultPlace ? atKnownPlace(defaultPlace) : atAddress(null, {}, reason('noPlace'));
    // "Großer Saal" is a room of the default place; an address with a postcode is somewhere else.
    if (defaultPlace && !POSTCODE.test(location))
      return atKnownPlace(defaultPlace, reason('atDefaultPlace', location));
    return atAddress(location, {}, reason('unlocated', location));
  }

  const known = new Map<string, Venue>();
  return ({ location, position }, defaultPlaceId) => {
    const defaultPlace = placesById.get(defaultPlaceId ?? '');
    const key = JSON.stringify([location, position, defaultPlace?.id]);
    const venue = known.get(key) ?? find(location, position, defaultPlace);
    known.set(key, venue);
    return venue;
  };
}
