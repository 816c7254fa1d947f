import { usePathname } from 'expo-router';
import { useEffect, useLayoutEffect } from 'react';
import { noteShownPath } from '@/services/pageGuard.web';
import { useTheme } from '@/theme/ThemeProvider';
import { useNewRelease } from './useNewRelease.web';

export function BrowserEffects(): null {
  const { ground } = useTheme().colors;
  const path = usePathname();
  useLayoutEffect(() => noteShownPath(path), [path]);
  useNewRelease();
  useEffect(() => {
    for (const tint of document.querySelectorAll<HTMLMetaElement>('meta[name=theme-color]'))
      tint.content = ground;
  }, [ground]);
  return null;
}
