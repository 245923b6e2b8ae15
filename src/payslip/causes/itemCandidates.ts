import { sumItemAmounts } from '../../payroll/items';
import { MAX_AMOUNT, toKurus } from '../../payroll/money';
import type { ExpandedItem, ItemKind, MonthCalculation } from '../../payroll/types';
import { exceedsTolerance, getDifference, type SlipAmounts } from '../comparison';
import type { ComparisonLineKey } from '../comparisonRecord';
import { type Candidate, RANKS } from './cause';
import { addItem, changeInput } from './recalculate';
import { solveInput } from './solveInput';

const ORIGIN_KEYS: Record<ItemKind, ComparisonLineKey> = {
  earning: 'grossTotal',
  deduction: 'otherDeductions',
};

function isLineMatched(app: MonthCalculation, slip: SlipAmounts, key: ComparisonLineKey): boolean {
  return slip[key] !== undefined && !exceedsTolerance(getDifference(app.result, slip, key));
}

function listMissingItemCandidates(app: MonthCalculation, slip: SlipAmounts): Candidate[] {
  const { items } = app.input;
  return items
    .filter((item) => !isLineMatched(app, slip, ORIGIN_KEYS[item.kind]))
    .map((item) => ({
      cause: { kind: 'missingItem', item },
      calculation: changeInput(app, { items: items.filter((other) => other !== item) }),
      rank: RANKS.exact,
      originKeys: [ORIGIN_KEYS[item.kind]],
    }));
}

function listTaxationCandidates(app: MonthCalculation, slip: SlipAmounts): Candidate[] {
  const { items } = app.input;
  if (isLineMatched(app, slip, 'taxBase') && isLineMatched(app, slip, 'sgkBase')) {
    return [];
  }
  return items
    .filter((item) => item.kind === 'earning')
    .map((item) => ({
      cause: { kind: 'itemTaxation', item },
      calculation: changeInput(app, {
        items: items.map((other) => (other === item ? { ...item, taxable: !item.taxable } : other)),
      }),
      rank: RANKS.customary,
      originKeys: ['sgkBase', 'sgkWorker', 'contributionTotal', 'taxBase'],
    }));
}

/** Returns the days of meal exemption that would keep the extra gross pay out of the payslip's SGK base. */
function estimateMealDayCount({ input, result }: MonthCalculation, slip: SlipAmounts): number {
  const grossDifference = getDifference(result, slip, 'grossTotal') ?? 0;
  const exemptAmount = grossDifference - (getDifference(result, slip, 'sgkBase') ?? grossDifference);
  return exemptAmount > 0 ? Math.round(exemptAmount / input.statutory.dailyMealSgkExemption) : 0;
}

function listAmountCandidates(
  app: MonthCalculation,
  slip: SlipAmounts,
  fields: Partial<ExpandedItem> & { kind: ItemKind },
): Candidate[] {
  const { kind } = fields;
  const { input, result } = app;
  const isComparable = (item: ExpandedItem): boolean =>
    item.kind === kind &&
    (kind === 'earning'
      ? item.taxable === fields.taxable
      : (item.category === 'unionDues') === (fields.category === 'unionDues'));
  const solution = solveInput(app, slip, {
    targetKeys: [ORIGIN_KEYS[kind], 'net'],
    appValue: 0,
    probeDistance: toKurus(1_000),
    // The payslip can lack only what the app has.
    limits: { min: -sumItemAmounts(input.items, result.itemAmounts, isComparable), max: MAX_AMOUNT },
    roundings: [
      { step: toKurus(50), rank: RANKS.round, tolerance: 5 },
      { step: 1, rank: RANKS.arbitrary },
    ],
    recalculate: (amount) => addItem(app, { ...fields, amount }),
  });
  // With the gross pay and the tax known, only a deduction can change net pay.
  const showsInNet = kind === 'deduction' && slip.grossTotal !== undefined && slip.incomeTax !== undefined;
  const originKeys: ComparisonLineKey[] = showsInNet ? ['otherDeductions', 'net'] : [ORIGIN_KEYS[kind]];
  return solution ? [{ ...solution, cause: { kind, amount: solution.value }, originKeys }] : [];
}

export function listItemCandidates(app: MonthCalculation, slip: SlipAmounts): Candidate[] {
  const mealDayCount = estimateMealDayCount(app, slip);
  const mealPay = { kind: 'earning', taxable: true, category: 'meal', mealDayCount } as const;
  return [
    ...listMissingItemCandidates(app, slip),
    ...listTaxationCandidates(app, slip),
    ...listAmountCandidates(app, slip, { kind: 'deduction' }),
    ...listAmountCandidates(app, slip, { kind: 'deduction', category: 'unionDues' }),
    ...listAmountCandidates(app, slip, { kind: 'earning', taxable: true }),
    ...listAmountCandidates(app, slip, { kind: 'earning', taxable: false }),
    ...(mealDayCount > 0 ? listAmountCandidates(app, slip, mealPay) : []),
  ];
}
