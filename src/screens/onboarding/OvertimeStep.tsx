import type { ReactNode } from 'react';

import { OvertimeFields } from '../../components/profile/OvertimeFields';
import { OVERTIME_FIELD_NAMES } from '../../forms/profileSchemas';
import { useTranslator } from '../../hooks/useTranslator';
import { useDraftLedger } from './onboardingForm';
import { StepLayout } from './StepLayout';
import { useAdvanceStep } from './useAdvanceStep';

export function OvertimeStep(): ReactNode {
  const { t } = useTranslator();
  const advanceStep = useAdvanceStep(OVERTIME_FIELD_NAMES, 'DetailsStep');
  const ledger = useDraftLedger();

  return (
    <StepLayout
      step="OvertimeStep"
      title={t('onboarding.overtime.title')}
      description={t('onboarding.overtime.description')}
      onContinue={advanceStep}
    >
      {ledger && <OvertimeFields ledger={ledger} />}
    </StepLayout>
  );
}
