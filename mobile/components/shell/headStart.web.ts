import { FETCH_ANEW } from '@/api/base';
import { discoverApi, RECOMMENDED_ROW, WITHOUT_ONGOING } from '@/api/discover';
import type { AppStore } from '@/store/createStore';

/** Sends for Discover's lists, so that they arrive while the frame around them is drawn. */
export function askAhead({ dispatch, getState }: AppStore): void {
  const { token, isLooking } = getState().session;
  if (location.pathname !== '/' || !(token ?? isLooking)) return;
  const { events, recommended } = discoverApi.endpoints;
  void dispatch(events.initiate(WITHOUT_ONGOING, FETCH_ANEW));
  void dispatch(recommended.initiate(RECOMMENDED_ROW, FETCH_ANEW));
}
