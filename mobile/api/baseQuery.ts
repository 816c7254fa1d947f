import { fetchBaseQuery, type BaseQueryFn, type FetchArgs } from '@reduxjs/toolkit/query';
import { serverOrigin } from '@/services/serverOrigin';
import { checkConnection, connectionChanged, selectOnline } from '@/store/connection';
import { selectOrigin } from '@/store/origin';
import { selectPosition } from '@/store/position';
import { selectToken, signedOut } from '@/store/session';
import { toRequestError, type RequestError } from './errors';

const TIMEOUT_MS = 15_000;

type State = Parameters<typeof selectToken>[0] &
  Parameters<typeof selectOnline>[0] &
  Parameters<typeof selectPosition>[0];

export interface RequestOptions {
  /** No toast when this query fails, because its screen says so in its own way. */
  quiet?: boolean;
}

const request = fetchBaseQuery({
  baseUrl: `${serverOrigin}/api`,
  timeout: TIMEOUT_MS,
  prepareHeaders(headers, { getState }) {
    const state = getState() as State;
    const token = selectToken(state);
    // The server knows a member's home town, but not a visitor's.
    const position = token ? selectPosition(state) : selectOrigin(state);
    if (token && !headers.has('Authorization')) headers.set('Authorization', `Bearer ${token}`);
    if (position) headers.set('Geo-Position', `${position.lat};${position.lng}`);
  },
});

export const baseQuery: BaseQueryFn<
  string | FetchArgs,
  unknown,
  RequestError,
  RequestOptions,
  RequestOptions
> = async (args, context, options) => {
  const { dispatch, signal } = context;
  const getState = context.getState as () => State;
  const token = selectToken(getState());
  const result = await request(args, context, {});
  const error = result.error && toRequestError(result.error);

  if (error?.code === 'unreachable' || error?.code === 'unavailable') {
    // One failed request proves little, so the health route has the last word.
    if (!signal.aborted && selectOnline(getState())) await dispatch(checkConnection());
  } else if (!error && !selectOnline(getState())) {
    dispatch(connectionChanged(true));
  } else if (error?.code === 'unauthorized' && token && token === selectToken(getState())) {
    dispatch(signedOut(error.endedBy === 'deletion' ? 'deleted' : 'expired'));
  }
  return error ? { error, meta: options } : { data: result.data };
};
