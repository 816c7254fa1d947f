import type { Position } from '../distance';
import type { Page } from '../schemas/fields';
import type { Place, PlaceFilters, PlacesQuery } from '../schemas/place';
import { matchesSearch, searchText, searchWords } from '../text';
import { readCursor, readPosition, writeCursor } from './cursor';
import { compareText, pinIdOf } from './listing';
import { rankByDistance } from './orders';
import { reachOf } from './reach';
import { Shortlist } from './shortlist';

/** A place with all that searching and sorting need, worked out once. */
export interface ListedPlace {
  place: Place;
  text: string;
  /** Short and plain enough for a cursor. */
  sortName: string;
}

/** As in a German dictionary: ä sorts as a, ß as ss. */
function sortNameOf(name: string): string {
  const plain = name.normalize('NFD').replace(/\p{M}/gu, '').toUpperCase();
  return (plain.match(/[A-Z\d]+/g) ?? []).join('-');
}

export const listPlace = (place: Place): ListedPlace => ({
  place,
  text: searchText(place.name, place.address, place.town),
  sortName: sortNameOf(place.name),
});

export function filterPlaces(
  places: readonly ListedPlace[],
  { q = '', type, maxKm }: PlaceFilters,
  origin: Position | null,
): ListedPlace[] {
  const words = searchWords(q);
  const reach = reachOf(origin, maxKm);
  return places.filter(
    ({ place, text }) =>
      (!type?.length || type.includes(place.type)) &&
      matchesSearch(text, words) &&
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
  places: readonly ListedPlace[],
  query: PlacesQuery,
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
