import type { EventFilters, EventPin } from '@debei/core/schemas/discover';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { useEventPinsQuery, useEventsInfiniteQuery } from '@/api/discover';
import { MapNote } from '@/components/browse/MapNote';
import { ResultMap } from '@/components/browse/ResultMap';
import type { NoResults } from '@/components/browse/useNoResults';
import type { Pin } from '@/components/map/types';
import { categoryMotifs } from '@/theme/motifs';
import { EventsSheet } from './EventsSheet';
import { FoldedEvents } from './FoldedEvents';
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
  const { t } = useTranslation();
  const query = useEventPinsQuery(filters);
  const count = query.currentData?.unplaced;
  const unplaced = count ? (
    <FoldedEvents
      icon={MapPinOff}
      title={t('discover.unplaced.count', { count })}
      hint={t('discover.unplaced.hint')}
    >
      {(close) => <UnplacedSheet filters={filters} onClose={close} />}
    </FoldedEvents>
  ) : undefined;

  return (
    <ResultMap
      query={query}
      note={unplaced}
      counts="events"
      toPin={toPin}
      renderPreview={(pin) => <PinEvents key={pin.id} pin={pin} filters={filters} />}
      empty={<MapNote {...noResults} />}
    />
  );
}

function UnplacedSheet({ filters, onClose }: Pick<Props, 'filters'> & { onClose: () => void }) {
  const { t } = useTranslation();
  const query = useEventsInfiniteQuery({ ...filters, pin: 'none' });
  return <EventsSheet title={t('discover.unplaced.title')} query={query} onClose={onClose} />;
}
