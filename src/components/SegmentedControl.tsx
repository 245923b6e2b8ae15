import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/theme';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../theme/tokens';
import { type ChoiceProps, useRadioProps } from './choice';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>(props: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const getRadioProps = useRadioProps(props);
  const hasOddOptionCount = props.options.length % 2 === 1;
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map((option) => (
        <Touchable
          key={option.label}
          {...getRadioProps(option)}
          style={[
            styles.segment,
            hasOddOptionCount && styles.stackedSegment,
            option.value === props.value && styles.selected,
          ]}
        >
          <Text variant={option.detail === undefined ? 'body' : 'caption'} weight="semibold" align="center">
            {option.label}
          </Text>
          {option.detail !== undefined && (
            <Text variant="caption" color="secondary" align="center" isNumeric>
              {option.detail}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, hasLargeText }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADII.control + 2,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    flexBasis: hasLargeText ? 'auto' : 0,
    minWidth: hasLargeText ? '50%' : 0,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: hasLargeText ? SPACING.sm : 2,
    paddingVertical: 6,
    borderRadius: RADII.control - 1,
  },
  // With large text, segments wrap two to a row, or one if pairs would leave a remainder.
  stackedSegment: hasLargeText ? { flexBasis: '100%' } : {},
  selected: { backgroundColor: colors.thumb, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
}));
