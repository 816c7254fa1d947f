import type { EventCard } from '@debei/core/schemas/event';
import type { Page } from '@debei/core/schemas/fields';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { itemsOf } from '@/api/paging';
import { EventRow } from '@/components/cards/EventRow';
import { PagedList, type PagedQuery } from '@/components/cards/PagedList';
import { Sheet } from '@/components/ui/Sheet';
import { WeatherChips } from '@/components/weather/WeatherChips';
import { useRefreshOnReturn } from '@/hooks/useRefreshOnReturn';

interface Props {
  title: string;
  query: PagedQuery & { currentData?: { pages: Page<EventCard>[] } };
  onClose: () => void;
}

/** A list that was folded away. It steps aside while one of its events is open, and is back afterwards. */
export function EventsSheet({ title, query, onClose }: Props) {
  const isFocused = useIsFocused();
  const pages = query.currentData?.pages;
  const events = useMemo(() => itemsOf(pages), [pages]);
  useRefreshOnReturn([query]);
  return (
    <Sheet visible={isFocused} scroll={false} title={title} onClose={onClose}>
      <WeatherChips pages={pages}>
        <PagedList
          query={query}
          items={events}
          renderRow={(event) => <EventRow event={event} atPlace={event.placeName === title} />}
          empty={null}
        />
      </WeatherChips>
    </Sheet>
  );
}
