import { StyleSheet } from 'react-native';

import { useTheme } from '@/components/ui/ThemeProvider';
import { themes, type Theme } from '@/src/theme';

/** Builds one style sheet per theme and returns the hook that selects the active one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = {
    dark: StyleSheet.create(buildStyles(themes.dark)),
    black: StyleSheet.create(buildStyles(themes.black)),
  };
  return function useStyles(): Styles {
    return stylesByTheme[useTheme().name];
  };
}
