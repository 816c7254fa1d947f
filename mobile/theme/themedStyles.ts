import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider';
import { themes, type Theme } from './themes';

/** Gives the hook for a style sheet, which is built for each scheme when it is first shown. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: Partial<Record<Theme['scheme'], Styles>> = {};
  return function useStyles(): Styles {
    const { scheme } = useTheme();
    return (sheets[scheme] ??= StyleSheet.create(build(themes[scheme])));
  };
}
