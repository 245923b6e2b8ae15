import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '../hooks/useServices';
import { useAppSelector } from '../store/hooks';
import { createTheme, ThemeContext } from './theme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { display } = useServices();
  const preference = useAppSelector((state) => state.preferences.theme);
  const systemScheme = useColorScheme();
  const fontScale = display.useFontScale();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const theme = useMemo(() => createTheme(isDark, fontScale), [isDark, fontScale]);

  useEffect(() => display.setColorScheme(preference), [display, preference]);
  useEffect(() => display.setBackgroundColor(theme.colors.background), [display, theme.colors]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
