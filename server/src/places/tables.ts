import type { Place } from '@debei/core/schemas/place';

export interface PlaceTables {
  places: Place;
}
