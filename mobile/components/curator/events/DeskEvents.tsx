import type { DeskEvent } from '@debei/core/schemas/desk';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeskEventsInfiniteQuery } from '@/api/curation';
import { itemsOf } from '@/api/paging';
import { PagedList } from '@/components/cards/PagedList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useDebounced } from '@/hooks/useDebounced';
import { space } from '@/theme/tokens';
import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { TableHead } from '../DeskTable';
import { DeskTools } from '../DeskTools';
import { NothingFound } from '../NothingFound';
import { useWideDesk } from '../useWideDesk';
import { BulkBar } from './BulkBar';
import { DeskEventRow, EVENT_COLUMNS, StarGap } from './DeskEventRow';
import { EventFilterChips } from './EventFilterChips';
import { EventSheet } from './EventSheet';
import { SelectBox } from './SelectBox';
import { filterEvents, NO_FILTERS, useEventFilters } from './useEventFilters';
import { useSelection } from './useSelection';

const TABLE_PAGE = 50;

export function DeskEvents() {
  const { t } = useTranslation();
  const isWide = useWideDesk();
  const filters = useEventFilters();
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<DeskEvent>();
  const q = useDebounced(search.trim());
  const query = useDeskEventsInfiniteQuery({
    q,
    ...filters,
    limit: isWide ? TABLE_PAGE : undefined,
  });
  const events = useMemo(() => itemsOf(query.data?.pages), [query.data]);
  const { selected, toggle, toggleAll, clear } = useSelection(events.map(({ id }) => id));

  function reset(): void {
    setSearch('');
    filterEvents(NO_FILTERS);
  }

  const preview = (
    <Button
      compact
      variant="secondary"
      icon={Sparkles}
      label={t('curator.preview.open')}
      onPress={() => router.push('/curator/preview')}
    />
  );
  const tools = (
    <DeskTools kind="events" search={search} onSearch={setSearch} button={preview}>
      <EventFilterChips {...filters} />
    </DeskTools>
  );
  const bulkBar =
    selected.length > 0 ? (
      <BulkBar
        events={selected.flatMap((id) => events.find((event) => event.id === id) ?? [])}
        onDone={clear}
      />
    ) : undefined;

  return (
    <>
      {isWide && tools}
      {isWide && events.length > 0 && (
        <TableHead
          shares={Object.values(EVENT_COLUMNS)}
          labels={(Object.keys(EVENT_COLUMNS) as (keyof typeof EVENT_COLUMNS)[]).map((column) =>
            t(`desk.columns.${column}`),
          )}
          leading={
            <SelectBox
              label={t('desk.bulk.selectAll')}
              selected={selected.length === events.length}
              onPress={toggleAll}
            />
          }
          trailing={<StarGap />}
        >
          {bulkBar}
        </TableHead>
      )}
      {!isWide && bulkBar && (
        <Card tinted compact style={styles.bulk}>
          {bulkBar}
        </Card>
      )}
      <PagedList
        underFab
        flush={isWide}
        query={query}
        items={events}
        renderRow={(event) => (
          <DeskEventRow
            event={event}
            isWide={isWide}
            selected={isWide || bulkBar ? selected.includes(event.id) : undefined}
            onSelect={() => toggle(event.id)}
            onPress={() => setChosen(event)}
          />
        )}
        header={isWide ? undefined : tools}
        empty={
          q || Object.values(filters).some(Boolean) ? (
            <NothingFound onReset={reset} />
          ) : (
            <EmptyState
              icon={CalendarDays}
              title={t('curator.events.none')}
              text={t('curator.noneHint')}
            />
          )
        }
      />
      {chosen && (
        <EventSheet
          event={chosen}
          onSelect={isWide ? undefined : () => toggle(chosen.id)}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bulk: {
    flexDirection: 'row',
    marginHorizontal: space.gutter,
    marginBottom: space.sm,
    padding: space.xs,
  },
});
