/** Where an event, or one of its dates, takes place. */
export interface Whereabouts {
  placeId: string | null;
  freeAddress: string | null;
  town: string | null;
  lat: number | null;
  lng: number | null;
  approximate: boolean;
}

export function whereaboutsOf(event: Whereabouts): Whereabouts {
  const { placeId, freeAddress, town, lat, lng, approximate } = event;
  return { placeId, freeAddress, town, lat, lng, approximate };
}

type Named = Pick<Whereabouts, 'placeId' | 'freeAddress'>;

/** Coordinates follow from the place or the address, so they make no difference. */
export const isSamePlace = (a: Named, b: Named): boolean =>
  a.placeId === b.placeId && a.freeAddress === b.freeAddress;
