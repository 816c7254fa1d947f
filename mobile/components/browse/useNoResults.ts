import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { EmptyState } from '@/components/ui/EmptyState';
import { usePlanEvent } from './usePlanEvent';

export type NoResults = Required<Omit<ComponentProps<typeof EmptyState>, 'style'>>;

/** What list and map say when they are empty. With `reset`, it is the filters' doing. */
export function useNoResults(tab: 'discover' | 'places', reset: (() => void) | null): NoResults {
  const { t } = useTranslation();
  const plan = usePlanEvent();
  return reset
    ? {
        icon: SearchX,
        title: t(`${tab}.noMatch.title`),
        text: t('discover.noMatch.text'),
        action: { label: t('discover.filters.reset'), onPress: reset },
      }
    : {
        icon: CalendarHeart,
        title: t(`${tab}.nothing.title`),
        text: t(`${tab}.nothing.text`),
        action: { label: t('discover.nothing.action'), onPress: plan },
      };
}
