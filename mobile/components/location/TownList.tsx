import { searchTowns, type Town } from '@debei/core/region/towns';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';

interface Props {
  /** A town's name. */
  selected?: string | null;
  onSelect: (town: Town) => void;
}

/** The region's municipalities under a search field, for a sheet or screen that scrolls. */
export function TownList({ selected, onSelect }: Props) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const towns = searchTowns(query);
  return (
    <>
      <SearchField label={t('profile.towns.search')} value={query} onChangeText={setQuery} />
      {towns.length > 0 ? (
        <RowGroup role="radiogroup" aria-label={t('profile.towns.list')}>
          {towns.map((town) => (
            <ChoiceRow
              key={town.name}
              title={town.name}
              selected={town.name === selected}
              onPress={() => onSelect(town)}
            />
          ))}
        </RowGroup>
      ) : (
        <EmptyState
          icon={SearchX}
          title={t('profile.towns.none')}
          text={t('profile.towns.noneHint')}
          action={{ label: t('profile.towns.showAll'), onPress: () => setQuery('') }}
        />
      )}
    </>
  );
}
