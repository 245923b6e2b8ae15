import { useState } from 'react';
import { Platform, type ScrollViewProps, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/tokens';

interface SheetLayout {
  maxHeight: number;
  /** The height at the bottom of the sheet that the keyboard covers. */
  keyboardOverlap: number;
  paddingBottom: number;
  onContentSizeChange?: ScrollViewProps['onContentSizeChange'];
}

/** Returns the dimensions that keep a sheet's scroll view clear of the system bars and the keyboard. */
export function useSheetLayout(): SheetLayout {
  const insets = useSafeAreaInsets();
  const availableHeight = useWindowDimensions().height - insets.top;
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [contentHeight, setContentHeight] = useState(0);
  const maxHeight = availableHeight - SPACING.xxl;

  // UIKit adds the bottom inset to the sheet's height, and the scroll view adjusts to the keyboard itself.
  if (Platform.OS === 'ios') {
    return { maxHeight, keyboardOverlap: 0, paddingBottom: SPACING.md };
  }

  // Android lifts the sheet by at most the free space above it, less the bottom inset, and does not resize it.
  const sheetHeight = Math.min(contentHeight, maxHeight);
  const keyboardOverlap =
    keyboardHeight > 0 ? Math.max(0, sheetHeight + keyboardHeight - availableHeight) + insets.bottom : 0;
  return {
    maxHeight: keyboardOverlap > 0 ? sheetHeight - keyboardOverlap : maxHeight,
    keyboardOverlap,
    paddingBottom: insets.bottom + SPACING.md,
    onContentSizeChange: (_width, height) => setContentHeight(height),
  };
}
