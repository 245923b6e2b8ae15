import { type ReactNode, useEffect } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { Card } from '../../components/Card';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { CumulativeBaseFields } from '../../components/profile/CumulativeBaseFields';
import { ProfileDateField } from '../../components/profile/ProfileDateField';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useSaveRecords } from '../../hooks/useSaveRecords';
import { useTranslator } from '../../hooks/useTranslator';
import { clampMonth, findPayslipMonthRange } from '../../payroll/payslipMonths';
import { createProfile } from '../../records/profileChanges';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentMonth } from '../../store/selectors';
import { type OnboardingOutput, type OnboardingValues, useDraftLedger } from './onboardingForm';
import { StepLayout } from './StepLayout';

export function DetailsStep(): ReactNode {
  const { t } = useTranslator();
  const saveRecords = useSaveRecords();
  const { control, getValues, setValue, handleSubmit } = useFormContext<
    OnboardingValues,
    unknown,
    OnboardingOutput
  >();
  const { field: isRetired } = useController({ control, name: 'isRetired' });
  const currentMonth = useAppSelector(selectCurrentMonth);
  const ledger = useDraftLedger();
  const range = ledger && findPayslipMonthRange(ledger.hireMonth, currentMonth);

  // A start date changed in the first step can rule out the payslip month that was chosen here.
  useEffect(() => {
    const payslipMonth = getValues('payslipMonth');
    const allowedMonth = range && clampMonth(payslipMonth, range);
    if (allowedMonth !== payslipMonth && getValues('cumulativeBase') !== '') {
      setValue('cumulativeBase', '');
    }
    if (allowedMonth !== undefined && allowedMonth !== payslipMonth) {
      setValue('payslipMonth', allowedMonth);
    }
  }, [range, getValues, setValue]);

  const finish = handleSubmit(({ payslipMonth, cumulativeBase, ...profile }) => {
    const payslipBase = cumulativeBase === null ? undefined : { payslipMonth, amount: cumulativeBase };
    return saveRecords(createProfile(profile, payslipBase), { isFinal: true });
  });

  return (
    <StepLayout
      step="DetailsStep"
      title={t('onboarding.details.title')}
      description={t('onboarding.details.description')}
      onContinue={finish}
    >
      <ListCard>
        <SwitchRow
          icon="ribbon"
          hue="indigo"
          title={t('onboarding.details.retired')}
          subtitle={t('onboarding.details.retiredHint')}
          value={isRetired.value}
          onChange={isRetired.onChange}
        />
      </ListCard>
      <Card>
        <ProfileDateField name="birthDate" />
      </Card>
      {ledger && range ? (
        <Card>
          <Text role="heading" weight="semibold">
            {t('onboarding.details.payslipTitle')}
          </Text>
          <CumulativeBaseFields ledger={ledger} range={range} />
        </Card>
      ) : (
        <Notice hue="blue" message={t('onboarding.details.noPayslipYet')} />
      )}
    </StepLayout>
  );
}
