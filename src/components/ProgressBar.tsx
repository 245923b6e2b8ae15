import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { type Hue, RADII } from '../theme/tokens';

interface ProgressBarProps {
  /** A fraction; values above 1 fill the bar. */
  progress: number;
  /** For screen readers. */
  label: string;
  /** `onPrimary` is for a bar on the hero card. */
  color?: Hue | 'onPrimary';
}

export function ProgressBar({ progress, label, color = 'blue' }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, progress) * 100);
  const [trackColor, fillColor] =
    color === 'onPrimary' ? [colors.heroTrack, colors.onPrimary] : [colors.track, colors[color].bright];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: trackColor }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: fillColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADII.pill },
});
