import { dayOf, MINUTE, toInstant, type Day } from '@debei/core/time';
import { useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '@/locales/formatters';

const readToday = (): Day => dayOf(toInstant(Date.now()));

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, MINUTE);
  return () => clearInterval(timer);
}

/** Formatters for the current language. "Today" moves on at midnight, also on an open screen. */
export function useFormat(): Formatters {
  const { t, i18n } = useTranslation();
  const locale = i18n.language === 'de' ? 'de' : 'en';
  const today = useSyncExternalStore(watchClock, readToday);
  return useMemo(() => createFormatters(locale, t, today), [locale, t, today]);
}
