import type { ReactNode } from 'react';

import { Notice } from '../../../components/Notice';
import { MinWageNotice } from '../../../components/profile/MinWageNotice';
import { MissingTablesNotice } from '../../../components/profile/MissingTablesNotice';
import { SalaryPreview } from '../../../components/profile/SalaryPreview';
import { useLedger } from '../../../hooks/useLedger';
import { useServices } from '../../../hooks/useServices';
import { useTranslator } from '../../../hooks/useTranslator';
import type { MonthKey } from '../../../payroll/dates';
import { Ledger } from '../../../payroll/ledger';
import { findNearestMonth, listClosedMonthsWithChangedSalary } from '../../../payroll/salaryHistory';
import { calculateSampleMonth } from '../../../payroll/sampleMonth';
import { createChangeContext, type RecordsChange, toPayrollRecords } from '../../../records/records';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentMonth, selectRecords } from '../../../store/selectors';
import { formatMonthList } from '../formatMonthList';

interface SalaryChangePreviewProps {
  /** The unsaved change. */
  change: RecordsChange;
  /** Identifies the salary that `change` writes; null is the profile's. */
  effectiveMonth: MonthKey | null;
}

export function SalaryChangePreview({ change, effectiveMonth }: SalaryChangePreviewProps): ReactNode {
  const translator = useTranslator();
  const { getNow } = useServices();
  const { records, tables } = useLedger();
  const currentMonth = useAppSelector(selectCurrentMonth);
  const nextRecords = toPayrollRecords(
    change(useAppSelector(selectRecords), createChangeContext(tables, getNow())),
  );
  const month = findNearestMonth(nextRecords, effectiveMonth, currentMonth);
  const sample =
    month === undefined ? undefined : calculateSampleMonth(new Ledger(nextRecords, tables), month);
  const closedMonths = listClosedMonthsWithChangedSalary(records, nextRecords);
  return (
    <>
      {closedMonths.length > 0 && (
        <Notice
          hue="blue"
          icon="lock-closed"
          message={translator.t('settings.salary.closedMonthsKeepSalary', {
            months: formatMonthList(translator, closedMonths),
          })}
        />
      )}
      {sample && <MinWageNotice input={sample.input} />}
      {sample && <SalaryPreview sample={sample} />}
      {!sample && month !== undefined && month >= currentMonth && <MissingTablesNotice month={month} />}
    </>
  );
}
