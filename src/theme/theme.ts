import { createContext, use } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { memoizeByObject } from '../payroll/memoize';
import { type Colors, DARK_COLORS, type Hue, HUES, LIGHT_COLORS } from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** The system text scale; 1 is the default size. */
  fontScale: number;
  /** True when rows of controls must stack to leave room for their text. */
  hasLargeText: boolean;
}

export function createTheme(isDark: boolean, fontScale: number): Theme {
  return { isDark, colors: isDark ? DARK_COLORS : LIGHT_COLORS, fontScale, hasLargeText: fontScale > 1.3 };
}

export const ThemeContext = createContext(createTheme(false, 1));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a style sheet that is built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const getStyles = memoizeByObject((theme: Theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}

/** The tinted background of each hue. */
export const useTintStyles = createStyles(
  ({ colors }) =>
    Object.fromEntries(HUES.map((hue) => [hue, { backgroundColor: colors[hue].tint }])) as Record<
      Hue,
      ViewStyle
    >,
);
