import { act, renderHook } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/tokens';
import { useSheetLayout } from './useSheetLayout';

const INSETS = { top: 24, bottom: 48 };

function measureLayout(platform, contentHeight, keyboardHeight) {
  jest.replaceProperty(Platform, 'OS', platform);
  Dimensions.set({ window: { width: 360, height: 824, scale: 2, fontScale: 1 } });
  useSafeAreaInsets.mockReturnValue(INSETS);
  useKeyboardState.mockImplementation((select) =>
    select({ isVisible: keyboardHeight > 0, height: keyboardHeight }),
  );
  const { result } = renderHook(useSheetLayout);
  act(() => result.current.onContentSizeChange?.(360, contentHeight));
  return result.current;
}

test('does not add the bottom inset a second time on iOS', () => {
  expect(measureLayout('ios', 600, 0).paddingBottom).toBe(SPACING.md);
});

test('clears the navigation bar on Android', () => {
  expect(measureLayout('android', 600, 0).paddingBottom).toBe(INSETS.bottom + SPACING.md);
});

test('ends the scroll view at the top of the Android keyboard', () => {
  // The sheet is lifted by 200 - 48 points, so a keyboard of 350 covers 198 of its 600.
  expect(measureLayout('android', 600, 350)).toMatchObject({ maxHeight: 402, keyboardOverlap: 198 });
});
