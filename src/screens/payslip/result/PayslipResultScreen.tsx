import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { useLedger } from '../../../hooks/useLedger';
import { useSaveRecords } from '../../../hooks/useSaveRecords';
import { useTranslator } from '../../../hooks/useTranslator';
import type { ScreenProps } from '../../../navigation/routes';
import { refreshLines } from '../../../payslip/comparison';
import { saveComparison } from '../../../records/payslipChanges';
import { ResultView } from './ResultView';

/** The result of a check that is not saved yet. */
export function PayslipResultScreen({ navigation, route }: ScreenProps<'PayslipResult'>): ReactNode {
  const { month, source, lines } = route.params;
  const { t } = useTranslator();
  const calculation = useLedger().findCalculation(month);
  const saveRecords = useSaveRecords();

  async function saveAndReturn(): Promise<void> {
    const change = saveComparison({ month, source, lines: refreshLines(lines, calculation) });
    if (await saveRecords(change, { message: t('payslip.result.saved'), isFinal: true })) {
      navigation.popTo('PayslipCheck', { month });
    }
  }

  return (
    <ResultView
      month={month}
      lines={lines}
      editAction={{ label: t('payslip.result.edit'), onPress: navigation.goBack }}
      action={<Button label={t('common.save')} onPress={saveAndReturn} />}
    />
  );
}
