import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/theme';
import { MIN_TARGET_SIZE, SPACING } from '../theme/tokens';
import { getValueMaxScale } from './getValueMaxScale';
import { Text, type TextColor } from './Text';

export interface ValueRowProps {
  label: string;
  /** A quantity or a rate, shown small after the label. */
  detail?: string;
  value: string;
  valueColor?: TextColor;
  /** `total` is bold; `note` is a small, secondary line. */
  emphasis?: 'normal' | 'total' | 'note';
  testID?: string;
}

/** One line of a breakdown: a label and a right-aligned value. */
export const ValueRow = memo(function ValueRow({
  label,
  detail,
  value,
  valueColor,
  emphasis = 'normal',
  testID,
}: ValueRowProps): ReactNode {
  const styles = useStyles();
  const isNote = emphasis === 'note';
  const variant = isNote ? 'caption' : 'body';
  const color = isNote ? 'secondary' : 'default';
  return (
    <View testID={testID} style={[styles.row, isNote && styles.note]}>
      <Text
        variant={variant}
        color={color}
        weight={emphasis === 'total' ? 'semibold' : 'regular'}
        style={styles.label}
      >
        {label}
        {detail !== undefined && (
          <Text
            variant="caption"
            color="secondary"
            isNested
          >{`  ${detail.replace(/(\d) /g, '$1\u00A0')}`}</Text>
        )}
      </Text>
      <Text
        variant={variant}
        color={valueColor ?? color}
        weight={isNote ? 'regular' : 'semibold'}
        maxScale={getValueMaxScale(value)}
        isNumeric
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
});

const useStyles = createStyles(({ hasLargeText }) => ({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  note: { minHeight: 0, paddingVertical: 3 },
  // With large text, the value moves below a label that would otherwise wrap beside it.
  label: { flexGrow: 1, flexBasis: hasLargeText ? 'auto' : '48%', maxWidth: '100%' },
  value: { marginLeft: 'auto', maxWidth: '100%' },
}));
