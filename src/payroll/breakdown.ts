import { getContributionRates } from './assessment';
import type { Kurus } from './money';
import { type ExpandedItem, type MonthCalculation, OVERTIME_TYPES, type OvertimeType } from './types';
import { OVERTIME_LINE_KEYS } from './wages';

type BreakdownLineKey =
  | 'basePay'
  | 'absenceCut'
  | (typeof OVERTIME_LINE_KEYS)[OvertimeType]
  | 'grossTotal'
  | 'sgkWorker'
  | 'unemployment'
  | 'taxBase'
  | 'cumulativeBaseEnd'
  | 'taxBeforeExemption'
  | 'minWageTaxExemption'
  | 'incomeTax'
  | 'stampDuty'
  | 'pensionContribution'
  | 'otherDeductions'
  | 'net';

export type BreakdownLine = {
  /** Negative for what reduces pay or, among the notes, tax. */
  amount: Kurus;
  /** A `note` explains the income tax line and is not part of any sum. */
  emphasis: 'normal' | 'total' | 'note';
  dayCount?: number;
  hours?: number;
  rate?: number;
} & ({ key: BreakdownLineKey } | { key: 'item'; item: ExpandedItem });

export interface Breakdown {
  earnings: BreakdownLine[];
  statutory: BreakdownLine[];
  /** Ends with the net amount. */
  other: BreakdownLine[];
}

export const BREAKDOWN_SECTIONS = ['earnings', 'statutory', 'other'] as const;

/** Avoids negative zero. */
function negateAmount(amount: Kurus): Kurus {
  return 0 - amount;
}

function listItemLines({ input, result }: MonthCalculation, kind: ExpandedItem['kind']): BreakdownLine[] {
  return input.items.flatMap((item, index): BreakdownLine[] => {
    const amount = result.itemAmounts[index] ?? 0;
    const signedAmount = kind === 'earning' ? amount : negateAmount(amount);
    return item.kind === kind
      ? [
          {
            key: 'item',
            item,
            amount: signedAmount,
            emphasis: 'normal',
            dayCount: item.mealDayCount ?? undefined,
          },
        ]
      : [];
  });
}

function listEarningLines(calculation: MonthCalculation): BreakdownLine[] {
  const { input, result } = calculation;
  const lines: BreakdownLine[] = [
    { key: 'basePay', amount: result.basePay, emphasis: 'normal', dayCount: result.employedDayCount },
  ];
  const cutDayCount = result.employedDayCount - result.paidDayCount;
  if (cutDayCount > 0) {
    lines.push({
      key: 'absenceCut',
      amount: negateAmount(result.absenceCut),
      emphasis: 'normal',
      dayCount: cutDayCount,
    });
  }
  for (const type of OVERTIME_TYPES) {
    const key = OVERTIME_LINE_KEYS[type];
    const hours = input.attendance.overtimeHours[type];
    if (hours > 0) {
      lines.push({ key, amount: result[key], emphasis: 'normal', hours });
    }
  }
  return [
    ...lines,
    ...listItemLines(calculation, 'earning'),
    { key: 'grossTotal', amount: result.grossTotal, emphasis: 'total' },
  ];
}

function listStatutoryLines({ input, result }: MonthCalculation): BreakdownLine[] {
  const { sgkWorkerRate, unemploymentRate } = getContributionRates(input);
  return [
    { key: 'sgkWorker', amount: negateAmount(result.sgkWorker), emphasis: 'normal', rate: sgkWorkerRate },
    {
      key: 'unemployment',
      amount: negateAmount(result.unemployment),
      emphasis: 'normal',
      rate: unemploymentRate,
    },
    { key: 'incomeTax', amount: negateAmount(result.incomeTax), emphasis: 'normal' },
    { key: 'taxBase', amount: result.taxBase, emphasis: 'note' },
    { key: 'cumulativeBaseEnd', amount: result.cumulativeBaseEnd, emphasis: 'note' },
    { key: 'taxBeforeExemption', amount: result.taxBeforeExemption, emphasis: 'note' },
    { key: 'minWageTaxExemption', amount: negateAmount(result.minWageTaxExemption), emphasis: 'note' },
    { key: 'stampDuty', amount: negateAmount(result.stampDuty), emphasis: 'normal' },
  ];
}

function listOtherLines(calculation: MonthCalculation): BreakdownLine[] {
  const { input, result } = calculation;
  const lines = listItemLines(calculation, 'deduction');
  if (input.rules.pensionRate > 0) {
    lines.push({
      key: 'pensionContribution',
      amount: negateAmount(result.pensionContribution),
      emphasis: 'normal',
      rate: input.rules.pensionRate,
    });
  }
  if (lines.length === 0) {
    lines.push({ key: 'otherDeductions', amount: 0, emphasis: 'normal' });
  }
  return [...lines, { key: 'net', amount: result.net, emphasis: 'total' }];
}

/** Returns a month's lines in payslip order. The `normal` lines of all sections add up to the net amount. */
export function createBreakdown(calculation: MonthCalculation): Breakdown {
  return {
    earnings: listEarningLines(calculation),
    statutory: listStatutoryLines(calculation),
    other: listOtherLines(calculation),
  };
}
