import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/toast';
import { renderPayslipSummary } from '../../../export/payslipSummary';
import { useLedger } from '../../../hooks/useLedger';
import { useServices } from '../../../hooks/useServices';
import { useTranslator } from '../../../hooks/useTranslator';
import type { MonthKey } from '../../../payroll/dates';
import { checkPayslip, createUnexplainedCheck } from '../../../payslip/checkPayslip';
import { getSlipAmounts } from '../../../payslip/comparison';
import type { ComparisonLine } from '../../../payslip/comparisonRecord';
import { PayslipHeader } from '../PayslipHeader';
import { ComparisonTable } from './ComparisonTable';
import { VerdictCard } from './VerdictCard';

interface ResultViewProps {
  month: MonthKey;
  /** Their payslip amounts are compared with the month's current calculation, if it has one. */
  lines: ComparisonLine[];
  /** Shown above the verdict. */
  note?: string;
  /** The button beside Share. */
  action: ReactNode;
  /** Leads to the payslip's amounts, to correct them or add more. */
  editAction?: { label: string; onPress: () => void };
}

export function ResultView({ month, lines, note, action, editAction }: ResultViewProps): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const { exporter } = useServices();
  const [isSharing, setIsSharing] = useState(false);
  const calculation = useLedger().findCalculation(month);
  const check = useMemo(
    () => (calculation ? checkPayslip(calculation, getSlipAmounts(lines)) : createUnexplainedCheck(lines)),
    [calculation, lines],
  );
  // The table is most of the screen's views, so it renders after the verdict is painted.
  const showsTable = useDeferredValue(true, false);

  async function shareSummary(): Promise<void> {
    setIsSharing(true);
    try {
      await exporter.sharePdf(
        t('payslip.summary.fileName', { month }),
        renderPayslipSummary(translator, month, check),
      );
    } catch {
      showToast({ type: 'error', message: t('payslip.result.shareFailed') });
    }
    setIsSharing(false);
  }

  return (
    <Screen
      header={<PayslipHeader month={month} />}
      footer={
        <ButtonRow>
          <Button
            variant="tinted"
            icon="share-outline"
            label={t('common.share')}
            isLoading={isSharing}
            onPress={shareSummary}
          />
          {action}
        </ButtonRow>
      }
    >
      {note !== undefined && <Notice hue="blue" icon="time" message={note} />}
      <VerdictCard check={check} month={month} />
      {calculation?.state === 'estimated' && check.verdict.kind !== 'matches' && (
        <Notice hue="blue" message={t('payslip.result.noEntries')} />
      )}
      {showsTable && (
        <ComparisonTable check={check}>
          {editAction && <Button variant="plain" isCompact icon="create-outline" {...editAction} />}
        </ComparisonTable>
      )}
    </Screen>
  );
}
