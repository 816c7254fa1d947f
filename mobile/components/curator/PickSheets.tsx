import { matchesSearch, searchText, searchWords } from '@debei/core/text';
import { CATEGORIES, type Category } from '@debei/core/vocabulary';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VenueList } from '@/components/eventForm/VenueList';
import type { Option } from '@/components/ui/ChoiceChips';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { categoryMotifs } from '@/theme/motifs';

const SEARCHED_FROM = 12;

interface Picking<Value> {
  title: string;
  onPick: (value: Value) => void;
  onClose: () => void;
}

export function useCategoryOptions(): Option<Category>[] {
  const { t } = useTranslation();
  return CATEGORIES.map((value) => ({
    value,
    label: t(`vocabulary.category.${value}`),
    icon: categoryMotifs[value].icon,
  }));
}

export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onPick,
  onClose,
}: Picking<Value> & { options: Option<Value>[]; value?: Value }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const isLong = options.length >= SEARCHED_FROM;
  return (
    <Sheet
      title={title}
      tall={isLong}
      onClose={onClose}
      toolbar={
        isLong && <SearchField label={t('desk.search')} value={search} onChangeText={setSearch} />
      }
    >
      <RowGroup role="radiogroup" aria-label={title}>
        {options
          .filter(({ label }) => matchesSearch(searchText(label), searchWords(search)))
          .map((option) => (
            <ChoiceRow
              key={option.value}
              icon={option.icon}
              title={option.label}
              selected={option.value === value}
              onPress={() => onPick(option.value)}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}

/** Picks a place's id. */
export function PlaceSheet({
  title,
  onPick,
  onClose,
  footer,
}: Picking<string> & { footer?: ReactNode }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <Sheet
      tall
      title={title}
      onClose={onClose}
      footer={footer}
      toolbar={
        <SearchField
          autoFocus
          label={t('eventForm.place.searchVenues')}
          value={search}
          onChangeText={setSearch}
        />
      }
    >
      <VenueList search={search} onSelect={({ id }) => onPick(id)} />
    </Sheet>
  );
}
