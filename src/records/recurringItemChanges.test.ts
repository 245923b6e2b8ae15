import {
  closeMonths,
  createItemFields,
  createOverride,
  createRecords,
  createRecurringItem,
  DAILY_MEAL_PAY,
} from '../../dev/demo/recordBuilders';
import { applyChanges } from '../../test/applyChanges';
import { TEST_CONTEXT } from '../../test/testContext';
import { Ledger } from '../payroll/ledger';
import {
  addRecurringItem,
  changeRecurringItem,
  getRecurringTail,
  overrideRecurringItem,
  restoreRecurringTail,
  stopRecurringItem,
} from './recurringItemChanges';
import { ChangeRefusedError } from './refusal';

const MONTHS = ['2027-01', '2027-02', '2027-03', '2027-04', '2027-05'];
const OLD_FIELDS = createItemFields({ amount: 100 });
const NEW_FIELDS = createItemFields({ amount: 200 });

/** Returns records with one item that recurs from January. */
function createRecurringRecords(fields = OLD_FIELDS, recurringItemOverrides = []) {
  return createRecords({
    recurringItems: [createRecurringItem(1, '2027-01', fields)],
    recurringItemOverrides,
  });
}

/** Returns the amount in each of `MONTHS`, or null where the item does not apply. */
function listAmounts(records) {
  const ledger = new Ledger(records, TEST_CONTEXT.tables);
  return MONTHS.map((month) => ledger.getItems(month)[0]?.amount ?? null);
}

test('addRecurringItem repeats an item from its start month', () => {
  const records = applyChanges(createRecords(), addRecurringItem('2027-03', OLD_FIELDS));

  expect(listAmounts(records)).toEqual([null, null, 100, 100, 100]);
});

describe('overrideRecurringItem', () => {
  test('changes one month', () => {
    const records = applyChanges(createRecurringRecords(), overrideRecurringItem(1, '2027-03', NEW_FIELDS));

    expect(listAmounts(records)).toEqual([100, 100, 200, 100, 100]);
  });

  test('skips one month', () => {
    const records = applyChanges(
      createRecurringRecords(),
      overrideRecurringItem(1, '2027-03', OLD_FIELDS, { isSkipped: true }),
    );

    expect(listAmounts(records)).toEqual([100, 100, null, 100, 100]);
  });

  test("removes the override when given the item's own fields", () => {
    const records = createRecurringRecords(OLD_FIELDS, [createOverride(1, '2027-03', NEW_FIELDS)]);

    expect(
      applyChanges(records, overrideRecurringItem(1, '2027-03', OLD_FIELDS)).recurringItemOverrides,
    ).toEqual([]);
  });

  test("throws for a month outside the item's months", () => {
    expect(() =>
      applyChanges(createRecurringRecords(), overrideRecurringItem(1, '2026-12', NEW_FIELDS)),
    ).toThrow(RangeError);
  });
});

describe('changeRecurringItem', () => {
  const changeFromMarch = changeRecurringItem(1, '2027-03', NEW_FIELDS);

  test('ends one row and starts another', () => {
    expect(applyChanges(createRecurringRecords(), changeFromMarch).recurringItems).toEqual([
      createRecurringItem(1, '2027-01', { ...OLD_FIELDS, endMonth: '2027-02' }),
      createRecurringItem(2, '2027-03', NEW_FIELDS),
    ]);
  });

  test('edits the row in place from its start month', () => {
    const records = applyChanges(createRecurringRecords(), changeRecurringItem(1, '2027-01', NEW_FIELDS));

    expect(records.recurringItems).toEqual([createRecurringItem(1, '2027-01', NEW_FIELDS)]);
  });

  test('does not split the row when no field changes', () => {
    const records = createRecurringRecords();

    expect(applyChanges(records, changeRecurringItem(1, '2027-03', OLD_FIELDS))).toEqual(records);
  });

  test('keeps the end month', () => {
    const records = createRecurringRecords({ ...OLD_FIELDS, endMonth: '2027-04' });

    expect(listAmounts(applyChanges(records, changeFromMarch))).toEqual([100, 100, 200, 200, null]);
  });

  test("replaces the month's own override and keeps the others", () => {
    const overrides = ['2027-02', '2027-03', '2027-04'].map((month) =>
      createOverride(1, month, { amount: 150 }),
    );

    const records = applyChanges(createRecurringRecords(OLD_FIELDS, overrides), changeFromMarch);

    expect(listAmounts(records)).toEqual([100, 150, 200, 150, 200]);
  });

  test('keeps a later month skipped, with the new fields', () => {
    const records = createRecurringRecords(OLD_FIELDS, [
      createOverride(1, '2027-04', { ...OLD_FIELDS, isSkipped: true }),
    ]);

    expect(applyChanges(records, changeFromMarch).recurringItemOverrides).toEqual([
      createOverride(2, '2027-04', { ...NEW_FIELDS, isSkipped: true }),
    ]);
  });

  test('applies a new daily rate to a later month that only overrides its days', () => {
    const records = createRecurringRecords(DAILY_MEAL_PAY, [
      createOverride(1, '2027-04', { ...DAILY_MEAL_PAY, dayCount: 10 }),
    ]);
    const newFields = createItemFields({ ...DAILY_MEAL_PAY, amount: 400 });

    expect(listAmounts(applyChanges(records, changeRecurringItem(1, '2027-03', newFields)))[3]).toBe(4_000);
  });

  test('leaves the items of a later closed month unchanged', () => {
    const records = closeMonths(createRecurringRecords(), ['2027-03'], TEST_CONTEXT);

    expect(listAmounts(applyChanges(records, changeRecurringItem(1, '2027-02', NEW_FIELDS)))).toEqual([
      100, 200, 100, 200, 200,
    ]);
  });
});

describe('stopRecurringItem', () => {
  const records = createRecurringRecords({ ...OLD_FIELDS, endMonth: '2027-04' }, [
    createOverride(1, '2027-02', { amount: 120 }),
    createOverride(1, '2027-04', { amount: 140 }),
  ]);
  const createUndo = (month) => restoreRecurringTail(getRecurringTail(records, 1, month));

  test('keeps the earlier months', () => {
    expect(listAmounts(applyChanges(records, stopRecurringItem(1, '2027-03')))).toEqual([
      100,
      120,
      null,
      null,
      null,
    ]);
  });

  test('deletes the item and its overrides from its start month', () => {
    expect(applyChanges(records, stopRecurringItem(1, '2027-01'))).toEqual(createRecords());
  });

  test.each(['2027-01', '2027-03'])('is reverted exactly after a stop in %s', (month) => {
    expect(applyChanges(records, stopRecurringItem(1, month), createUndo(month))).toEqual(records);
  });

  test('is reverted under a new id when another item has taken the id', () => {
    const restored = applyChanges(
      records,
      stopRecurringItem(1, '2027-01'),
      addRecurringItem('2027-05', NEW_FIELDS),
      createUndo('2027-01'),
    );

    expect(listAmounts(restored)).toEqual([100, 120, 100, 140, 200]);
  });

  test('is reverted with the old fields when the earlier months have changed since', () => {
    const restored = applyChanges(
      records,
      stopRecurringItem(1, '2027-03'),
      changeRecurringItem(1, '2027-01', NEW_FIELDS),
      createUndo('2027-03'),
    );

    expect(listAmounts(restored)).toEqual([200, 120, 100, 140, null]);
  });
});

test.each([
  ['addRecurringItem', addRecurringItem('2027-03', NEW_FIELDS)],
  ['overrideRecurringItem', overrideRecurringItem(1, '2027-03', NEW_FIELDS)],
  ['changeRecurringItem', changeRecurringItem(1, '2027-03', NEW_FIELDS)],
  ['stopRecurringItem', stopRecurringItem(1, '2027-03')],
])('%s refuses a closed month', (_name, change) => {
  const records = closeMonths(createRecurringRecords(), ['2027-03'], TEST_CONTEXT);

  expect(() => applyChanges(records, change)).toThrow(ChangeRefusedError);
});
