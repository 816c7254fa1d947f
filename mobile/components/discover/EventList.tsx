import type { EventsQuery } from '@debei/core/schemas/discover';
import { dayOf, toInstant } from '@debei/core/time';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  RECOMMENDED_ROW,
  useEventsInfiniteQuery,
  useRecommendedInfiniteQuery,
  WITHOUT_ONGOING,
} from '@/api/discover';
import { itemsOf } from '@/api/paging';
import { CorrectionNote } from '@/components/browse/CorrectionNote';
import type { NoResults } from '@/components/browse/useNoResults';
import { useResultList } from '@/components/browse/useResultList';
import { EventRow } from '@/components/cards/EventRow';
import { PagedList } from '@/components/cards/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { WeatherChips } from '@/components/weather/WeatherChips';
import { useFormat } from '@/hooks/useFormat';
import { underDayHeadings, underOneHeading, type ListItem } from './listItems';
import { MatchingPlaces } from './MatchingPlaces';
import { PersonaliseOffer } from './PersonaliseOffer';
import { RecommendedRow } from './RecommendedRow';
import { StillOnEntry } from './StillOnEntry';
import { useWhySheet } from './useWhySheet';

interface Props {
  request: Partial<EventsQuery>;
  /** The filters in force. They take the place of the Recommended row. */
  summary: ReactElement | null;
  noResults: NoResults;
}

export function EventList({ request, summary, noResults }: Props) {
  const { t } = useTranslation();
  const { today, dayHeading } = useFormat();
  const why = useWhySheet();
  const list = useResultList<ListItem>(request);
  const events = useEventsInfiniteQuery({ ...request, ...WITHOUT_ONGOING });
  const recommended = useRecommendedInfiniteQuery(RECOMMENDED_ROW);
  const pages = events.data?.pages;
  const askedDay = request.from ? dayOf(toInstant(request.from)) : today;
  const firstDay = askedDay > today ? askedDay : today;
  const items = useMemo(
    () =>
      pages?.[0]?.sort === 'nearest'
        ? underOneHeading(itemsOf(pages))
        : underDayHeadings(itemsOf(pages), firstDay),
    [pages, firstDay],
  );

  function renderRow(item: ListItem): ReactNode {
    if (item.kind === 'event') return <EventRow event={item.event} underDay={item.underDay} />;
    return (
      <SectionHeading
        title={item.kind === 'day' ? dayHeading(item.day) : t('discover.filters.nearest')}
      />
    );
  }

  const suggestions = (
    <>
      {(recommended.data || recommended.isFetching) && (
        <RecommendedRow pages={recommended.data?.pages} onExplain={why.explain} />
      )}
      {items.length > 0 && <PersonaliseOffer onAccept={why.personalise} />}
    </>
  );

  const { stillOn, corrected } = events.currentData?.pages[0] ?? {};
  const header = (
    <>
      {summary ?? suggestions}
      <CorrectionNote inList corrected={corrected} />
      {request.q ? <MatchingPlaces q={request.q} maxKm={request.maxKm} /> : null}
      <StillOnEntry inList stillOn={stillOn} of={request} />
    </>
  );

  return (
    <WeatherChips pages={pages}>
      <PagedList
        ref={list}
        query={events}
        alsoRefresh={[recommended]}
        items={items}
        getItemType={({ kind }) => kind}
        renderRow={renderRow}
        header={header}
        empty={!stillOn?.count && <EmptyState {...noResults} />}
        underFab
      />
      {why.sheet}
    </WeatherChips>
  );
}
