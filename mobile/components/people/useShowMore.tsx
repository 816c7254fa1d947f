import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

/** A list that is not virtualised starts short, and the button `more` lengthens it. */
export function useShowMore<Item>(
  items: readonly Item[],
  size = 40,
): { shown: Item[]; more: ReactNode } {
  const { t } = useTranslation();
  const [count, setCount] = useState(size);
  const number = Math.min(size, items.length - count);
  const more = number > 0 && (
    <Button
      compact
      variant="quiet"
      label={t('friends.showMore', { number })}
      onPress={() => setCount(count + size)}
    />
  );
  return { shown: items.slice(0, count), more };
}
