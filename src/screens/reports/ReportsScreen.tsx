import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount } from '../../components/Amount';
import { Card } from '../../components/Card';
import { EmptyYearCard } from '../../components/EmptyYearCard';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { YearArrows } from '../../components/YearArrows';
import { useLedger } from '../../hooks/useLedger';
import { useSelectedYear } from '../../hooks/useSelectedYear';
import { useTranslator } from '../../hooks/useTranslator';
import { getYear } from '../../payroll/dates';
import { getOvertimeUsage, summarizeYear } from '../../payroll/yearSummary';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { SPACING } from '../../theme/tokens';
import { ProTiles } from './ProTiles';
import { YearChart } from './YearChart';
import { YearDetails } from './YearDetails';

export function ReportsScreen(): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const ledger = useLedger();
  const today = useAppSelector(selectToday);
  const [year, selectYear] = useSelectedYear();
  const summary = useMemo(() => summarizeYear(ledger, year, today), [ledger, year, today]);
  const overtimeUsage = useMemo(() => getOvertimeUsage(ledger, year, today), [ledger, year, today]);
  // The details hold most of the screen's views, so they follow the header and the chart in a later render.
  const deferredSummary = useDeferredValue(summary);
  const deferredOvertimeUsage = useDeferredValue(overtimeUsage);
  const hasResults = summary.months.length > 0;

  const actions = (
    <>
      <YearArrows year={year} onChange={selectYear} />
      <IconButton
        icon="share-outline"
        label={t('reports.export')}
        isDisabled={!hasResults}
        onPress={() => navigation.navigate('Export', { year })}
      />
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader icon="bar-chart" hue="orange" title={t('reports.title', { year })} actions={actions} />
      }
    >
      {hasResults ? (
        <Card style={styles.chartCard}>
          <View>
            <Text variant="caption" color="secondary">
              {t(year === getYear(today) ? 'reports.currentYearNet' : 'reports.otherYearNet', { year })}
            </Text>
            <Amount testID="report-net" amount={summary.totals.net} />
          </View>
          <YearChart summary={summary} />
        </Card>
      ) : (
        summary.emptyReason && (
          <EmptyYearCard reason={summary.emptyReason} year={year} onShowYear={selectYear} />
        )
      )}
      <ProTiles />
      <YearDetails summary={deferredSummary} overtimeUsage={deferredOvertimeUsage} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chartCard: { paddingVertical: 14, gap: SPACING.xs },
});
