import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { useTranslator } from '../../hooks/useTranslator';
import { type ForecastCause, isTaxCause } from '../../payroll/forecastCauses';
import { createStyles } from '../../theme/theme';
import { RADII, SPACING, TEXT_VARIANTS } from '../../theme/tokens';
import { describeCause } from './describeCause';

/** The chart's marks as bullets: a diamond for a change of bracket or exemption, and otherwise a dot. */
export function CauseMark({ isTaxChange }: { isTaxChange: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.markBox}>
      <View style={isTaxChange ? styles.diamond : styles.dot} />
    </View>
  );
}

export function CauseList({ causes }: { causes: ForecastCause[] }): ReactNode {
  const translator = useTranslator();
  const styles = useStyles();
  return causes.map((cause) => (
    <View key={cause.type} style={styles.row}>
      <CauseMark isTaxChange={isTaxCause(cause)} />
      <Text variant="caption" style={styles.text}>
        {describeCause(translator, cause)}
      </Text>
    </View>
  ));
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
  markBox: {
    width: 10,
    height: TEXT_VARIANTS.caption.lineHeight * Math.min(fontScale, TEXT_VARIANTS.caption.maxScale),
    alignItems: 'center',
    justifyContent: 'center',
  },
  diamond: { width: 7, height: 7, backgroundColor: colors.orange.bright, transform: [{ rotate: '45deg' }] },
  dot: { width: 6, height: 6, borderRadius: RADII.pill, backgroundColor: colors.blue.bright },
}));
