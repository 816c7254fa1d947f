import { searchTowns, type FoundTown } from '@debei/core/region/town-search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';

const PARTS_NAMED = 3;

interface Props {
  title: string;
  /** A town's name. */
  selected?: string | null;
  onSelect: (town: FoundTown) => void;
  onClose: () => void;
}

/** The region's municipalities under a search field. */
export function TownSheet({ selected, onSelect, ...sheet }: Props) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const towns = searchTowns(query);
  return (
    <Sheet tall {...sheet}>
      <SearchField label={t('location.towns.search')} value={query} onChangeText={setQuery} />
      {towns.length > 0 ? (
        <RowGroup role="radiogroup" aria-label={t('location.towns.list')}>
          {towns.map((town) => (
            <ChoiceRow
              key={town.name}
              title={town.name}
              subtitle={town.by.slice(0, PARTS_NAMED).join(', ')}
              selected={town.name === selected}
              onPress={() => onSelect(town)}
            />
          ))}
        </RowGroup>
      ) : (
        <EmptyState
          icon={SearchX}
          title={t('location.towns.none')}
          text={t('location.towns.noneHint')}
          action={{ label: t('location.towns.showAll'), onPress: () => setQuery('') }}
        />
      )}
    </Sheet>
  );
}
