import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import type { Filters } from './filters';

/** Each filter in words, or null where it is not set. */
export function useFilterWords(filters: Filters): Record<keyof Filters, string | null> {
  const { t } = useTranslation();
  const format = useFormat();
  const { when, maxKm, free, friendsGoing } = filters;
  const words = filters.search.trim();
  const categories = filters.categories.map((category) => t(`vocabulary.categories.${category}`));

  function dates(): string | null {
    if (when === 'today') return t('common.today');
    if (when === 'weekend') return t('discover.filters.weekend');
    if (!when) return null;
    if (when.from === when.to) return format.shortDate(when.from);
    return t('discover.range', {
      from: format.dayAndMonth(when.from),
      to: format.dayAndMonth(when.to),
    });
  }

  return {
    search: words ? t('discover.filters.quoted', { words }) : null,
    when: dates(),
    categories:
      categories.length > 2
        ? `${categories[0]} +${categories.length - 1}`
        : categories.join(', ') || null,
    maxKm: maxKm ? t('discover.distance.within', { distance: format.distance(maxKm) }) : null,
    free: free ? t('discover.filters.free') : null,
    meetPeople: filters.meetPeople ? t('company.meet.title') : null,
    friendsGoing: friendsGoing ? t('discover.filters.friends') : null,
  };
}
