import type { PlaceDetail } from '@debei/core/schemas/place-detail';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '@/api/paging';
import { useLaterAtPlaceInfiniteQuery } from '@/api/places';
import { EventRow } from '@/components/cards/EventRow';
import { Button } from '@/components/ui/Button';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { WeatherChips } from '@/components/weather/WeatherChips';

export function ComingEvents({ place: { id, events: first } }: { place: PlaceDetail }) {
  const { t } = useTranslation();
  const [wantsMore, setWantsMore] = useState(false);
  const after = first.nextCursor;
  const later = useLaterAtPlaceInfiniteQuery(wantsMore && after ? { id, after } : skipToken);
  const laterPages = later.currentData?.pages;
  const pages = useMemo(() => [first, ...(laterPages ?? [])], [first, laterPages]);

  return (
    <WeatherChips pages={pages}>
      <SectionHeading title={t('places.coming')} />
      {first.items.length === 0 && <Text color="softInk">{t('places.noEvents')}</Text>}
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
