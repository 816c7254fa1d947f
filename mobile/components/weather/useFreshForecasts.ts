import type { Headline } from '@debei/core/schemas/weather';
import type { ForecastsReply } from '@/api/weather';
import { useIsPast } from '@/hooks/useIsPast';
import { useKeepTrying, type Repeatable } from './useKeepTrying';
import { useRefetchAt } from './useRefetchAt';

interface Query extends Repeatable {
  currentData?: ForecastsReply;
  error?: unknown;
}

/** A query's forecasts until the first of them expires. It asks again then, and while any is missing. */
export function useFreshForecasts(query: Query): Headline[] {
  const { items: forecasts = [], outage } = query.currentData ?? {};
  const [expiry = null] = forecasts.map(({ expiresAt }) => expiresAt).sort();
  useRefetchAt(expiry, query.refetch);
  useKeepTrying(query, outage === 'temporary' || query.error !== undefined);
  return useIsPast(expiry) ? [] : forecasts;
}
