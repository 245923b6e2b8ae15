import { useLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, useWindowDimensions } from 'react-native';

import type { Display } from './display';

export const nativeDisplay: Display = {
  useLanguage: () => (useLocales()[0].languageCode === 'tr' ? 'tr' : 'en'),
  useFontScale: () => useWindowDimensions().fontScale,
  setColorScheme: (preference) =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
  setBackgroundColor: (color) => void setBackgroundColorAsync(color),
};
