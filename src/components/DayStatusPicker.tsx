import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslator } from '../hooks/useTranslator';
import type { DayStatus } from '../payroll/types';
import { DAY_STATUS_APPEARANCES } from '../theme/payrollAppearance';
import { createStyles, useTheme } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';
import { useRadioProps } from './choice';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DayStatusPickerProps<Status extends DayStatus> {
  statuses: readonly Status[];
  value: Status;
  onChange: (status: Status) => void;
}

export function DayStatusPicker<Status extends DayStatus>(props: DayStatusPickerProps<Status>): ReactNode {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const styles = useStyles();
  const getRadioProps = useRadioProps(props);
  return (
    <View role="radiogroup" aria-label={t('payroll.dayStatus')} style={styles.row}>
      {props.statuses.map((status) => {
        const { icon, hue } = DAY_STATUS_APPEARANCES[status];
        const label = t(`payroll.dayStatuses.${status as DayStatus}`);
        const selectedStyle = status === props.value && {
          backgroundColor: colors[hue].tint,
          borderColor: colors[hue].text,
        };
        return (
          <Touchable
            key={status}
            {...getRadioProps({ value: status, label })}
            style={[styles.tile, selectedStyle]}
          >
            <Icon name={icon} size={22} color={hue} />
            <Text variant="caption" weight="semibold" align="center" maxScale={1.6}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, hasLargeText }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    minWidth: hasLargeText ? '48%' : '21%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    paddingHorizontal: 2,
    borderRadius: RADII.button,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
}));
