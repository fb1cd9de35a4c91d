import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeProvider';
import { darkTheme, lightTheme, type Theme } from '../theme/tokens';

/** Returns a hook that gives the style sheet of the current theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (
    theme: Theme,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
