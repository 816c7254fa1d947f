import { CATEGORIES, type Category } from '@debei/core/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterSheet, type FilterProps } from '@/components/browse/FilterSheet';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { categoryMotifs } from '@/theme/motifs';

export function CategorySheet({ value, ...sheet }: FilterProps<Category[]>) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(value);
  const options = CATEGORIES.map((category) => ({
    value: category,
    label: t(`vocabulary.categories.${category}`),
    icon: categoryMotifs[category].icon,
  }));
  return (
    <FilterSheet {...sheet} title={t('discover.filters.category')} draft={draft} none={[]}>
      <ChoiceChips
        multiple
        label={t('discover.categories.question')}
        options={options}
        value={draft}
        onChange={setDraft}
      />
    </FilterSheet>
  );
}
