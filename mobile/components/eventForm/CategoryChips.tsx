import { distinct } from '@debei/core/collections';
import { CATEGORIES, type Category } from '@debei/core/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { categoryMotifs } from '@/theme/motifs';
import type { Draft } from './draft';
import type { DraftProps } from './useDraft';

const AMONG_FRIENDS: Category[] = ['food', 'games', 'sport', 'nightlife'];

/** The row scrolls, so it starts with what is chosen already and with what is likeliest. */
const inOrder = ({ category, visibility }: Draft): Category[] =>
  distinct([
    ...(category === 'other' ? [] : [category]),
    ...(visibility === 'public' ? [] : AMONG_FRIENDS),
    ...CATEGORIES,
  ]);

export function CategoryChips({ draft, change }: DraftProps) {
  const { t } = useTranslation();
  const [categories] = useState(() => inOrder(draft));
  return (
    <ChipRow role="radiogroup" aria-label={t('eventForm.category')}>
      {categories.map((category) => (
        <Chip
          key={category}
          role="radio"
          icon={categoryMotifs[category].icon}
          label={t(`vocabulary.category.${category}`)}
          selected={category === draft.category}
          onPress={() => change({ category })}
        />
      ))}
    </ChipRow>
  );
}
