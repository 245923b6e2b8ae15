import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useLedger } from '../../hooks/useLedger';
import { useTranslator } from '../../hooks/useTranslator';
import { getSalary, MULTIPLIER_KEYS } from '../../payroll/profile';
import { OVERTIME_TYPES } from '../../payroll/types';
import { OVERTIME_APPEARANCE } from '../../theme/payrollAppearance';
import { useEmployedMonth } from './useEmployedMonth';

export function PayrollSettingsCard(): ReactNode {
  const navigation = useNavigation();
  const { t, formatMoney, formatNumber, formatDate, formatHours } = useTranslator();
  const ledger = useLedger();
  const { profile, openingTaxBases } = ledger.records;
  const salary = getSalary(ledger.records, useEmployedMonth());
  const multipliers = OVERTIME_TYPES.map((type) => `×${formatNumber(profile[MULTIPLIER_KEYS[type]])}`);
  return (
    <ListCard>
      <ListRow
        icon="wallet"
        title={t('settings.salary.title')}
        subtitle={t(`settings.salary.amounts.${salary.salaryType}`, {
          amount: formatMoney(salary.monthlyAmount),
        })}
        onPress={() => navigation.navigate('SalaryHistory')}
      />
      <ListRow
        icon="person"
        hue="green"
        title={t('settings.profile.title')}
        subtitle={t('settings.profile.summary', { date: formatDate(profile.employmentStart) })}
        onPress={() => navigation.navigate('Profile')}
      />
      <ListRow
        {...OVERTIME_APPEARANCE}
        title={t('settings.overtime.title')}
        subtitle={[...multipliers, formatHours(profile.standardHours)].join(' · ')}
        onPress={() => navigation.navigate('OvertimeSettings')}
      />
      <ListRow
        icon="business"
        hue="indigo"
        title={t('workplaceRules.title')}
        subtitle={t('workplaceRules.summary')}
        onPress={() => navigation.navigate('WorkplaceRules')}
      />
      <ListRow
        icon="layers"
        hue="teal"
        title={t('settings.taxBases.title')}
        subtitle={
          openingTaxBases.length === 0
            ? t('settings.taxBases.summary')
            : t('settings.taxBases.count', { count: openingTaxBases.length })
        }
        onPress={() => navigation.navigate('OpeningTaxBases')}
      />
    </ListCard>
  );
}
