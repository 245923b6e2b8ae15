import type { ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';

import { useTranslator } from '../hooks/useTranslator';
import { createStyles } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import type { ToastContent } from './toast';

/** The height of the tab bar and a footer with one row of buttons. */
const BOTTOM_CLEARANCE = 132;

const ICONS = {
  success: { name: 'checkmark-circle', color: 'green' },
  error: { name: 'alert-circle', color: 'red' },
  info: { name: 'information-circle', color: 'blue' },
} as const;

function ToastCard({ type, message, detail, action }: ToastContent): ReactNode {
  const styles = useStyles();
  const { t } = useTranslator();
  function runAction(): void {
    Toast.hide();
    action?.onPress();
  }
  /** The library's wrapper is one VoiceOver element, which hides the button. A double tap touches its centre. */
  async function runActionForVoiceOver(): Promise<void> {
    if (Platform.OS === 'ios' && (await AccessibilityInfo.isScreenReaderEnabled())) {
      runAction();
    }
  }
  return (
    <Animated.View entering={FadeIn.duration(180)} testID="toast" style={styles.card}>
      <Icon {...ICONS[type]} size={24} />
      <View style={styles.texts} onTouchEnd={runActionForVoiceOver}>
        <Text weight="semibold" maxScale={1.4}>
          {message}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="secondary" maxScale={1.4}>
            {detail}
          </Text>
        )}
      </View>
      {action ? (
        <Button label={action.label} variant="tinted" isCompact onPress={runAction} />
      ) : (
        <IconButton icon="close" hue="gray" size={28} label={t('common.dismiss')} onPress={Toast.hide} />
      )}
    </Animated.View>
  );
}

const TOAST_CONFIG = { default: ({ props }: { props: ToastContent }) => <ToastCard {...props} /> };

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ToastManager
      config={TOAST_CONFIG}
      useModal={false}
      showProgressBar={false}
      topOffset={insets.top + SPACING.xs}
      bottomOffset={insets.bottom + BOTTOM_CLEARANCE}
    />
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.md,
    padding: 6,
    paddingLeft: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    // The shadow is invisible in the dark theme, so a lighter surface separates the toast from the cards.
    borderColor: isDark ? colors.thumb : colors.separator,
    backgroundColor: isDark ? colors.fill : colors.card,
    boxShadow: '0 8px 28px rgba(0, 0, 0, 0.22)',
  },
  texts: { flex: 1, paddingVertical: SPACING.xs },
}));
