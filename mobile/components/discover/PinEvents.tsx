import type { EventFilters } from '@debei/core/schemas/discover';
import { useIsFocused } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useEventsInfiniteQuery } from '@/api/discover';
import { itemsOf } from '@/api/paging';
import { PendingPreview } from '@/components/browse/PendingPreview';
import { EventRow } from '@/components/cards/EventRow';
import { PagedList } from '@/components/cards/PagedList';
import type { Pin } from '@/components/map/types';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { WeatherChips } from '@/components/weather/WeatherChips';
import { useFormat } from '@/hooks/useFormat';

interface Props {
  pin: Pin;
  filters: EventFilters;
}

/** A pin's soonest event, and the way to all the others there. */
export function PinEvents({ pin, filters }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const isFocused = useIsFocused();
  const [showingAll, setShowingAll] = useState(false);
  const query = useEventsInfiniteQuery({ ...filters, pin: pin.id });
  const pages = query.currentData?.pages;
  const events = useMemo(() => itemsOf(pages), [pages]);
  const [soonest] = events;
  if (!soonest) return <PendingPreview query={query} />;

  return (
    <WeatherChips pages={pages}>
      {pin.count > 1 && (
        <Button
          compact
          variant="secondary"
          icon={List}
          label={t('discover.pin.all', { number: format.number(pin.count) })}
          onPress={() => setShowingAll(true)}
          style={styles.all}
        />
      )}
      <EventRow event={soonest} />
      {/* The sheet steps aside while one of its events is open, and is back afterwards. */}
      <Sheet
        visible={showingAll && isFocused}
        scroll={false}
        title={pin.label}
        onClose={() => setShowingAll(false)}
      >
        <PagedList
          query={query}
          items={events}
          renderRow={(event) => <EventRow event={event} atPlace={event.placeName === pin.label} />}
          empty={null}
        />
      </Sheet>
    </WeatherChips>
  );
}

const styles = StyleSheet.create({ all: { alignSelf: 'center' } });
