import { byId } from '@debei/core/collections';
import type { NewsItem } from '@debei/core/schemas/news';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useMarkNewsMutation } from '@/api/news';
import { useOnline } from '@/hooks/useOnline';
import { useAppSelector } from '@/store/hooks';

/**
 * Marks fresh items as read while someone is looking at the screen. Gives all that were fresh
 * during this visit, the oldest first, so that they can go on standing out.
 */
export function useReadOnSight<Item extends NewsItem>(
  fresh: readonly Item[],
  eventId?: string,
): Item[] {
  const [markNews] = useMarkNewsMutation();
  const [met, setMet] = useState(() => byId(fresh));
  if (fresh.some(({ id }) => !met.has(id))) setMet(byId([...met.values(), ...fresh]));

  const isInFront = useAppSelector((state) => state.api.config.focused);
  const isInView = useIsFocused() && isInFront;
  const online = useOnline();
  const upTo = Math.max(0, ...fresh.map(({ seq }) => seq));
  useEffect(() => {
    if (isInView && online && upTo > 0) void markNews({ upTo, eventId });
  }, [eventId, isInView, markNews, online, upTo]);

  return [...met.values()].sort((a, b) => a.seq - b.seq);
}
