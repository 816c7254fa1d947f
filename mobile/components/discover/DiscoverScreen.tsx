import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useTranslation } from 'react-i18next';
import { BrowseHeader } from '@/components/browse/BrowseHeader';
import { isNarrowed, useFilters, useView } from '@/components/browse/useFilters';
import { useNoResults } from '@/components/browse/useNoResults';
import { ChatsButton } from '@/components/chat/list/ChatsButton';
import { useOrigin } from '@/components/location/useOrigin';
import { Chip } from '@/components/ui/Chip';
import { Screen } from '@/components/ui/Screen';
import { useFormat } from '@/hooks/useFormat';
import { CreateButton } from './CreateButton';
import { EventList } from './EventList';
import { EventMap } from './EventMap';
import { FilterChips } from './FilterChips';
import { NO_FILTERS, toQuery } from './filters';
import { FilterSummary } from './FilterSummary';

export function DiscoverScreen() {
  const { t } = useTranslation();
  const { today } = useFormat();
  const { origin } = useOrigin();
  const filtering = useFilters('discover', NO_FILTERS);
  const [{ onMap, otherOrder: nearestFirst }, changeView] = useView('discover');
  const filters = toQuery(filtering.applied, today);
  const isFiltered = isNarrowed(filters);
  const noResults = useNoResults('discover', isFiltered ? filtering.reset : null);

  const search = {
    label: t('discover.search'),
    value: filtering.chosen.search,
    onChangeText: (text: string) => filtering.change({ search: text }),
  };
  const header = (
    <BrowseHeader
      title={t('tabs.discover')}
      onMap={onMap}
      onToggleMap={() => changeView({ onMap: !onMap })}
      search={onMap ? null : search}
      actions={<ChatsButton />}
    >
      <FilterChips filtering={filtering} withSearch={onMap} />
      {origin && !onMap && (
        <Chip
          icon={ArrowDownUp}
          label={t('discover.filters.nearest')}
          selected={nearestFirst}
          onPress={() => changeView({ otherOrder: !nearestFirst })}
        />
      )}
    </BrowseHeader>
  );

  return (
    <Screen tab scroll={false} header={header} fab={!onMap && <CreateButton />}>
      {onMap ? (
        <EventMap filters={filters} noResults={noResults} />
      ) : (
        <EventList
          request={{ ...filters, sort: origin && nearestFirst ? 'nearest' : undefined }}
          summary={isFiltered ? <FilterSummary filtering={filtering} /> : null}
          noResults={noResults}
        />
      )}
    </Screen>
  );
}
