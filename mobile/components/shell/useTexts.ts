import { useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useLanguage } from '@/hooks/useLanguage';
import { deviceLanguage, hasTexts, i18n, loadTexts } from '@/locales/i18n';

const RETRY_MS = 2000;

// The likely language loads while the router starts. Should that fail, the hook asks again.
if (!hasTexts(deviceLanguage())) loadTexts(deviceLanguage()).catch(() => undefined);

/** Follows the chosen language, keeping the last until its texts are there. False before any are. */
export function useTexts(): boolean {
  const language = useLanguage();
  const [isReady, setReady] = useState(() => hasTexts(language));

  useLayoutEffect(() => {
    let isWanted = true;
    function show(): void {
      if (!isWanted) return;
      if (!hasTexts(language)) {
        return void loadTexts(language).then(show, () => setTimeout(show, RETRY_MS));
      }
      if (i18n.language !== language) void i18n.changeLanguage(language);
      if (Platform.OS === 'web') document.documentElement.lang = language;
      setReady(true);
    }
    show();
    return () => {
      isWanted = false;
    };
  }, [language]);

  return isReady;
}
