import type { Locale } from '@debei/core/vocabulary';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { bundledTexts } from './bundledTexts';
import type { deskTexts } from './deskTexts';
import type { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en & typeof deskTexts.en };
  }
}

/** German on a German device, else English. */
export function deviceLanguage(locales = getLocales()): Locale {
  return locales[0]?.languageCode === 'de' ? 'de' : 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: bundledTexts,
  lng: deviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React escapes what it renders.
  interpolation: { escapeValue: false },
});

export const hasTexts = (locale: Locale): boolean =>
  i18n.getResource(locale, 'translation', 'common') !== undefined;

export async function loadTexts(locale: Locale): Promise<void> {
  const texts = locale === 'de' ? (await import('./de')).de : (await import('./en')).en;
  i18n.addResourceBundle(locale, 'translation', texts);
}
