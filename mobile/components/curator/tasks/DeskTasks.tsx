import type { DeskTasks as Tasks } from '@debei/core/schemas/desk';
import { MINUTE } from '@debei/core/time';
import { router, useIsFocused } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import Inbox from 'lucide-react-native/icons/inbox';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useDeskTasksInfiniteQuery } from '@/api/sources';
import { QueryState } from '@/components/shell/QueryState';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { space } from '@/theme/tokens';
import { CardGrid } from '../CardGrid';
import { filterEvents, NO_FILTERS } from '../events/useEventFilters';
import { useWaiting } from '../useWaiting';
import { useWideDesk } from '../useWideDesk';
import { ConflictTask, DoubleTask } from './ComparingTasks';
import { FirstSteps } from './FirstSteps';
import { OfferTask } from './OfferTask';
import { SourceTask } from './SourceTask';
import { UnknownVenues } from './UnknownVenues';

/** What is worked through in a list of its own. */
const QUEUES = [
  { name: 'reports', icon: Flag, onPress: () => router.setParams({ section: 'reports' }) },
  { name: 'requests', icon: Inbox, onPress: () => router.setParams({ section: 'requests' }) },
  {
    name: 'unlocated',
    icon: MapPinOff,
    onPress: () => filterEvents({ ...NO_FILTERS, only: 'unlocated' }),
  },
  {
    name: 'uncategorised',
    icon: Shapes,
    onPress: () => filterEvents({ ...NO_FILTERS, only: 'uncategorised' }),
  },
] as const;

/** All kinds are cut at the same length, so only the longest can go on. */
function longestIn(page?: Tasks): { decisions: number; venues: number } {
  const kinds = page ? [page.conflicts, page.doubles, page.sources, page.offers] : [];
  return {
    decisions: Math.max(0, ...kinds.map(({ length }) => length)),
    venues: page?.venues.length ?? 0,
  };
}

function OpenTasks({ pages, more }: { pages: Tasks[]; more: ReactNode }) {
  const { t } = useTranslation();
  const firstSteps = pages[0]?.firstSteps;
  const longest = longestIn(pages.at(-1));
  const [waiting, isWide] = [useWaiting(), useWideDesk()];
  const queues = QUEUES.filter(({ name }) => waiting[name] > 0).map(({ name, ...row }) => (
    <ListRow key={name} {...row} title={t(`desk.queues.${name}`, { count: waiting[name] })} />
  ));
  const decisions = pages.flatMap(({ conflicts, doubles, sources, offers }) => [
    ...conflicts.map((conflict) => <ConflictTask key={conflict.id} {...conflict} />),
    ...doubles.map((double) => <DoubleTask key={double.id} {...double} />),
    ...sources.map((source) => <SourceTask key={source.id} source={source} />),
    ...offers.map((offer) => <OfferTask key={offer.id} {...offer} />),
  ]);

  return (
    <>
      {!firstSteps && queues.length + decisions.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          title={t('desk.allDone')}
          text={t('desk.allDoneHint')}
          action={{
            label: t('curator.sources.create'),
            onPress: () => router.push('/curator/import?from=address'),
          }}
        />
      )}
      {queues.length > 0 &&
        (isWide ? (
          <CardGrid columns={4}>
            {queues.map((row) => (
              <RowGroup key={row.key}>{row}</RowGroup>
            ))}
          </CardGrid>
        ) : (
          <RowGroup>{queues}</RowGroup>
        ))}
      {decisions.length > 0 && (
        <>
          <SectionHeading title={t('desk.decisions')} />
          <CardGrid even>{decisions}</CardGrid>
        </>
      )}
      {longest.decisions >= longest.venues && more}
      <UnknownVenues venues={pages.flatMap(({ venues }) => venues)} />
      {longest.venues >= longest.decisions && more}
      {firstSteps && <FirstSteps {...firstSteps} />}
    </>
  );
}

export function DeskTasks() {
  const { t } = useTranslation();
  const query = useDeskTasksInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
    pollingInterval: useIsFocused() ? MINUTE : 0,
    skipPollingIfUnfocused: true,
  });
  const more = query.hasNextPage && (
    <Button
      label={t('imports.showMore')}
      variant="quiet"
      busy={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
  return (
    <ScrollView contentContainerStyle={styles.content} refreshControl={usePullToRefresh(query)}>
      <QueryState query={query} skeleton={<SkeletonRows />}>
        {({ pages }) => <OpenTasks pages={pages} more={more} />}
      </QueryState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.md,
    padding: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
});
