import {
  createItem,
  createItemFields,
  createOverride,
  createRecords,
  createRecurringItem,
  DAILY_MEAL_PAY,
} from '../../dev/demo/recordBuilders';
import { expandItem, hasSameFields, listItemOccurrences, sumEnteredAmounts } from './items';
import { toKurus } from './money';

function expandFields(fields, workedDayCount = 20) {
  return expandItem({ source: 'oneOff', id: 1, fields: createItemFields(fields) }, () => workedDayCount);
}

describe('listItemOccurrences', () => {
  test.each([
    ['2027-01', 0],
    ['2027-02', 1],
    ['2027-04', 1],
    ['2027-05', 0],
  ])('finds an item that recurs from February through April in %s %i times', (month, expectedCount) => {
    const records = createRecords({
      recurringItems: [createRecurringItem(1, '2027-02', { endMonth: '2027-04' })],
    });

    expect(listItemOccurrences(records, month)).toHaveLength(expectedCount);
  });

  test("lists recurring items before the month's one-off items", () => {
    const records = createRecords({
      items: [createItem(1, '2027-03'), createItem(2, '2027-04')],
      recurringItems: [createRecurringItem(1, '2027-01')],
    });

    expect(listItemOccurrences(records, '2027-03')).toMatchObject([
      { source: 'recurring', id: 1 },
      { source: 'oneOff', id: 1 },
    ]);
  });

  test('applies an override only to its own item and month', () => {
    const records = createRecords({
      recurringItems: [
        createRecurringItem(1, '2027-01', { amount: 100 }),
        createRecurringItem(2, '2027-01', { amount: 200 }),
      ],
      recurringItemOverrides: [createOverride(1, '2027-03', { amount: 150 })],
    });
    const listAmounts = (month) => listItemOccurrences(records, month).map(({ fields }) => fields.amount);

    expect(['2027-03', '2027-04'].map(listAmounts)).toEqual([
      [150, 200],
      [100, 200],
    ]);
  });

  test('lists a skipped item as skipped', () => {
    const records = createRecords({
      recurringItems: [createRecurringItem(1, '2027-01')],
      recurringItemOverrides: [createOverride(1, '2027-03', { isSkipped: true })],
    });

    expect(listItemOccurrences(records, '2027-03')).toMatchObject([{ isSkipped: true }]);
  });
});

describe('expandItem', () => {
  test('multiplies a daily rate by the days worked', () => {
    expect(expandFields(DAILY_MEAL_PAY, 20)).toMatchObject({ amount: toKurus(7_000), mealDayCount: 20 });
  });

  test.each([0, 18])('prefers an entered day count of %i to the calendar', (dayCount) => {
    expect(expandFields({ ...DAILY_MEAL_PAY, dayCount }).amount).toBe(toKurus(350) * dayCount);
  });

  test('does not multiply monthly meal pay by its days', () => {
    expect(expandFields({ ...DAILY_MEAL_PAY, isDailyRate: false })).toMatchObject({
      amount: toKurus(350),
      mealDayCount: 20,
    });
  });

  test('gives daily transport pay no meal days', () => {
    expect(expandFields({ category: 'transport', isDailyRate: true }).mealDayCount).toBeNull();
  });
});

test('hasSameFields ignores ids and months', () => {
  expect(hasSameFields(createItem(1, '2027-03'), createRecurringItem(2, '2027-01'))).toBe(true);
});

test('sumEnteredAmounts adds only the items of one kind', () => {
  const items = [{ amount: 100 }, { amount: 200 }, { kind: 'deduction', category: 'advance', amount: 50 }];

  expect(
    sumEnteredAmounts(
      items.map((fields) => expandFields(fields)),
      'earning',
    ),
  ).toBe(300);
});
