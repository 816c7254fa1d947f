import { locateAddress } from '@debei/core/region/address';
import type { Place } from '@debei/core/schemas/place';
import { invalidInput } from '../../platform/refusal';
import type { Whereabouts } from './tables';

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

/** Coordinates come from the place, else from the address. */
export function locate(
  places: ReadonlyMap<string, Place>,
  { placeId, freeAddress }: Pick<Whereabouts, 'placeId' | 'freeAddress'>,
): Whereabouts {
  if (placeId) {
    const place = places.get(placeId);
    if (!place) throw invalidInput({ placeId: 'unknown_place' });
    return atPlace(place);
  }
  if (!freeAddress) return NOWHERE;
  return { ...NOWHERE, freeAddress, ...locateAddress(freeAddress, places.values()) };
}
