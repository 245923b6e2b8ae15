import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useTranslator } from '../../hooks/useTranslator';
import { getYear } from '../../payroll/dates';
import { SPACING } from '../../theme/tokens';
import { CeilingCard } from './CeilingCard';
import { TerminationBreakdown } from './TerminationBreakdown';
import { TerminationFields } from './TerminationFields';
import { TerminationSummary } from './TerminationSummary';
import { useTerminationForm } from './useTerminationForm';

export function SeveranceScreen(): ReactNode {
  const { t } = useTranslator();
  const form = useTerminationForm();
  const { termination } = form;
  return (
    <Screen isForm header={<ScreenHeader title={t('severance.title')} />}>
      <TerminationSummary termination={termination} />
      <Text variant="caption" color="secondary" style={styles.note}>
        {t('severance.entitlement')}
      </Text>
      <TerminationFields form={form} />
      {termination?.severance.needsCeiling && (
        <CeilingCard control={form.control} isMinimum={termination.severance.isMinimum} />
      )}
      {termination && termination.substituteTableYear !== null && (
        <Notice
          message={t('severance.substituteTables', {
            year: getYear(form.endDate),
            tableYear: termination.substituteTableYear,
          })}
        />
      )}
      {termination && <TerminationBreakdown termination={termination} />}
      <Text variant="caption" color="secondary" style={styles.note}>
        {t('payroll.disclaimer')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.xs },
});
