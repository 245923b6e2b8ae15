import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { MinWageNotice } from '../../components/profile/MinWageNotice';
import { MissingTablesNotice } from '../../components/profile/MissingTablesNotice';
import { ProfileDateField } from '../../components/profile/ProfileDateField';
import { SalaryFields } from '../../components/profile/SalaryFields';
import { SalaryPreview } from '../../components/profile/SalaryPreview';
import { useTranslator } from '../../hooks/useTranslator';
import { getYear } from '../../payroll/dates';
import { calculateSampleMonth, getSampleMonthKey } from '../../payroll/sampleMonth';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentMonth, selectTaxTables } from '../../store/selectors';
import { useDraftLedger } from './onboardingForm';
import { StepLayout } from './StepLayout';
import { useAdvanceStep } from './useAdvanceStep';

export function SalaryStep(): ReactNode {
  const { t } = useTranslator();
  const advanceStep = useAdvanceStep(['monthlyAmount', 'employmentStart'], 'OvertimeStep');
  const currentMonth = useAppSelector(selectCurrentMonth);
  const tables = useAppSelector(selectTaxTables);
  const ledger = useDraftLedger();
  const month = ledger === undefined ? currentMonth : getSampleMonthKey(ledger, currentMonth);
  const sample = ledger && calculateSampleMonth(ledger, month);

  return (
    <StepLayout
      step="SalaryStep"
      title={t('onboarding.salary.title')}
      description={t('onboarding.salary.description')}
      onContinue={advanceStep}
    >
      {tables[getYear(month)] === undefined ? (
        <MissingTablesNotice month={month} />
      ) : (
        <SalaryPreview sample={sample} />
      )}
      <Card>
        <SalaryFields />
        {sample && <MinWageNotice input={sample.input} />}
        <ProfileDateField name="employmentStart" />
      </Card>
    </StepLayout>
  );
}
