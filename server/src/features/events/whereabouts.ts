import type { Position } from '@debei/core/distance';
import { locateAddress } from '@debei/core/region/address';
import { townNameAt } from '@debei/core/region/position';
import { isFarFromRegion } from '@debei/core/region/towns';
import type { Place } from '@debei/core/schemas/place';
import type { Whereabouts } from '@debei/core/whereabouts';
import { invalidInput } from '../../platform/refusal';

export const NOWHERE: Whereabouts = {
  placeId: null,
  freeAddress: null,
  town: null,
  lat: null,
  lng: null,
  approximate: false,
};

export const atPlace = ({ id, town, lat, lng, approximate }: Place): Whereabouts => ({
  ...NOWHERE,
  placeId: id,
  town,
  lat,
  lng,
  approximate,
});

interface Wanted extends Pick<Whereabouts, 'placeId' | 'freeAddress'> {
  /** The host's pin. Null takes it away. */
  position?: Position | null;
}

/** Coordinates come from the place, else from the pin, else from the address. */
export function locate(
  places: ReadonlyMap<string, Place>,
  { placeId, freeAddress, position }: Wanted,
  before: Whereabouts = NOWHERE,
): Whereabouts {
  if (placeId) {
    const place = places.get(placeId);
    if (!place) throw invalidInput({ placeId: 'unknown_place' });
    return atPlace(place);
  }
  const staysPut = position === undefined && !before.placeId && freeAddress === before.freeAddress;
  if (staysPut && before.lat !== null && !before.approximate) {
    const { town, lat, lng } = before;
    return { ...NOWHERE, freeAddress, town, lat, lng };
  }
  if (position) {
    if (!freeAddress) throw invalidInput({ freeAddress: 'required' });
    if (isFarFromRegion(position)) throw invalidInput({ position: 'outside_region' });
    const town = townNameAt(position);
    return { ...NOWHERE, freeAddress, town, ...position };
  }
  if (!freeAddress) return NOWHERE;
  return { ...NOWHERE, freeAddress, ...locateAddress(freeAddress, places.values()) };
}
