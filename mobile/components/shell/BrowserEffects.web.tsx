import { useEffect } from 'react';
import { useTheme } from '@/theme/ThemeProvider';
import { useNewRelease } from './useNewRelease.web';

export function BrowserEffects(): null {
  const { ground } = useTheme().colors;
  useNewRelease();
  useEffect(() => {
    for (const tint of document.querySelectorAll<HTMLMetaElement>('meta[name=theme-color]'))
      tint.content = ground;
  }, [ground]);
  return null;
}
