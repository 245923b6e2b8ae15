import { type ReactNode, useEffect } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { useTranslator } from '../../../hooks/useTranslator';
import type { ScreenProps } from '../../../navigation/routes';
import { EMPTY_PAYSLIP } from '../../../payslip/review';
import { PayslipHeader } from '../PayslipHeader';
import { PasswordPrompt } from './PasswordPrompt';
import { PayslipChoice } from './PayslipChoice';
import { ReadProgress } from './ReadProgress';
import { usePayslipReader } from './usePayslipReader';

export function PayslipReadScreen({ navigation, route }: ScreenProps<'PayslipRead'>): ReactNode {
  const { month, file } = route.params;
  const { t } = useTranslator();
  const [state, submitPassword] = usePayslipReader(file);
  const source = file.kind === 'pdf' ? 'pdf' : 'photo';
  const onlyPayslip = state.status === 'read' && state.payslips.length === 1 ? state.payslips[0] : undefined;

  useEffect(() => {
    if (onlyPayslip !== undefined) {
      navigation.replace('PayslipReview', { month, source, payslip: onlyPayslip });
    }
  }, [onlyPayslip, navigation, month, source]);

  const header = <PayslipHeader month={month} />;
  if (state.status === 'locked') {
    return (
      <PasswordPrompt
        header={header}
        isPasswordIncorrect={state.isPasswordIncorrect}
        onSubmit={submitPassword}
      />
    );
  }
  return (
    <Screen header={header}>
      {state.status === 'reading' && <ReadProgress progress={state.progress} onCancel={navigation.goBack} />}
      {state.status === 'read' && onlyPayslip === undefined && (
        <PayslipChoice
          payslips={state.payslips}
          onChoose={(payslip) => navigation.navigate('PayslipReview', { month, source, payslip })}
        />
      )}
      {state.status === 'failed' && (
        <EmptyState
          icon="alert-circle"
          hue="red"
          title={t(`payslip.read.errors.${state.code}.title`)}
          message={t(`payslip.read.errors.${state.code}.message`)}
        >
          <Button
            label={t(state.code === 'noText' ? 'common.retry' : 'payslip.read.chooseFile')}
            onPress={navigation.goBack}
          />
          <Button
            variant="plain"
            label={t('payslip.start.manual')}
            onPress={() =>
              navigation.replace('PayslipReview', { month, source: 'manual', payslip: EMPTY_PAYSLIP })
            }
          />
        </EmptyState>
      )}
    </Screen>
  );
}
