import type { Locale } from '@debei/core/vocabulary';
import { useLocales } from 'expo-localization';
import { deviceLanguage } from '@/locales/i18n';
import { useAppSelector } from '@/store/hooks';

/** The chosen language, else the device's. */
export function useLanguage(): Locale {
  const locales = useLocales();
  return useAppSelector((state) => state.preferences.language) ?? deviceLanguage(locales);
}
