import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { Card } from '../../components/Card';
import { MinWageNotice } from '../../components/profile/MinWageNotice';
import { MissingTablesNotice } from '../../components/profile/MissingTablesNotice';
import { EmploymentStartField } from '../../components/profile/ProfileDateFields';
import { SalaryFields } from '../../components/profile/SalaryFields';
import { SalaryPreview } from '../../components/profile/SalaryPreview';
import { useTranslator } from '../../hooks/useTranslator';
import { getYear } from '../../payroll/dates';
import { calculateSampleMonth, getSampleMonthKey } from '../../payroll/sampleMonth';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentMonth, selectTaxTables } from '../../store/selectors';
import { type OnboardingValues, useDraftLedger } from './onboardingForm';
import { StepLayout } from './StepLayout';
import type { StepProps } from './steps';

export function SalaryStep({ navigation }: StepProps): ReactNode {
  const { t } = useTranslator();
  const { trigger } = useFormContext<OnboardingValues>();
  const currentMonth = useAppSelector(selectCurrentMonth);
  const tables = useAppSelector(selectTaxTables);
  const ledger = useDraftLedger();
  const month = ledger === undefined ? currentMonth : getSampleMonthKey(ledger, currentMonth);
  const sample = ledger && calculateSampleMonth(ledger, month);

  async function continueIfValid(): Promise<void> {
    if (await trigger(['monthlyAmount', 'employmentStart'], { shouldFocus: true })) {
      navigation.navigate('OvertimeStep');
    }
  }

  return (
    <StepLayout
      step="SalaryStep"
      title={t('onboarding.salary.title')}
      description={t('onboarding.salary.description')}
      onContinue={continueIfValid}
    >
      {tables[getYear(month)] === undefined ? (
        <MissingTablesNotice month={month} />
      ) : (
        <SalaryPreview sample={sample} />
      )}
      <Card>
        <SalaryFields />
        <EmploymentStartField />
      </Card>
      {sample && <MinWageNotice input={sample.input} />}
    </StepLayout>
  );
}
