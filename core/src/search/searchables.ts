import type { Listable } from '../discovery/listing';
import type { Place } from '../schemas/place';
import type { Searchable } from './search-index';

export const searchableEvent = (
  event: Listable,
  place: Place | undefined,
  description: string | null,
): Searchable => ({
  id: event.id,
  names: [event.title, place?.name, place?.address, event.freeAddress, event.town, event.organiser],
  kinds: place ? [event.category, place.type] : [event.category],
  description,
});

export const searchablePlace = ({ id, name, address, town, type, note }: Place): Searchable => ({
  id,
  names: [name, address, town],
  kinds: [type],
  description: note,
});
