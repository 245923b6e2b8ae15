import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { memo, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useHaptics } from '../hooks/useHaptics';
import { useTranslator } from '../hooks/useTranslator';
import type { TranslationKey } from '../locales/translator';
import { createStyles, useTheme } from '../theme/theme';
import { RADII } from '../theme/tokens';
import type { TabParamList } from './routes';

const TABS: Record<keyof TabParamList, { labelKey: TranslationKey; icon: IconName; activeIcon: IconName }> = {
  Month: { labelKey: 'common.tabs.month', icon: 'calendar-outline', activeIcon: 'calendar' },
  Reports: { labelKey: 'common.tabs.reports', icon: 'bar-chart-outline', activeIcon: 'bar-chart' },
  Reference: { labelKey: 'common.tabs.reference', icon: 'book-outline', activeIcon: 'book' },
  Settings: { labelKey: 'common.tabs.settings', icon: 'settings-outline', activeIcon: 'settings' },
};

interface TabButtonProps {
  name: keyof TabParamList;
  isActive: boolean;
  navigation: BottomTabBarProps['navigation'];
}

const TabButton = memo(function TabButton({ name, isActive, navigation }: TabButtonProps): ReactNode {
  const { t } = useTranslator();
  const styles = useStyles();
  const playHaptic = useHaptics();
  const { labelKey, icon, activeIcon } = TABS[name];
  const color = isActive ? 'indigo' : 'secondary';

  function openTab(): void {
    playHaptic('selection');
    navigation.navigate(name);
  }

  return (
    <Touchable role="tab" aria-selected={isActive} onPress={openTab} style={styles.tab}>
      <View style={[styles.iconFrame, isActive && styles.activeIconFrame]}>
        <Icon name={isActive ? activeIcon : icon} size={22} color={color} />
      </View>
      <Text variant="micro" color={color} maxScale={1.25} numberOfLines={1}>
        {t(labelKey)}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { isDark } = useTheme();
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <BlurView
      tint={isDark ? 'dark' : 'light'}
      style={styles.bar}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <View role="tablist" style={[styles.tabs, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabParamList}
            isActive={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </BlurView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  tabs: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
    backgroundColor: colors.tabBarOverlay,
  },
  tab: { flex: 1, alignItems: 'center', gap: 1, paddingVertical: 5 },
  iconFrame: {
    width: 48,
    height: 31,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  activeIconFrame: { backgroundColor: colors.indigo.tint },
}));
