import { inferCategory } from '@debei/core/categories/infer';
import { distinct } from '@debei/core/collections';
import { CATEGORIES, type Category } from '@debei/core/vocabulary';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useDebounced } from '@/hooks/useDebounced';
import { categoryMotifs } from '@/theme/motifs';
import type { Draft } from './draft';
import type { DraftProps } from './useDraft';
import type { Where } from './useWhere';

const AMONG_FRIENDS: Category[] = ['food', 'games', 'sport', 'nightlife'];

/** The row scrolls, so it starts with what is chosen already and with what is likeliest. */
const inOrder = ({ category, visibility }: Draft): Category[] =>
  distinct([
    ...(category === 'other' ? [] : [category]),
    ...(visibility === 'public' ? [] : AMONG_FRIENDS),
    ...CATEGORIES,
  ]);

interface Props extends DraftProps {
  isNew: boolean;
  where: Where;
}

/** A new event's category follows its title and venue, until the host chooses one. */
export function CategoryChips({ draft, change, isNew, where: { place } }: Props) {
  const { t } = useTranslation();
  // Set once the category is chosen, so that no chip moves under the finger.
  const [fixedOrder, fixOrder] = useState(() =>
    isNew && draft.category === 'other' ? null : inOrder(draft),
  );
  const categories = fixedOrder ?? inOrder(draft);

  const title = useDebounced(draft.title);
  const suggest = useEffectEvent(() => {
    const category = title
      ? inferCategory({ title, venue: place?.name, venueType: place?.type })
      : 'other';
    if (!fixedOrder && category !== draft.category) change({ category });
  });
  useEffect(() => suggest(), [title, place?.id]);

  function choose(category: Category): void {
    fixOrder(categories);
    change({ category });
  }

  return (
    <ChipRow key={categories[0]} role="radiogroup" aria-label={t('eventForm.category')}>
      {categories.map((category) => (
        <Chip
          key={category}
          role="radio"
          icon={categoryMotifs[category].icon}
          label={t(`vocabulary.category.${category}`)}
          selected={category === draft.category}
          onPress={() => choose(category)}
        />
      ))}
    </ChipRow>
  );
}
