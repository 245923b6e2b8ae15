import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { Text } from '../Text';

interface ChartTooltipProps {
  label: string;
  value: string;
  /** The selected column's centre as a fraction of the plot's width. */
  position: number;
}

/** The spacers share the free width in the ratio of `position`, which keeps the tooltip inside the chart. */
export function ChartTooltip({ label, value, position }: ChartTooltipProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={{ flexGrow: position }} />
      <View testID="chart-tooltip" style={styles.tooltip}>
        <Text variant="caption" color="secondary" maxScale={1.3}>
          {`${label}  `}
          <Text variant="caption" weight="semibold" maxScale={1.3} isNumeric>
            {value}
          </Text>
        </Text>
      </View>
      <View style={{ flexGrow: 1 - position }} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
  },
}));
