import type { EventFilters, EventPin } from '@debei/core/schemas/discover';
import { useEventPinsQuery } from '@/api/discover';
import { MapNote } from '@/components/browse/MapNote';
import { ResultMap } from '@/components/browse/ResultMap';
import type { NoResults } from '@/components/browse/useNoResults';
import type { Pin } from '@/components/map/types';
import { categoryMotifs } from '@/theme/motifs';
import { PinEvents } from './PinEvents';

const toPin = ({ category, ...pin }: EventPin): Pin => ({
  ...pin,
  motif: categoryMotifs[category],
});

interface Props {
  filters: EventFilters;
  noResults: NoResults;
}

export function EventMap({ filters, noResults }: Props) {
  return (
    <ResultMap
      query={useEventPinsQuery(filters)}
      counts="events"
      toPin={toPin}
      renderPreview={(pin) => <PinEvents key={pin.id} pin={pin} filters={filters} />}
      empty={<MapNote {...noResults} />}
    />
  );
}
