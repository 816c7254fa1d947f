import { MINUTE, msOf, toInstant, type Instant, type Span } from '@debei/core/time';
import { useEffect, useState } from 'react';
import { useNow } from '@/hooks/useNow';

/** The current time, which moves on at the very moment that one of `spans` ends. */
export function useExpiryClock(spans: readonly Span[]): Instant {
  const [lastEnd, setLastEnd] = useState(0);
  const now = Math.max(useNow(), lastEnd);
  const nextEnd = Math.min(...spans.map(({ to }) => msOf(to)).filter((end) => end > now));
  const isNear = nextEnd - now <= MINUTE;

  useEffect(() => {
    if (!isNear) return undefined;
    const timer = setTimeout(() => setLastEnd(nextEnd), nextEnd - Date.now());
    return () => clearTimeout(timer);
  }, [isNear, nextEnd]);

  return toInstant(now);
}
