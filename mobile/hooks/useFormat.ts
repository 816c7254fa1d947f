import { dayOf, MINUTE, toInstant } from '@debei/core/time';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '@/locales/formatters';
import { useNow } from './useNow';

/** Formatters for the current language. "Today" moves on at midnight, also on an open screen. */
export function useFormat(): Formatters {
  const { t, i18n } = useTranslation();
  const locale = i18n.language === 'de' ? 'de' : 'en';
  const today = dayOf(toInstant(useNow(MINUTE)));
  return useMemo(() => createFormatters(locale, t, today), [locale, t, today]);
}
