import { closeMonths, createItem, createOvertimeDay, createRecords } from '../../dev/demo/recordBuilders';
import { TEST_CONTEXT } from '../../test/testContext';
import { applyChange } from '../records/applyChange';
import { saveDay } from '../records/dayChanges';
import { closeMonth, reopenMonth } from '../records/monthChanges';
import { updateProfile } from '../records/profileChanges';
import { Ledger } from './ledger';
import { toKurus } from './money';
import { BUNDLED_TAX_TABLES } from './taxTables';

function getMonth(records, month, tables = BUNDLED_TAX_TABLES) {
  return new Ledger(records, tables).getMonth(month);
}

function createClosedRecords(months, fields) {
  return closeMonths(createRecords(fields), months, TEST_CONTEXT);
}

test.each([
  ['2027-01', 'closed'],
  ['2027-02', 'estimated'],
  ['2027-03', 'open'],
  ['2021-02', 'beforeEmployment'],
  ['2028-01', 'missingTables'],
])('gives %s the state %s', (month, expectedState) => {
  const records = createClosedRecords(['2027-01'], { days: [createOvertimeDay('2027-03-02', 1)] });

  expect(getMonth(records, month).state).toBe(expectedState);
});

test('counts months that were never visited in the cumulative base', () => {
  expect(getMonth(createRecords(), '2027-03').opening.cumulativeBase).toBe(toKurus(2 * 57_375));
});

test('keeps a closed month unchanged when the salary changes', () => {
  const records = createClosedRecords(['2027-01']);

  const outcome = applyChange(records, updateProfile({ monthlyAmount: toKurus(90_000) }), TEST_CONTEXT);

  expect(outcome.records.closedMonths).toEqual(records.closedMonths);
});

test('keeps a closed month unchanged when the tables change', () => {
  const records = createClosedRecords(['2027-01']);
  const tables = { 2027: { ...BUNDLED_TAX_TABLES[2027], stampRate: 0.02 } };

  expect(getMonth(records, '2027-01', tables).result).toEqual(records.closedMonths[0].result);
});

test('names the later closed months that an earlier change recalculates', () => {
  const records = createClosedRecords(['2026-12', '2027-02', '2027-03']);

  const outcome = applyChange(records, saveDay(createOvertimeDay('2027-01-05', 4)), TEST_CONTEXT);

  expect(outcome.recalculatedMonths).toEqual(['2027-02', '2027-03']);
});

test('recalculates a closed month from its stored salary', () => {
  const records = createClosedRecords(['2027-02']);

  const outcome = applyChange(records, updateProfile({ monthlyAmount: toKurus(90_000) }), TEST_CONTEXT);

  expect(outcome.records.closedMonths[0].result).toMatchObject({
    basePay: toKurus(67_500),
    cumulativeBaseEnd: toKurus(76_500 + 57_375),
  });
});

test('recalculates a closed January when a December bonus carries over', () => {
  const records = createClosedRecords(['2027-01']);
  const addBonus = (current) => ({
    ...current,
    items: [createItem(1, '2026-12', { amount: toKurus(900_000) })],
  });

  expect(applyChange(records, addBonus, TEST_CONTEXT).recalculatedMonths).toEqual(['2027-01']);
});

test('leaves a closed month before a new start date out of the cumulative base', () => {
  const records = createClosedRecords(['2027-01']);

  const outcome = applyChange(records, updateProfile({ employmentStart: '2027-02-01' }), TEST_CONTEXT);

  expect(getMonth(outcome.records, '2027-01').state).toBe('closed');
  expect(getMonth(outcome.records, '2027-02').opening.cumulativeBase).toBe(0);
});

test('applies the current settings to a reopened month', () => {
  const records = updateProfile({ monthlyAmount: toKurus(90_000) })(
    createClosedRecords(['2027-01']),
    TEST_CONTEXT,
  );

  const outcome = applyChange(records, reopenMonth('2027-01'), TEST_CONTEXT);

  expect(getMonth(outcome.records, '2027-01').result.basePay).toBe(toKurus(90_000));
});

test.each([
  ['2027-04', 'futureMonth'],
  ['2023-06', 'missingTables'],
  ['2021-02', 'beforeEmployment'],
])('refuses to close %s with reason %s', (month, reason) => {
  expect(() => applyChange(createRecords(), closeMonth(month), TEST_CONTEXT)).toThrow(
    expect.objectContaining({ reason }),
  );
});

test('refuses a day entry in a closed month', () => {
  const change = saveDay(createOvertimeDay('2027-01-05', 4));

  expect(() => applyChange(createClosedRecords(['2027-01']), change, TEST_CONTEXT)).toThrow(
    expect.objectContaining({ reason: 'monthClosed' }),
  );
});
