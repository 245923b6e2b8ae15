import { getMonthKey, type MonthKey } from '../payroll/dates';
import { isCalculated, Ledger } from '../payroll/ledger';
import { putRows, type RecordsChange, removeRows, toPayrollRecords } from './records';
import { assertMonthOpen, ChangeRefusedError } from './refusal';

/** Stores the month's input and result, so that later edits to settings leave it unchanged. */
export function closeMonth(month: MonthKey): RecordsChange {
  return (records, { tables, today, timestamp }) => {
    assertMonthOpen(records, month);
    if (month > getMonthKey(today)) {
      throw new ChangeRefusedError('futureMonth', month);
    }
    const ledgerMonth = new Ledger(toPayrollRecords(records), tables).getMonth(month);
    if (!isCalculated(ledgerMonth)) {
      throw new ChangeRefusedError(ledgerMonth.state, month);
    }
    const { input, opening, result } = ledgerMonth;
    return putRows(records, 'closedMonths', [{ month, closedAt: timestamp, input, opening, result }]);
  };
}

export function reopenMonth(month: MonthKey): RecordsChange {
  return (records) => removeRows(records, 'closedMonths', (closedMonth) => closedMonth.month === month);
}
