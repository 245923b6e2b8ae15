import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useTranslator } from '../../hooks/useTranslator';
import type { ForecastMonth } from '../../payroll/forecast';
import { SPACING } from '../../theme/tokens';
import { CauseList } from './CauseList';

function ForecastRow({ forecastMonth }: { forecastMonth: ForecastMonth }): ReactNode {
  const { t, formatMoney, formatMonth } = useTranslator();
  const { month, gross, net, netChange, causes, substituteTableYear } = forecastMonth;
  const details = [
    t('forecast.gross', { amount: formatMoney(gross, { hideKurus: true }) }),
    ...(substituteTableYear === null ? [] : [t('forecast.withTables', { year: substituteTableYear })]),
  ];
  return (
    <View accessible testID={`forecast-${month}`} style={styles.row}>
      <View style={styles.line}>
        <Text weight="semibold">{formatMonth(month)}</Text>
        <Text weight="semibold" isNumeric style={styles.value}>
          {formatMoney(net)}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="caption" color="secondary" style={styles.details}>
          {details.join(' · ')}
        </Text>
        {netChange !== 0 && causes.length > 0 && (
          <Text
            variant="caption"
            weight="semibold"
            color={netChange > 0 ? 'green' : 'red'}
            isNumeric
            style={styles.value}
          >
            {formatMoney(netChange, { showPlus: true })}
          </Text>
        )}
      </View>
      <CauseList causes={causes} />
    </View>
  );
}

export function ForecastTable({ months }: { months: ForecastMonth[] }): ReactNode {
  const { t } = useTranslator();
  const tableYear = months.find((month) => month.substituteTableYear !== null)?.substituteTableYear;
  const notes = [
    ...(months.some(({ salary }) => salary.salaryType === 'net') ? [t('forecast.netContract')] : []),
    ...(tableYear ? [t('forecast.substituteTables', { year: tableYear })] : []),
  ];
  return (
    <Section title={t('forecast.table')} footnote={notes.length > 0 ? notes.join(' ') : undefined}>
      <ListCard>
        {months.map((forecastMonth) => (
          <ForecastRow key={forecastMonth.month} forecastMonth={forecastMonth} />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: 10 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  details: { flexGrow: 1, flexBasis: '55%' },
  value: { marginLeft: 'auto' },
});
