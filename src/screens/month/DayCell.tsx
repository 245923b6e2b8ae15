import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTranslator } from '../../hooks/useTranslator';
import type { DateKey } from '../../payroll/dates';
import { createStyles, useTintStyles } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import type { DayMark } from './dayMarks';

const MAX_HOURS_TEXT_LENGTH = 7;

export interface DayCellSettings {
  openDay: (date: DateKey) => void;
  openRange: (firstDate: DateKey) => void;
  /** False when the cells are too narrow for the unit of their hours. */
  hasWideCells: boolean;
}

/** Memoized on flat props, so that a save renders only the cell that changed. */
export const DayCell = memo(function DayCell(props: DayMark & DayCellSettings): ReactNode {
  const { date, dayOfMonth, accessibilityLabel, isToday, isMuted, hasNote, hue, icon, hours } = props;
  const { openDay, openRange, hasWideCells } = props;
  const { formatHoursShort, formatNumber } = useTranslator();
  const tints = useTintStyles();
  const styles = useStyles();

  function formatCellHours(value: number): string {
    const textWithUnit = `+${formatHoursShort(value)}`;
    return hasWideCells && textWithUnit.length <= MAX_HOURS_TEXT_LENGTH
      ? textWithUnit
      : `+${formatNumber(value)}`;
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => openDay(date)}
      onLongPress={() => openRange(date)}
      hitSlop={2}
      style={[styles.cell, hue && tints[hue]]}
    >
      <Text
        weight={isToday ? 'bold' : 'regular'}
        color={isMuted ? 'secondary' : 'default'}
        maxScale={1.3}
        isNumeric
      >
        {dayOfMonth}
      </Text>
      {hours !== undefined && (
        <Text variant="micro" color={hue} maxScale={1.1} numberOfLines={1} style={styles.hours}>
          {formatCellHours(hours)}
        </Text>
      )}
      {icon && <Icon name={icon} size={13} color={hue} />}
      {hasNote && <View style={styles.noteDot} />}
      {isToday && <View style={styles.todayRing} />}
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, fontScale }) => ({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    height: 44 * Math.min(Math.max(fontScale, 1), 1.2),
    marginHorizontal: 1,
    paddingTop: 4,
    borderRadius: RADII.control,
  },
  hours: { letterSpacing: -0.3 },
  noteDot: {
    position: 'absolute',
    top: 3,
    right: 3,
    width: 5,
    height: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.blue.text,
  },
  todayRing: {
    position: 'absolute',
    inset: -1,
    borderRadius: RADII.control + 1,
    borderWidth: 2,
    borderColor: colors.blue.text,
  },
}));
