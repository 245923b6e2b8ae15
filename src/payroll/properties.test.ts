import fc from 'fast-check';

import { closeMonths, createRecords } from '../../dev/demo/recordBuilders';
import {
  amountArbitrary,
  itemFieldsArbitrary,
  monthArbitrary,
  openRecordsArbitrary,
  profileArbitrary,
  PROPERTY_SEED,
  SAMPLE_MONTHS,
} from '../../test/payrollArbitraries';
import { TEST_CONTEXT } from '../../test/testContext';
import { closedMonthSchema } from '../records/closedMonthSchema';
import { createBreakdown } from './breakdown';
import { Ledger } from './ledger';
import { sumBy } from './money';
import { recalculateClosedMonths } from './recalculation';
import { BUNDLED_TAX_TABLES } from './taxTables';

const PARAMETERS = { seed: PROPERTY_SEED, numRuns: 300 };

function calculateSampleMonths(records) {
  const ledger = new Ledger(records, BUNDLED_TAX_TABLES);
  return SAMPLE_MONTHS.map((month) => ledger.findCalculation(month));
}

function assertForEveryMonth(assertMonth) {
  fc.assert(
    fc.property(openRecordsArbitrary, (records) => calculateSampleMonths(records).forEach(assertMonth)),
    PARAMETERS,
  );
}

test('the lines add up to net', () => {
  assertForEveryMonth((calculation) => {
    const lines = Object.values(createBreakdown(calculation)).flat();

    expect(sumBy(lines, (line) => (line.emphasis === 'normal' ? line.amount : 0))).toBe(
      calculation.result.net,
    );
  });
});

test('no tax or contribution is negative', () => {
  assertForEveryMonth(({ result }) => {
    expect(
      Math.min(result.incomeTax, result.stampDuty, result.sgkWorker, result.unemployment),
    ).toBeGreaterThanOrEqual(0);
  });
});

test('every result is a valid closed month', () => {
  assertForEveryMonth(({ input, opening, result }) => {
    const closedMonth = { month: input.month, closedAt: TEST_CONTEXT.timestamp, input, opening, result };

    expect(closedMonthSchema.parse(closedMonth)).toEqual(closedMonth);
  });
});

test('a net salary is met exactly', () => {
  fc.assert(
    fc.property(profileArbitrary, (profile) => {
      const records = createRecords({
        profile: { ...profile, salaryType: 'net', employmentStart: '2015-01-01' },
      });

      for (const { result } of calculateSampleMonths(records)) {
        expect(result.netBeforeOtherDeductions).toBe(profile.monthlyAmount);
      }
    }),
    PARAMETERS,
  );
});

test('a bonus promised as net raises net pay by that amount', () => {
  fc.assert(
    fc.property(profileArbitrary, amountArbitrary, itemFieldsArbitrary, (profile, amount, fields) => {
      const bonus = {
        ...fields,
        id: 1,
        month: '2027-03',
        kind: 'earning',
        category: 'bonus',
        amountType: 'net',
        amount,
        taxable: true,
        hasMealExemption: false,
      };
      const getNet = (items) =>
        calculateSampleMonths(createRecords({ profile, items })).at(-1).result.netBeforeOtherDeductions;

      expect(getNet([bonus]) - getNet([])).toBe(amount);
    }),
    PARAMETERS,
  );
});

test('recalculating stored months equals calculating from scratch', () => {
  fc.assert(
    fc.property(
      openRecordsArbitrary,
      fc.shuffledSubarray(SAMPLE_MONTHS),
      monthArbitrary,
      itemFieldsArbitrary,
      (records, months, editedMonth, fields) => {
        const closedRecords = closeMonths(
          records,
          months.filter((month) => month !== editedMonth),
          TEST_CONTEXT,
        );
        const items = [...records.items, { id: 99, month: editedMonth, ...fields }];

        const { closedMonths } = recalculateClosedMonths({ ...closedRecords, items }, BUNDLED_TAX_TABLES);

        const getResults = (current) => calculateSampleMonths(current).map(({ result }) => result);
        expect(getResults({ ...records, items, closedMonths })).toEqual(getResults({ ...records, items }));
      },
    ),
    PARAMETERS,
  );
});
