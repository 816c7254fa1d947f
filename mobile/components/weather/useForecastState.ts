import type { Outing } from '@debei/core/weather/coverage';
import { headlineKey } from '@debei/core/weather/snapshot';
import type { WeatherReply } from '@/api/weather';
import { useIsPast } from '@/hooks/useIsPast';
import { useKeepTrying, type Repeatable } from './useKeepTrying';
import { useRefetchAt } from './useRefetchAt';

export interface WeatherQuery extends Repeatable {
  currentData?: WeatherReply;
  error?: unknown;
  isFetching: boolean;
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
  const { currentData: reply, refetch } = query;
  const expiry = reply?.status === 'ok' ? reply.expiresAt : null;
  const state = judge(query, outing, useIsPast(expiry));
  useRefetchAt(expiry, refetch);
  useKeepTrying(query, state.status === 'unavailable' && state.outage !== 'permanent');
  return state;
}
