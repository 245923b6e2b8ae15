import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { useTranslator } from '../../hooks/useTranslator';
import type { Translator } from '../../locales/translator';
import { getDayOfMonth, getWeekday } from '../../payroll/dates';
import type { HolidayPeriod } from '../../payroll/holidays';
import { createStyles } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';

/** `Cuma`, `Pazartesi · yarım gün` or `Salı – Perşembe · 3 gün` */
export function describeHolidayDays(
  translator: Translator,
  { date, lastDate, dayCount, half }: HolidayPeriod,
): string {
  const { t, formatWeekday, formatDayCount } = translator;
  const firstWeekday = formatWeekday(getWeekday(date));
  if (dayCount > 1) {
    return `${firstWeekday} – ${formatWeekday(getWeekday(lastDate))} · ${formatDayCount(dayCount)}`;
  }
  return half ? `${firstWeekday} · ${t('payroll.halfDayHoliday')}` : firstWeekday;
}

interface HolidayRowProps {
  period: HolidayPeriod;
  timing: 'past' | 'next' | 'later';
}

/** Keeps the longest word of a holiday's name on one line on a 320 pt screen. */
const TEXT_MAX_SCALE = 1.6;

const DATE_TEXT_COLORS = { past: 'secondary', next: 'onPrimary', later: 'indigo' } as const;

export function HolidayRow({ period, timing }: HolidayRowProps): ReactNode {
  const translator = useTranslator();
  const styles = useStyles();
  const color = DATE_TEXT_COLORS[timing];
  return (
    <View accessible testID={`holiday-${period.date}`} style={styles.row}>
      <View style={[styles.date, styles[timing]]}>
        <Text variant="headline" weight="bold" color={color} maxScale={1.3} isNumeric>
          {getDayOfMonth(period.date)}
        </Text>
        <Text variant="micro" color={color} maxScale={1.3}>
          {translator.formatMonthName(period.date, 'abbreviated')}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text weight={timing === 'past' ? 'regular' : 'semibold'} maxScale={TEXT_MAX_SCALE}>
          {translator.formatHolidayName(period.name)}
        </Text>
        <Text variant="caption" color="secondary" maxScale={TEXT_MAX_SCALE}>
          {describeHolidayDays(translator, period)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  date: { width: 46, alignItems: 'center', paddingVertical: SPACING.xs, borderRadius: RADII.control },
  past: { backgroundColor: colors.fill },
  next: { backgroundColor: colors.primary },
  later: { backgroundColor: colors.indigo.tint },
  texts: { flex: 1 },
}));
