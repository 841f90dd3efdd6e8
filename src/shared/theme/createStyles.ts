import { StyleSheet } from 'react-native';

import type { Theme } from './themes';
import { useTheme } from './useTheme';

/** Returns a hook for a style sheet that is built once per theme. */
export function createStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (theme: Theme) => T,
): () => T {
  const stylesByTheme = new Map<Theme, T>();

  return function useStyles(): T {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
