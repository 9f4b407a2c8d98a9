import { StyleSheet } from 'react-native';

import { useTheme } from '../context/SettingsContext';
import { type Theme, THEMES } from './theme';

/** Builds a style sheet once per colour scheme, and returns the hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(THEMES.light)),
    dark: StyleSheet.create(createStyles(THEMES.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
