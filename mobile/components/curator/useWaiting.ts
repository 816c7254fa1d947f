import type { Waiting } from '@debei/core/schemas/curation';
import { MINUTE } from '@debei/core/time';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useWaitingQuery } from '@/api/curation';

/** What waits for a curator, kept current while the screen is in front. */
export function useWaiting(): Waiting {
  const { data } = useWaitingQuery(undefined, {
    refetchOnMountOrArgChange: true,
    pollingInterval: useIsFocused() ? MINUTE : 0,
    skipPollingIfUnfocused: true,
  });
  return data ?? { requests: 0, reports: 0 };
}

/** Fetches a queue when it is opened, and again whenever the count on its tab changes. */
export function useFollowCount(
  queue: keyof Waiting,
  { refetch }: { refetch: () => unknown },
): void {
  const count = useWaiting()[queue];
  useEffect(() => void refetch(), [count, refetch]);
}
