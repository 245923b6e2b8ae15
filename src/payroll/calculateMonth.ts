import {
  assessEarnings,
  type AssessmentContext,
  calculateSgkCarryOverEnd,
  createAssessmentContext,
  createWageEarnings,
  type Earnings,
  prorateSgkCeiling,
} from './assessment';
import { calculateDayCounts } from './attendance';
import { solveGrossIncrease } from './grossUp';
import { isBonusCategory, sumItemAmounts } from './items';
import { applyRateInWholeLira, type Kurus } from './money';
import {
  AMOUNT_TYPES,
  type ExpandedItem,
  type MonthInput,
  type MonthOpening,
  type MonthResult,
} from './types';
import { calculateWageLines, getOvertimeTotal } from './wages';

function getEarningsGroup(item: ExpandedItem): keyof Earnings {
  if (!item.taxable) {
    return 'nonTaxable';
  }
  if (item.mealDayCount !== null) {
    return 'mealPay';
  }
  return isBonusCategory(item.category) ? 'bonuses' : 'wages';
}

/** Adds the earning items to `wages`: gross items first, then each net item, grossed up on what precedes it. */
function addEarningItems(
  context: AssessmentContext,
  wages: Kurus,
  items: ExpandedItem[],
): { earnings: Earnings; itemAmounts: Kurus[] } {
  const earnings = createWageEarnings(wages);
  const itemAmounts = items.map((item) => item.amount);
  for (const amountType of AMOUNT_TYPES) {
    items.forEach((item, index) => {
      if (item.kind === 'earning' && item.amountType === amountType) {
        const group = getEarningsGroup(item);
        const amount =
          amountType === 'net' ? solveGrossIncrease(context, earnings, group, item.amount) : item.amount;
        itemAmounts[index] = amount;
        earnings[group] += amount;
      }
    });
  }
  return { earnings, itemAmounts };
}

/** Returns every payslip line of one month. docs/payroll-rules.md describes the steps. */
export function calculateMonth(input: MonthInput, opening: MonthOpening): MonthResult {
  const { items, rules } = input;
  const dayCounts = calculateDayCounts(input);
  const fullMonthContext = createAssessmentContext(input, opening);
  const context = prorateSgkCeiling(fullMonthContext, dayCounts.sgkDayCount);

  const wageLines = calculateWageLines(input, dayCounts, fullMonthContext);
  const wages = wageLines.basePay - wageLines.absenceCut + getOvertimeTotal(wageLines);
  const { earnings, itemAmounts } = addEarningItems(context, wages, items);

  // Gross-ups ignore union dues, so they enter the context only now.
  const unionDues = sumItemAmounts(items, itemAmounts, (item) => item.category === 'unionDues');
  const statutoryLines = assessEarnings(
    { ...context, taxAllowances: context.taxAllowances + unionDues },
    earnings,
  );

  const pensionContribution = applyRateInWholeLira(statutoryLines.sgkBase, rules.pensionRate);
  const otherDeductions =
    pensionContribution + sumItemAmounts(items, itemAmounts, (item) => item.kind === 'deduction');
  // Without a JIT, spreading these objects costs more than the whole calculation.
  return Object.assign(statutoryLines, dayCounts, wageLines, {
    itemAmounts,
    pensionContribution,
    otherDeductions,
    net: statutoryLines.netBeforeOtherDeductions - otherDeductions,
    sgkCarryOverEnd: calculateSgkCarryOverEnd(context, earnings),
  });
}
