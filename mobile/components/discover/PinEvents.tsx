import type { EventFilters } from '@debei/core/schemas/discover';
import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useEventsInfiniteQuery } from '@/api/discover';
import { PendingPreview } from '@/components/browse/PendingPreview';
import { EventRow } from '@/components/cards/EventRow';
import type { Pin } from '@/components/map/types';
import { Button } from '@/components/ui/Button';
import { WeatherChips } from '@/components/weather/WeatherChips';
import { useFormat } from '@/hooks/useFormat';
import { useRefreshOnReturn } from '@/hooks/useRefreshOnReturn';
import { EventsSheet } from './EventsSheet';
import { StillOnEntry } from './StillOnEntry';

interface Props {
  pin: Pin;
  filters: EventFilters;
}

/** A pin's soonest event, and the way to all the others there. */
export function PinEvents({ pin, filters }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [showingAll, setShowingAll] = useState(false);
  const here = { ...filters, pin: pin.id };
  const query = useEventsInfiniteQuery(pin.count > 1 ? { ...here, ongoing: 'exclude' } : here);
  useRefreshOnReturn([query]);
  const pages = query.currentData?.pages;
  const soonest = pages?.[0]?.items[0];
  const stillOn = pages?.[0]?.stillOn;
  if (!soonest && !stillOn?.count) return <PendingPreview query={query} />;
  const count = pin.count - (stillOn?.count ?? 0);

  return (
    <WeatherChips pages={pages}>
      {count > 1 && (
        <Button
          compact
          variant="secondary"
          icon={List}
          label={t(pin.approximate ? 'discover.pin.around' : 'discover.pin.all', {
            number: format.number(count),
          })}
          onPress={() => setShowingAll(true)}
          style={styles.all}
        />
      )}
      {soonest && <EventRow event={soonest} />}
      <StillOnEntry stillOn={stillOn} of={here} />
      {showingAll && (
        <EventsSheet title={pin.label} query={query} onClose={() => setShowingAll(false)} />
      )}
    </WeatherChips>
  );
}

const styles = StyleSheet.create({ all: { alignSelf: 'center' } });
