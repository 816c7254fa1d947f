import { createContext, use, useEffect, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import type { Scheme } from './colors';
import { themes, type Theme } from './themes';

const ThemeContext = createContext(themes.light);

interface Props {
  appearance: Scheme | 'system';
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: Props) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? system : appearance;

  // What the platform draws (keyboard, pickers, scroll bars) follows the user's choice too.
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = scheme;
    else Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance, scheme]);

  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export const useTheme = (): Theme => use(ThemeContext);
