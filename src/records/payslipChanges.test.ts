import { closeMonths, createOvertimeDay, createRecords } from '../../dev/demo/recordBuilders';
import { TEST_CONTEXT } from '../../test/testContext';
import { Ledger } from '../payroll/ledger';
import { toKurus } from '../payroll/money';
import { applyChange } from './applyChange';
import { reopenMonth } from './monthChanges';
import { adoptSetting, restoreSettings } from './payslipChanges';

const RECORDS = closeMonths(
  createRecords({ days: [createOvertimeDay('2027-02-10', 10)] }),
  ['2027-01', '2027-02', '2027-03'],
  TEST_CONTEXT,
);
const SETTINGS = [
  { kind: 'rules', rules: { otMultWeekday: 2 } },
  { kind: 'salary', salary: { salaryType: 'net', monthlyAmount: toKurus(70_000) } },
  { kind: 'cumulativeBase', amount: toKurus(90_000) },
];

const applyTestChange = (records, change) => applyChange(records, change, TEST_CONTEXT);
const getFebruary = (records) => new Ledger(records, TEST_CONTEXT.tables).getMonth('2027-02');

describe.each(SETTINGS)('adopting a $kind setting for a closed month', (setting) => {
  const { records, recalculatedMonths } = applyTestChange(RECORDS, adoptSetting('2027-02', setting));

  test('stores the result that reopening the month would give', () => {
    const reopenedRecords = applyTestChange(records, reopenMonth('2027-02')).records;

    expect(getFebruary(records)).toEqual({ ...getFebruary(reopenedRecords), state: 'closed' });
    expect(getFebruary(records).result).not.toEqual(getFebruary(RECORDS).result);
  });

  test('recalculates the later closed month only', () => {
    expect(recalculatedMonths).toEqual(['2027-03']);
  });

  test('can be undone', () => {
    expect(applyTestChange(records, restoreSettings('2027-02', RECORDS)).records).toEqual(RECORDS);
  });
});
