import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/theme';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../theme/tokens';
import { type ChoiceProps, useRadioProps } from './choice';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceChipsProps<Value> extends ChoiceProps<Value> {
  /** Keeps short labels on one row at equal widths. */
  isDense?: boolean;
}

/** A wrapping row of chips for use inside a card. */
export function ChoiceChips<Value>(props: ChoiceChipsProps<Value>): ReactNode {
  const styles = useStyles();
  const getRadioProps = useRadioProps(props);
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.row}>
      {props.options.map((option) => {
        const isSelected = option.value === props.value;
        const color = isSelected ? 'onPrimary' : 'default';
        return (
          <Touchable
            key={option.label}
            {...getRadioProps(option)}
            hitSlop={3}
            style={[styles.chip, props.isDense && styles.dense, isSelected && styles.selected]}
          >
            {option.icon && (
              <Icon name={option.icon} size={16} color={isSelected ? 'onPrimary' : 'secondary'} />
            )}
            <Text weight="semibold" color={color} maxScale={1.5} isNumeric>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
  },
  dense: { flexBasis: 0, minWidth: 0, paddingHorizontal: 0 },
  selected: { backgroundColor: colors.primary },
}));
