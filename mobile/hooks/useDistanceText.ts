import type { EventCard } from '@debei/core/schemas/event';
import { wholeKm } from '@debei/core/score';
import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';

/** "1.2 km", or "about 1 km" where only the town is known. */
export function useDistanceText({
  distanceKm,
  approximate,
}: Pick<EventCard, 'distanceKm' | 'approximate'>): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  if (distanceKm === null) return undefined;
  if (!approximate) return format.distance(distanceKm);
  return t('event.place.about', { distance: format.distance(wholeKm(distanceKm) || 1) });
}
