import {
  createAbsenceDay,
  createItem,
  createItemFields,
  createRecords,
  DAILY_MEAL_PAY,
} from '../../dev/demo/recordBuilders';
import { Ledger } from './ledger';
import { toKurus } from './money';
import { calculateRangeEffect, calculateTotalItemEffect, previewItem } from './netEffect';
import { BUNDLED_TAX_TABLES } from './taxTables';

const ADVANCE = { kind: 'deduction', category: 'advance', amount: toKurus(5_000) };

function createLedger(fields) {
  return new Ledger(createRecords(fields), BUNDLED_TAX_TABLES);
}

describe('previewItem', () => {
  test('takes SGK, income tax and stamp duty off a gross earning', () => {
    const { effect } = previewItem(createLedger(), '2027-01', createItemFields({ amount: toKurus(1_000) }));

    expect(effect.net).toBe(toKurus(1_000 - 150 - 127.5 - 7.59));
  });

  test('grosses a net earning up to the amount that the saved item gets', () => {
    const item = createItem(1, '2027-03', { amountType: 'net' });
    const [savedAmount] = createLedger({ items: [item] }).findCalculation('2027-03').result.itemAmounts;

    expect(previewItem(createLedger(), '2027-03', item).effect).toEqual({
      payslipAmount: savedAmount,
      net: item.amount,
    });
  });

  test('does not count the stored version of the edited item', () => {
    const item = createItem(1, '2027-03', DAILY_MEAL_PAY);

    const preview = previewItem(createLedger({ items: [item] }), '2027-03', item, {
      source: 'oneOff',
      id: 1,
    });

    expect(preview).toEqual(previewItem(createLedger(), '2027-03', item));
  });

  test('has no effect in a year without tables', () => {
    expect(previewItem(createLedger(), '2028-01', createItemFields(ADVANCE))).toEqual({
      amount: ADVANCE.amount,
    });
  });
});

test('calculateTotalItemEffect nets deductions against earnings', () => {
  const ledger = createLedger({
    items: [createItem(1, '2027-03', { amountType: 'net' }), createItem(2, '2027-03', ADVANCE)],
  });

  expect(calculateTotalItemEffect(ledger.findCalculation('2027-03'))).toBe(toKurus(-1_000));
});

describe('calculateRangeEffect', () => {
  test('sums the months of the range', () => {
    const ledger = createLedger();
    const entries = [createAbsenceDay('2027-01-31', 'sick'), createAbsenceDay('2027-02-01', 'sick')];
    const [januaryEffect, februaryEffect] = entries.map((entry) => calculateRangeEffect(ledger, [entry]));

    expect(januaryEffect).toBeLessThan(0);
    expect(calculateRangeEffect(ledger, entries)).toBe(januaryEffect + februaryEffect);
  });

  test('is undefined if a month of the range has no tables', () => {
    const entries = [createAbsenceDay('2027-12-31', 'sick'), createAbsenceDay('2028-01-01', 'sick')];

    expect(calculateRangeEffect(createLedger(), entries)).toBeUndefined();
  });
});
