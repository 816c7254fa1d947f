import type { Headline } from '@debei/core/schemas/weather';
import type { Expiring } from '@/api/weather';
import { useIsPast } from '@/hooks/useIsPast';
import { useRefetchAt } from './useRefetchAt';

interface Query {
  currentData?: Expiring<Headline>[];
  refetch: () => unknown;
}

/** A query's forecasts until the first of them expires, which is when it asks again. */
export function useFreshForecasts({ currentData: forecasts = [], refetch }: Query): Headline[] {
  const [expiry = null] = forecasts.map(({ expiresAt }) => expiresAt).sort();
  useRefetchAt(expiry, refetch);
  return useIsPast(expiry) ? [] : forecasts;
}
