import type { Waiting } from '@debei/core/schemas/curation';
import { MINUTE } from '@debei/core/time';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useWaitingQuery } from '@/api/curation';

const NOTHING: Waiting = {
  requests: 0,
  reports: 0,
  sources: 0,
  offers: 0,
  conflicts: 0,
  doubles: 0,
  unlocated: 0,
  uncategorised: 0,
};

/** Events that lack the same thing are one task, however many they are. */
export const taskCountOf = ({ unlocated, uncategorised, ...decisions }: Waiting): number =>
  Object.values(decisions).reduce(
    (sum, count) => sum + count,
    Math.sign(unlocated) + Math.sign(uncategorised),
  );

/** What waits for a curator, kept current while the screen is in front. */
export function useWaiting(): Waiting {
  const { data } = useWaitingQuery(undefined, {
    refetchOnMountOrArgChange: true,
    pollingInterval: useIsFocused() ? MINUTE : 0,
    skipPollingIfUnfocused: true,
  });
  return { ...NOTHING, ...data };
}

/** Fetches a queue when it is opened, and again whenever the count on its tab changes. */
export function useFollowCount(
  queue: keyof Waiting,
  { refetch }: { refetch: () => unknown },
): void {
  const count = useWaiting()[queue];
  useEffect(() => void refetch(), [count, refetch]);
}
