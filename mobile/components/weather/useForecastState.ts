import { SECOND, toInstant } from '@debei/core/time';
import type { Outing } from '@debei/core/weather/coverage';
import { headlineKey, REST_AFTER_FAILURE } from '@debei/core/weather/snapshot';
import type { WeatherReply } from '@/api/weather';
import { useIsPast } from '@/hooks/useIsPast';
import { useRefetchAt } from './useRefetchAt';

/** Long enough for the server's timeout and the rest that follows it. */
const RETRY_AFTER = REST_AFTER_FAILURE + 5 * SECOND;

export interface WeatherQuery {
  currentData?: WeatherReply;
  error?: unknown;
  isFetching: boolean;
  startedTimeStamp?: number;
  refetch: () => unknown;
}

type ForecastState = WeatherReply | { status: 'loading' };

function judge(query: WeatherQuery, outing: Outing, hasExpired: boolean): ForecastState {
  const { currentData: reply, error, isFetching } = query;
  if (reply && reply.status !== 'ok') return reply;
  // Around an edit, the forecast and the event can be a moment apart.
  if (reply?.eventKey === headlineKey(outing, outing) && !hasExpired) return reply;
  return { status: error || (hasExpired && !isFetching) ? 'unavailable' : 'loading' };
}

/** What may be shown: nothing that is over an hour old or for another place. Renews itself. */
export function useForecastState(query: WeatherQuery, outing: Outing): ForecastState {
  const { currentData: reply, startedTimeStamp: askedAt, refetch } = query;
  const expiry = reply?.status === 'ok' ? reply.expiresAt : null;
  const state = judge(query, outing, useIsPast(expiry));
  const hasFailed = state.status === 'unavailable' && askedAt !== undefined;
  useRefetchAt(expiry, refetch);
  useRefetchAt(hasFailed ? toInstant(askedAt + RETRY_AFTER) : null, refetch);
  return state;
}
