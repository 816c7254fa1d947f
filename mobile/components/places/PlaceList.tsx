import type { PlaceCard, PlacesQuery } from '@debei/core/schemas/place';
import { useMemo } from 'react';
import { itemsOf } from '@/api/paging';
import { usePlacesInfiniteQuery } from '@/api/places';
import { CorrectionNote } from '@/components/browse/CorrectionNote';
import type { NoResults } from '@/components/browse/useNoResults';
import { useResultList } from '@/components/browse/useResultList';
import { PagedList } from '@/components/cards/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { PlaceRow } from './PlaceRow';

interface Props {
  request: Partial<PlacesQuery>;
  noResults: NoResults;
}

export function PlaceList({ request, noResults }: Props) {
  const list = useResultList<PlaceCard>(request);
  const query = usePlacesInfiniteQuery(request);
  const pages = query.data?.pages;
  const places = useMemo(() => itemsOf(pages), [pages]);
  return (
    <PagedList
      ref={list}
      query={query}
      items={places}
      renderRow={(place) => <PlaceRow place={place} />}
      header={<CorrectionNote inList corrected={query.currentData?.pages[0]?.corrected} />}
      empty={<EmptyState {...noResults} />}
    />
  );
}
