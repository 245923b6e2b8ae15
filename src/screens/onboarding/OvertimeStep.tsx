import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { OvertimeFields } from '../../components/profile/OvertimeFields';
import { OVERTIME_FIELD_NAMES } from '../../forms/profileSchemas';
import { useTranslator } from '../../hooks/useTranslator';
import { type OnboardingValues, useDraftLedger } from './onboardingForm';
import { StepLayout } from './StepLayout';
import type { StepProps } from './steps';

export function OvertimeStep({ navigation }: StepProps): ReactNode {
  const { t } = useTranslator();
  const { trigger } = useFormContext<OnboardingValues>();
  const ledger = useDraftLedger();

  async function continueIfValid(): Promise<void> {
    if (await trigger(OVERTIME_FIELD_NAMES, { shouldFocus: true })) {
      navigation.navigate('DetailsStep');
    }
  }

  return (
    <StepLayout
      step="OvertimeStep"
      title={t('onboarding.overtime.title')}
      description={t('onboarding.overtime.description')}
      onContinue={continueIfValid}
    >
      {ledger && <OvertimeFields ledger={ledger} />}
    </StepLayout>
  );
}
