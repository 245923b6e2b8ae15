import { closeMonths, createOvertimeDay, createRecords } from '../../dev/demo/recordBuilders';
import { TEST_CONTEXT } from '../../test/testContext';
import { Ledger } from '../payroll/ledger';
import { toKurus } from '../payroll/money';
import { applyChange } from './applyChange';
import { reopenMonth } from './monthChanges';
import { adoptSetting, revertSetting } from './payslipChanges';
import { saveCumulativeBase, saveSalaryChange, updateProfile } from './profileChanges';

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
    expect(applyTestChange(records, revertSetting('2027-02', setting, RECORDS)).records).toEqual(RECORDS);
  });

  test.each([
    ['profile edit', updateProfile({ otMultRest: 3 })],
    [
      'raise',
      saveSalaryChange({ effectiveMonth: '2027-07', salaryType: 'gross', monthlyAmount: toKurus(80_000) }),
    ],
    ['cumulative base', saveCumulativeBase('2027-05', toKurus(300_000))],
  ])('keeps a later %s when it is undone', (_description, edit) => {
    const editedRecords = applyTestChange(records, edit).records;

    const revertedRecords = applyTestChange(
      editedRecords,
      revertSetting('2027-02', setting, RECORDS),
    ).records;

    expect(revertedRecords).toEqual(applyTestChange(RECORDS, edit).records);
  });
});

test.each([
  [
    SETTINGS[1],
    saveSalaryChange({ effectiveMonth: '2027-02', salaryType: 'gross', monthlyAmount: toKurus(80_000) }),
  ],
  [SETTINGS[2], saveCumulativeBase('2027-01', toKurus(70_000))],
])('restores the row that an adopted $kind setting replaced', (setting, saveRow) => {
  const previous = applyTestChange(RECORDS, saveRow).records;
  const { records } = applyTestChange(previous, adoptSetting('2027-02', setting));

  expect(applyTestChange(records, revertSetting('2027-02', setting, previous)).records).toEqual(previous);
});
