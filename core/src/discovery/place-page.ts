import type { Position } from '../distance';
import type { Page } from '../schemas/fields';
import type { Place, PlaceFilters, PlacesQuery } from '../schemas/place';
import type { Matches, SearchIndex } from '../search/search-index';
import { searchablePlace } from '../search/searchables';
import { readCursor, readPosition, writeCursor } from './cursor';
import { compareText, pinIdOf } from './listing';
import { rankByDistance } from './orders';
import { reachOf } from './reach';
import { Shortlist } from './shortlist';

/** A place with all that searching and sorting need, worked out once. */
export interface ListedPlace {
  place: Place;
  /** Its number in the search index. */
  entry: number;
  /** Short and plain enough for a cursor. */
  sortName: string;
}

/** As in a German dictionary: ä sorts as a, ß as ss. */
function sortNameOf(name: string): string {
  const plain = name.normalize('NFD').replace(/\p{M}/gu, '').toUpperCase();
  return (plain.match(/[A-Z\d]+/g) ?? []).join('-');
}

export const listPlace = (place: Place, search: SearchIndex): ListedPlace => ({
  place,
  entry: search.add(searchablePlace(place)),
  sortName: sortNameOf(place.name),
});

/** A query with what its search has found. */
type Searched<Query> = Omit<Query, 'q'> & { matches?: Matches };

export function filterPlaces(
  places: Iterable<ListedPlace>,
  { matches, type, maxKm }: Searched<PlaceFilters>,
  origin: Position | null,
): ListedPlace[] {
  const reach = reachOf(origin, maxKm);
  return [...places].filter(
    ({ place, entry }) =>
      (!matches || matches.has(entry)) &&
      (!type?.length || type.includes(place.type)) &&
      (!reach || reach.holds(place)),
  );
}

interface Key {
  rank: number;
  sortName: string;
  place: { id: string };
}

const compareKeys = (a: Key, b: Key): number =>
  a.rank - b.rank || compareText(a.sortName, b.sortName) || compareText(a.place.id, b.place.id);

/** Throws `InvalidCursor`. */
export function pageOfPlaces(
  places: Iterable<ListedPlace>,
  query: Searched<PlacesQuery>,
  origin: Position | null,
): Page<Place> {
  const { sort = 'nearest', cursor, limit } = query;
  const centre = sort === 'nearest' ? origin : null;
  const order = centre ? 'nearest' : 'name';
  let after: Key | null = null;
  if (cursor) {
    const [position, sortName = '', id = ''] = readCursor(cursor, order, 3);
    after = { rank: rankByDistance(centre, readPosition(position)), sortName, place: { id } };
  }

  const shortlist = new Shortlist<Key, Key & { place: Place }>(compareKeys, limit, after);
  for (const { place, sortName } of filterPlaces(places, query, origin)) {
    shortlist.offer({ rank: rankByDistance(centre, place), sortName, place });
  }
  const { items, nextCursor } = shortlist.page(({ place, sortName }) =>
    writeCursor(order, pinIdOf(place), sortName, place.id),
  );
  return { items: items.map(({ place }) => place), nextCursor };
}
