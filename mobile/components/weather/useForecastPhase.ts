import { forecastWindow, type Start } from '@debei/core/weather/coverage';
import { useIsPast } from '@/hooks/useIsPast';

/** Where the present stands to the days in which a start has a forecast. */
export function useForecastPhase(start: Start | null): 'early' | 'open' | 'over' {
  const span = start && forecastWindow(start);
  const hasOpened = useIsPast(span?.from ?? null);
  const isOver = useIsPast(span?.to ?? null);
  if (isOver) return 'over';
  return hasOpened ? 'open' : 'early';
}
