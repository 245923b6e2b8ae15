import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormFields';
import { Notice } from '../../components/Notice';
import { useTranslator } from '../../hooks/useTranslator';
import type { TerminationForm } from './useTerminationForm';

interface CeilingCardProps {
  control: TerminationForm['control'];
  /** True until a valid ceiling is entered. */
  isMinimum: boolean;
}

export function CeilingCard({ control, isMinimum }: CeilingCardProps): ReactNode {
  const { t } = useTranslator();
  return (
    <Card>
      <Notice
        hue={isMinimum ? 'orange' : 'blue'}
        title={t('severance.unknownCeiling')}
        message={t(isMinimum ? 'severance.unknownCeilingMessage' : 'severance.enteredCeilingMessage')}
      />
      <FormTextField
        control={control}
        name="enteredCeiling"
        format="amount"
        label={t('severance.ceilingField')}
        hint={t('severance.ceilingHint')}
      />
    </Card>
  );
}
