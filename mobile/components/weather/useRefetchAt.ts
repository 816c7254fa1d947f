import type { Instant } from '@debei/core/time';
import { useEffect } from 'react';
import { useIsPast } from '@/hooks/useIsPast';

/** Asks again, once, when the moment comes. */
export function useRefetchAt(moment: Instant | null, refetch: () => unknown): void {
  const isDue = useIsPast(moment);
  useEffect(() => {
    if (isDue) refetch();
  }, [isDue, moment, refetch]);
}
