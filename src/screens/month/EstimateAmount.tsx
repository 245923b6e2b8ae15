import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Amount } from '../../components/Amount';
import type { MonthKey } from '../../payroll/dates';
import type { Kurus } from '../../payroll/money';

const PEAK_SCALE = 1.08;

/** The month's net pay. It grows for a moment when a save changes it. */
export function EstimateAmount({ month, net }: { month: MonthKey; net: Kurus }): ReactNode {
  const scale = useSharedValue(1);
  const shownEstimate = useRef({ month, net });
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (month === shownEstimate.current.month && net !== shownEstimate.current.net) {
      scale.set(withSequence(withTiming(PEAK_SCALE, { duration: 180 }), withTiming(1, { duration: 260 })));
    }
    shownEstimate.current = { month, net };
  }, [month, net, scale]);

  return (
    <Animated.View style={[styles.amount, scaleStyle]}>
      <Amount testID="month-net" amount={net} color="onPrimary" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  amount: { transformOrigin: 'left' },
});
