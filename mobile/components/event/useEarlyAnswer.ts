import { errandIn } from '@debei/core/links/addresses';
import type { Answer } from '@debei/core/vocabulary';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { FETCH_ANEW } from '@/api/base';
import { eventsApi } from '@/api/events';
import { useAppDispatch } from '@/store/hooks';

/**
 * Hands over what a member tapped on the server's page before the app had loaded. The address may
 * be an old tab's, so it replaces no answer, not even one that this device has yet to hear of.
 */
export function useEarlyAnswer(id: string, onTapped?: (answer: Answer) => void): void {
  const dispatch = useAppDispatch();
  const { answer, occurrenceDate } = errandIn(useLocalSearchParams());
  const take = useEffectEvent(async (tapped: Answer) => {
    const date = { id, occurrenceDate: occurrenceDate ?? undefined };
    const { data, isSuccess } = await dispatch(
      eventsApi.endpoints.getEvent.initiate(date, FETCH_ANEW),
    );
    if (isSuccess && !data.myAnswer) onTapped?.(tapped);
  });
  useEffect(() => {
    if (!answer) return;
    router.setParams({ answer: undefined });
    void take(answer);
  }, [answer]);
}
