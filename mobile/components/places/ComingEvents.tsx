import type { PlaceDetail } from '@debei/core/schemas/place-detail';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WITHOUT_ONGOING } from '@/api/discover';
import { itemsOf } from '@/api/paging';
import { useEventsAtPlaceInfiniteQuery } from '@/api/places';
import { EventRow } from '@/components/cards/EventRow';
import { StillOnEntry } from '@/components/discover/StillOnEntry';
import { Button } from '@/components/ui/Button';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { WeatherChips } from '@/components/weather/WeatherChips';

export function ComingEvents({ place: { id, events: first, stillOn } }: { place: PlaceDetail }) {
  const { t } = useTranslation();
  const [wantsMore, setWantsMore] = useState(false);
  const after = first.nextCursor;
  const later = useEventsAtPlaceInfiniteQuery(
    wantsMore && after ? { id, after, ...WITHOUT_ONGOING } : skipToken,
  );
  const laterPages = later.currentData?.pages;
  const pages = useMemo(() => [first, ...(laterPages ?? [])], [first, laterPages]);
  const isEmpty = first.items.length === 0 && !stillOn?.count;

  return (
    <WeatherChips pages={pages}>
      <StillOnEntry stillOn={stillOn} of={{ placeId: id }} />
      {(first.items.length > 0 || isEmpty) && <SectionHeading title={t('places.coming')} />}
      {isEmpty && <Text color="softInk">{t('places.noEvents')}</Text>}
      {itemsOf(pages).map((event) => (
        <EventRow key={event.id} event={event} atPlace />
      ))}
      {pages.at(-1)?.nextCursor ? (
        <Button
          label={t('discover.loadMore')}
          variant="secondary"
          busy={later.isFetching}
          onPress={() => (wantsMore ? later.fetchNextPage() : setWantsMore(true))}
        />
      ) : null}
    </WeatherChips>
  );
}
