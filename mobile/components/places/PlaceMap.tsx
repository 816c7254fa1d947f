import type { PlaceFilters, PlacePin } from '@debei/core/schemas/place';
import { useGetPlaceQuery, usePlacePinsQuery } from '@/api/places';
import { MapNote } from '@/components/browse/MapNote';
import { PendingPreview } from '@/components/browse/PendingPreview';
import { ResultMap } from '@/components/browse/ResultMap';
import type { NoResults } from '@/components/browse/useNoResults';
import type { Pin } from '@/components/map/types';
import { placeMotifs } from '@/theme/motifs';
import { PlaceRow } from './PlaceRow';

const toPin = ({ name, type, ...spot }: PlacePin): Pin => ({
  ...spot,
  count: 1,
  label: name,
  motif: placeMotifs[type],
});

interface Props {
  filters: PlaceFilters;
  noResults: NoResults;
}

export function PlaceMap({ filters, noResults }: Props) {
  return (
    <ResultMap
      query={usePlacePinsQuery(filters)}
      counts="places"
      toPin={toPin}
      renderPreview={({ id }) => <Preview id={id} />}
      empty={<MapNote {...noResults} />}
    />
  );
}

function Preview({ id }: { id: string }) {
  const query = useGetPlaceQuery(id);
  return query.currentData ? (
    <PlaceRow place={query.currentData} />
  ) : (
    <PendingPreview query={query} />
  );
}
