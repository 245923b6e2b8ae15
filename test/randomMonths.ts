import { createProfile } from '../dev/demo/recordBuilders';
import { calculateMonth } from '../src/payroll/calculateMonth';
import { createMonthKey } from '../src/payroll/dates';
import { toKurus } from '../src/payroll/money';
import { getWorkplaceRules } from '../src/payroll/profile';
import { BUNDLED_TAX_TABLES, findStatutoryFigures } from '../src/payroll/taxTables';
import type { ExpandedItem, MonthCalculation, MonthInput } from '../src/payroll/types';
import { EXTRA_ITEM } from '../src/payslip/causes/recalculate';
import { getAppAmount, type SlipAmounts } from '../src/payslip/comparison';
import type { ComparisonLineKey } from '../src/payslip/comparisonRecord';
import { PAYSLIP_LINE_KEYS } from '../src/payslip/types';

const omitKeys = (...keys: ComparisonLineKey[]): ComparisonLineKey[] =>
  PAYSLIP_LINE_KEYS.filter((key) => !keys.includes(key));

/** The lines that common payslip layouts print. */
export const LAYOUTS = {
  complete: PAYSLIP_LINE_KEYS,
  afterCut: omitKeys('absenceCut', 'taxBeforeExemption'),
  withoutExemption: omitKeys('absenceCut', 'unemployment', 'taxBeforeExemption', 'minWageTaxExemption'),
  merged: [...omitKeys('absenceCut', 'sgkWorker', 'unemployment', 'sgkBase'), 'contributionTotal'],
} satisfies Record<string, readonly ComparisonLineKey[]>;

export function printPayslip(
  { result }: MonthCalculation,
  keys: readonly ComparisonLineKey[] = LAYOUTS.afterCut,
): SlipAmounts {
  const layout = keys.includes('absenceCut') ? { absenceCut: 0 } : {};
  return Object.fromEntries(keys.map((key) => [key, getAppAmount(result, layout, key)]));
}

export interface Random {
  /** Both bounds are inclusive. */
  integer(min: number, max: number): number;
  chance(probability: number): boolean;
  pick<const Value>(values: readonly Value[]): Value;
}

/** The Park–Miller generator. */
export function createRandom(seed: number): Random {
  let state = seed;
  const next = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const integer = (min: number, max: number) => min + Math.floor(next() * (max - min + 1));
  return {
    integer,
    chance: (probability) => next() < probability,
    pick: (values) => values[integer(0, values.length - 1)]!,
  };
}

function createRandomItems({ chance, integer, pick }: Random): ExpandedItem[] {
  const items: (Partial<ExpandedItem> | false)[] = [
    chance(0.4) && {
      category: 'premium',
      amount: integer(50_000, 2_000_000),
      amountType: pick(['gross', 'net']),
    },
    chance(0.3) && { category: 'meal', amount: toKurus(22 * integer(200, 450)), mealDayCount: 22 },
    chance(0.2) && { category: 'transport', amount: integer(50_000, 400_000), taxable: chance(0.5) },
    chance(0.3) && { kind: 'deduction', category: 'advance', amount: toKurus(500 * integer(1, 20)) },
    chance(0.1) && { kind: 'deduction', category: 'unionDues', amount: integer(30_000, 150_000) },
  ];
  return items.flatMap((fields, index) => (fields ? [{ ...EXTRA_ITEM, id: index + 1, ...fields }] : []));
}

export function createRandomMonth(random: Random): MonthCalculation {
  const { chance, integer, pick } = random;
  const year = pick([2026, 2027]);
  const monthNumber = integer(1, 12);
  const month = createMonthKey(year, monthNumber);
  const hireMonthNumber = chance(0.2) ? integer(1, monthNumber) : null;
  const monthlyAmount = chance(0.7) ? toKurus(500 * integer(84, 400)) : integer(4_200_000, 40_000_000);
  const sickDayCount = chance(0.25) ? integer(1, 6) : 0;
  const holidayHours = chance(0.25) ? integer(8, 22) / 2 : 0;
  const input: MonthInput = {
    month,
    employmentStart: hireMonthNumber
      ? `${createMonthKey(year, hireMonthNumber)}-${integer(10, 15)}`
      : '2020-05-04',
    salary: { salaryType: chance(0.35) ? 'net' : 'gross', monthlyAmount },
    rules: getWorkplaceRules(
      createProfile({
        otMultRest: pick([1.5, 2]),
        isRetired: chance(0.1),
        pensionRate: chance(0.2) ? 0.03 : 0,
        netContractBasis: pick(['gross', 'net']),
        absenceDayBasis: pick(['thirtyDay', 'calendar']),
      }),
    ),
    statutory: findStatutoryFigures(BUNDLED_TAX_TABLES, month)!,
    attendance: {
      missingDayCount: chance(0.2) ? integer(1, 3) : 0,
      sickDayCount,
      extendedSickDayCount: Math.max(0, sickDayCount - 2),
      leaveDayCount: 0,
      overtimeHours: {
        weekday: chance(0.7) ? integer(2, 80) / 2 : 0,
        rest: chance(0.35) ? integer(8, 40) / 2 : 0,
        holiday: holidayHours,
      },
      holidayShifts: holidayHours > 0 ? [{ hours: holidayHours, isHalfDay: false }] : [],
    },
    items: createRandomItems(random),
  };
  const opening = {
    cumulativeBase: (monthNumber - (hireMonthNumber ?? 1)) * Math.round(monthlyAmount * 0.9),
    sgkCarryOver: { older: 0, newer: 0 },
  };
  return { input, opening, result: calculateMonth(input, opening) };
}
