import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { useConfirm } from '../../../hooks/useConfirm';
import { useLedger } from '../../../hooks/useLedger';
import { useSaveAndClose } from '../../../hooks/useSaveAndClose';
import { useTranslator } from '../../../hooks/useTranslator';
import type { ScreenProps } from '../../../navigation/routes';
import { isOutdated } from '../../../payslip/comparison';
import { createConfirmedPayslip } from '../../../payslip/review';
import { deleteComparison } from '../../../records/payslipChanges';
import { ResultView } from './ResultView';

export function PayslipSavedScreen({ navigation, route }: ScreenProps<'PayslipSaved'>): ReactNode {
  const { id, month, source, lines } = route.params.comparison;
  const { t } = useTranslator();
  const calculation = useLedger().findCalculation(month);
  const confirm = useConfirm();
  const saveAndClose = useSaveAndClose(false);

  function getNote(): string | undefined {
    if (calculation === undefined) {
      return t('payslip.result.asSaved');
    }
    return isOutdated(lines, calculation) ? t('payslip.result.changedSince') : undefined;
  }

  function checkAgain(): void {
    navigation.navigate('PayslipReview', { month, source, payslip: createConfirmedPayslip(lines) });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('payslip.result.deleteTitle'),
      message: t('payslip.result.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveAndClose(deleteComparison(id), { message: t('payslip.result.deleted') });
    }
  }

  return (
    <ResultView
      month={month}
      lines={lines}
      note={getNote()}
      editAction={calculation && { label: t('payslip.result.checkAgain'), onPress: checkAgain }}
      action={
        <Button
          variant="tinted"
          hue="red"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={confirmDeletion}
        />
      }
    />
  );
}
