import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use, useState } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/theme';
import { SPACING } from '../theme/tokens';

/** Leaves room for a field's hint or error between the focused input and the footer. */
const FOCUSED_INPUT_MARGIN = 56;

interface ScreenProps {
  /** Usually a `ScreenHeader`. It stays in position while the content scrolls. */
  header?: ReactNode;
  /** Buttons that stay visible below the content, and above the keyboard on a form. */
  footer?: ReactNode;
  /** Set on a screen with text inputs, to keep the focused one and the footer above the keyboard. */
  isForm?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A scrolling screen that stays clear of the status bar, the home indicator and the tab bar. */
export function Screen({ header, footer, isForm = false, contentStyle, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = use(BottomTabBarHeightContext) ?? insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);

  const paddingBottom = footer ? SPACING.sm : bottomInset + SPACING.lg;
  const scrollProps = {
    contentContainerStyle: [styles.content, { paddingBottom }, contentStyle],
    keyboardShouldPersistTaps: 'handled',
    tabIndex: 0,
    children,
  } satisfies ScrollView['props'];
  const footerStyle = [styles.footer, { paddingBottom: bottomInset + SPACING.md }];

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      {isForm ? (
        <KeyboardAwareScrollView bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN} {...scrollProps} />
      ) : (
        <ScrollView {...scrollProps} />
      )}
      {footer && isForm && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={footerStyle}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
        >
          {footer}
        </KeyboardStickyView>
      )}
      {footer && !isForm && <View style={footerStyle}>{footer}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: 10, paddingHorizontal: SPACING.lg, paddingTop: 2 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    backgroundColor: colors.background,
  },
}));
