import { MINUTE } from '@debei/core/time';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

interface Refreshable {
  isFetching?: boolean;
  fulfilledTimeStamp?: number;
  refetch(): unknown;
}

/**
 * A screen stays mounted behind others, so it asks again when it is back in front. A long list
 * takes a request for each page, and so does that at most once a minute.
 */
export function useRefreshOnReturn(queries: readonly Refreshable[], { isLong = false } = {}): void {
  const isFocused = useIsFocused();
  const wasAway = useRef(false);
  const refresh = useEffectEvent(() => {
    for (const query of queries) {
      const age = Date.now() - (query.fulfilledTimeStamp ?? Infinity);
      if (!query.isFetching && age >= (isLong ? MINUTE : 0)) query.refetch();
    }
  });
  useEffect(() => {
    if (isFocused && wasAway.current) refresh();
    wasAway.current = !isFocused;
  }, [isFocused]);
}
