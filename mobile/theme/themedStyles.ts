import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider';
import { themes, type Theme } from './themes';

/** Builds a style sheet once for each scheme, and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(themes.light)),
    dark: StyleSheet.create(build(themes.dark)),
  };
  return function useStyles(): Styles {
    return sheets[useTheme().scheme];
  };
}
