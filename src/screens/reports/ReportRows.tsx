import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTranslator } from '../../hooks/useTranslator';
import { getMonthNumber, type MonthKey } from '../../payroll/dates';
import type { MonthSummary, PayTotals, YearSummary } from '../../payroll/yearSummary';
import { showMonth } from '../../store/calendarSlice';
import { useAppDispatch } from '../../store/hooks';
import { MONTH_STATE_APPEARANCES } from '../../theme/payrollAppearance';
import { SPACING } from '../../theme/tokens';

const WHOLE_LIRA = { hideKurus: true };

/** Keeps an amount and its label on one line on a 320 pt screen. */
const TEXT_MAX_SCALE = 1.6;

interface RowContentProps {
  title: string;
  totals: PayTotals;
  state?: MonthSummary['state'];
}

function RowContent({ title, totals, state }: RowContentProps): ReactNode {
  const { t, formatMoney, formatHours } = useTranslator();
  const appearance = state && MONTH_STATE_APPEARANCES[state];
  const weight = state ? 'semibold' : 'bold';
  return (
    <>
      <View style={styles.titleRow}>
        <Text maxScale={TEXT_MAX_SCALE} weight={weight} style={styles.title}>
          {title}
        </Text>
        {appearance && (
          <>
            <Icon name={appearance.icon} size={12} color={appearance.hue} />
            <Text maxScale={TEXT_MAX_SCALE} variant="caption" color={appearance.hue}>
              {t(`payroll.monthStates.${state}`)}
            </Text>
          </>
        )}
        <Text
          maxScale={TEXT_MAX_SCALE}
          weight={weight}
          color={totals.net < 0 ? 'red' : 'default'}
          isNumeric
          style={styles.net}
        >
          {formatMoney(totals.net)}
        </Text>
      </View>
      <Text maxScale={TEXT_MAX_SCALE} variant="caption" color="secondary">
        {t('reports.grossAndDeductions', {
          gross: formatMoney(totals.grossTotal, WHOLE_LIRA),
          deductions: formatMoney(totals.deductions, WHOLE_LIRA),
        })}
      </Text>
      {totals.overtimeHours > 0 && (
        <Text maxScale={TEXT_MAX_SCALE} variant="caption" color="orange">
          {t('reports.overtimeHours', { hours: formatHours(totals.overtimeHours) })}
        </Text>
      )}
    </>
  );
}

/** The year's months, latest first, and their total. */
export function ReportRows({ summary }: { summary: YearSummary }): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { t, formatMonthName } = useTranslator();
  const hasEstimate = summary.months.some(({ state }) => state === 'estimated');

  function openMonth(month: MonthKey): void {
    dispatch(showMonth(month));
    navigation.navigate('Tabs', { screen: 'Month' });
  }

  return (
    <Section title={t('reports.months')} footnote={hasEstimate ? t('reports.estimateNote') : undefined}>
      <ListCard>
        {[...summary.months].reverse().map(({ month, state, totals }) => (
          <Touchable
            // A key without the year lets a year switch update the rows instead of remounting them.
            key={getMonthNumber(month)}
            testID={`report-month-${month}`}
            onPress={() => openMonth(month)}
            style={styles.row}
          >
            <RowContent title={formatMonthName(month)} totals={totals} state={state} />
          </Touchable>
        ))}
        <View accessible testID="report-total" style={styles.row}>
          <RowContent title={t('reports.total')} totals={summary.totals} />
        </View>
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: 1, paddingVertical: 10 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  title: { marginRight: SPACING.xs },
  net: { marginLeft: 'auto', maxWidth: '100%' },
});
