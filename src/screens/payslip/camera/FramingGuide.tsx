import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../../theme/theme';
import { RADII, SPACING } from '../../../theme/tokens';

const LINE_WIDTH = 4;
const TOP = { top: 0, borderTopWidth: LINE_WIDTH };
const BOTTOM = { bottom: 0, borderBottomWidth: LINE_WIDTH };
const LEFT = { left: 0, borderLeftWidth: LINE_WIDTH };
const RIGHT = { right: 0, borderRightWidth: LINE_WIDTH };

const CORNER_STYLES = [
  { ...TOP, ...LEFT, borderTopLeftRadius: RADII.control },
  { ...TOP, ...RIGHT, borderTopRightRadius: RADII.control },
  { ...BOTTOM, ...LEFT, borderBottomLeftRadius: RADII.control },
  { ...BOTTOM, ...RIGHT, borderBottomRightRadius: RADII.control },
];

/** Four corners over the camera preview. */
export function FramingGuide(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {CORNER_STYLES.map((cornerStyle, index) => (
        <View key={index} style={[styles.corner, cornerStyle]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { flex: 1, margin: SPACING.lg, pointerEvents: 'none' },
  corner: { position: 'absolute', width: 40, height: 40, borderColor: colors.onPrimary },
}));
