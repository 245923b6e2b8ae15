import type { ReactNode } from 'react';

import { Amount } from '../../../components/Amount';
import { Button } from '../../../components/Button';
import { HeroCard } from '../../../components/HeroCard';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useLedger } from '../../../hooks/useLedger';
import { useTranslator } from '../../../hooks/useTranslator';
import type { Translator } from '../../../locales/translator';
import type { ScreenProps } from '../../../navigation/routes';
import { getSalaryPeriod, listSalaryPeriods, type SalaryPeriod } from '../../../payroll/salaryHistory';
import type { Appearance } from '../../../theme/payrollAppearance';
import { useEmployedMonth } from '../useEmployedMonth';

function describeStart({ t, formatMonth }: Translator, { effectiveMonth }: SalaryPeriod): string {
  return effectiveMonth === null
    ? t('settings.salary.sinceStart')
    : t('settings.salary.since', { month: formatMonth(effectiveMonth) });
}

function getAppearance({ effectiveMonth, changePercent }: SalaryPeriod): Appearance {
  if (effectiveMonth === null) {
    return { icon: 'flag', hue: 'blue' };
  }
  return changePercent !== null && changePercent > 0
    ? { icon: 'trending-up', hue: 'green' }
    : { icon: 'swap-horizontal', hue: 'gray' };
}

export function SalaryHistoryScreen({ navigation }: ScreenProps<'SalaryHistory'>): ReactNode {
  const translator = useTranslator();
  const { t, formatMoney, formatPercent } = translator;
  const ledger = useLedger();
  const currentPeriod = getSalaryPeriod(ledger.records, useEmployedMonth());

  function renderPeriod(period: SalaryPeriod): ReactNode {
    const { effectiveMonth, salaryType, monthlyAmount, changePercent } = period;
    const details = [describeStart(translator, period)];
    if (changePercent !== null && changePercent > 0) {
      details.push(t('settings.salary.raisePercent', { percent: formatPercent(changePercent) }));
    }
    return (
      <ListRow
        key={effectiveMonth ?? 'initial'}
        {...getAppearance(period)}
        title={t(`settings.salary.amounts.${salaryType}`, { amount: formatMoney(monthlyAmount) })}
        subtitle={details.join(' · ')}
        onPress={() => navigation.navigate('SalaryForm', { period })}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('settings.salary.title')} />}
      footer={
        <Button label={t('settings.salary.change')} onPress={() => navigation.navigate('SalaryForm')} />
      }
    >
      <HeroCard>
        <Text color="onPrimary" maxScale={1.5}>
          {t(`settings.salary.current.${currentPeriod.salaryType}`)}
        </Text>
        <Amount testID="current-salary" amount={currentPeriod.monthlyAmount} color="onPrimary" />
        <Text variant="caption" color="onPrimary" maxScale={1.5}>
          {describeStart(translator, currentPeriod)}
        </Text>
      </HeroCard>
      <Section title={t('settings.salary.history')} footnote={t('settings.salary.historyHint')}>
        <ListCard>{listSalaryPeriods(ledger.records).map(renderPeriod).reverse()}</ListCard>
      </Section>
    </Screen>
  );
}
