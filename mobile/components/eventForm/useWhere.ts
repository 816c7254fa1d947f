import type { Position } from '@debei/core/distance';
import { locateAddress, type LocatedAddress } from '@debei/core/region/address';
import type { Place } from '@debei/core/schemas/place';
import { useMemo } from 'react';
import type { Draft } from './draft';
import { useVenue, type Venue } from './useVenue';

export interface Where extends Venue {
  located: LocatedAddress | null;
  position: Position | null;
}

/** What is known of a draft's venue, or understood of its address. */
export function useWhere({ placeId, freeAddress, position }: Draft, initial?: Place | null): Where {
  const venue = useVenue(placeId, initial);
  const located = useMemo(() => locateAddress(freeAddress ?? '', []), [freeAddress]);
  return { ...venue, located, position: venue.place ?? position ?? located };
}
