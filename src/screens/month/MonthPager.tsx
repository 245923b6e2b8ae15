import { type ReactNode, useLayoutEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { MonthKey } from '../../payroll/dates';
import { SPACING } from '../../theme/tokens';

const SWIPE_DISTANCE = 48;
const SLIDE_DISTANCE = 32;
const SLIDE_TIMING = { duration: 200, easing: Easing.out(Easing.cubic) };

/** The content moves by this fraction of the finger's movement. */
const DRAG_RATIO = 0.3;

interface MonthPagerProps {
  month: MonthKey;
  /** Receives 1 for the next month and -1 for the previous one. */
  onStep: (monthCount: number) => void;
  children: ReactNode;
}

/** Changes the month on a horizontal swipe, and slides each new month in from its side. */
export function MonthPager({ month, onStep, children }: MonthPagerProps): ReactNode {
  const offset = useSharedValue(0);
  const shownMonth = useRef(month);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useLayoutEffect(() => {
    if (month !== shownMonth.current) {
      const startOffset = month > shownMonth.current ? SLIDE_DISTANCE : -SLIDE_DISTANCE;
      offset.set(withSequence(withTiming(startOffset, { duration: 0 }), withTiming(0, SLIDE_TIMING)));
      shownMonth.current = month;
    }
  }, [month, offset]);

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-20, 20])
        .failOffsetY([-16, 16])
        .onUpdate(({ translationX }) => offset.set(translationX * DRAG_RATIO))
        .onEnd(({ translationX }, isCompleted) => {
          offset.set(withTiming(0, SLIDE_TIMING));
          if (isCompleted && Math.abs(translationX) >= SWIPE_DISTANCE) {
            onStep(translationX < 0 ? 1 : -1);
          }
        }),
    [offset, onStep],
  );

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View collapsable={false} style={[styles.content, slideStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
});
