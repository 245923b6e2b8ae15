import type { Language } from '../../locales/language';

export type ThemePreference = 'system' | 'light' | 'dark';

/** The device's display settings. */
export interface Display {
  useLanguage(): Language;
  useFontScale(): number;
  /** Makes native alerts, pickers and the keyboard follow the app's theme. */
  setColorScheme(preference: ThemePreference): void;
  /** Colours the window, which shows behind screens during transitions and below the keyboard. */
  setBackgroundColor(color: string): void;
}
