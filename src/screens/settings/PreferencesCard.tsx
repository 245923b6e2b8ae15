import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { showToast } from '../../components/toast';
import { useTranslator } from '../../hooks/useTranslator';
import { LANGUAGES } from '../../locales/language';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { type Preferences, updatePreferences } from '../../store/preferencesSlice';
import { SPACING } from '../../theme/tokens';

const THEME_OPTIONS = ['system', 'light', 'dark'] as const;
const LANGUAGE_OPTIONS = ['system', ...LANGUAGES] as const;

export function PreferencesCard(): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const preferences = useAppSelector((state) => state.preferences);

  function savePreferences(changes: Partial<Preferences>): void {
    dispatch(updatePreferences(changes)).catch(() =>
      showToast({ type: 'error', message: t('common.saveFailed') }),
    );
  }

  return (
    <ListCard>
      <View style={styles.picker}>
        <ListRow icon="contrast" hue="indigo" title={t('settings.theme')} />
        <SegmentedControl
          label={t('settings.theme')}
          options={THEME_OPTIONS.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => savePreferences({ theme })}
        />
      </View>
      <View style={styles.picker}>
        <ListRow icon="language" title={t('settings.language')} />
        <SegmentedControl
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
          value={preferences.language}
          onChange={(language) => savePreferences({ language })}
        />
      </View>
      <SwitchRow
        icon="pulse"
        hue="orange"
        title={t('settings.haptics')}
        value={preferences.isHapticsEnabled}
        onChange={(isHapticsEnabled) => savePreferences({ isHapticsEnabled })}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  picker: { paddingBottom: SPACING.md },
});
