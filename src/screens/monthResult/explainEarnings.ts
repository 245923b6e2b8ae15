import type { Translator } from '../../locales/translator';
import { PAYROLL_MONTH_DAY_COUNT } from '../../payroll/assessment';
import type { Kurus } from '../../payroll/money';
import { MULTIPLIER_KEYS } from '../../payroll/profile';
import type { ExpandedItem, MonthCalculation, OvertimeType } from '../../payroll/types';
import {
  calculateDailyPay,
  calculateOvertimePay,
  OVERTIME_LINE_KEYS,
  summarizeHolidayShifts,
  usesNetBasis,
} from '../../payroll/wages';
import { type Explanation, formatEquation } from './explanation';

/** Returns the salary that the wage formulas start from. */
function getFormulaSalary({ input, result }: MonthCalculation): Kurus {
  return usesNetBasis(input) ? input.salary.monthlyAmount : result.grossSalary;
}

function describeGrossUp({ t, formatMoney }: Translator, net: Kurus, gross: Kurus): string {
  return t('monthResult.rules.grossUp', { net: formatMoney(net), gross: formatMoney(gross) });
}

/** Under a net basis a formula yields a net amount, and a second step grosses it up to `lineAmount`. */
function listWageSteps(
  translator: Translator,
  { input }: MonthCalculation,
  expression: string,
  formulaAmount: Kurus,
  lineAmount: Kurus,
): string[] {
  const equation = formatEquation(translator, expression, formulaAmount);
  return usesNetBasis(input)
    ? [equation, describeGrossUp(translator, formulaAmount, lineAmount)]
    : [equation];
}

function formatDailyPay({ formatMoney, formatNumber }: Translator, salary: Kurus, dayCount: number): string {
  return `${formatMoney(salary)} ÷ ${PAYROLL_MONTH_DAY_COUNT} × ${formatNumber(dayCount)}`;
}

export function explainDailyLine(
  translator: Translator,
  calculation: MonthCalculation,
  key: 'basePay' | 'absenceCut',
  dayCount: number,
): Explanation {
  const { t, formatMoney } = translator;
  const { input, result } = calculation;
  const salary = getFormulaSalary(calculation);
  const steps = listWageSteps(
    translator,
    calculation,
    formatDailyPay(translator, salary, dayCount),
    calculateDailyPay(salary, dayCount),
    result[key],
  );
  if (key === 'basePay' && input.salary.salaryType === 'net' && !usesNetBasis(input)) {
    steps.unshift(
      t('monthResult.rules.solvedGross', {
        net: formatMoney(input.salary.monthlyAmount),
        gross: formatMoney(salary),
      }),
    );
  }
  return { rule: t(`monthResult.rules.${key}`), steps };
}

export function explainOvertime(
  translator: Translator,
  calculation: MonthCalculation,
  type: OvertimeType,
): Explanation {
  const { t, formatMoney, formatNumber } = translator;
  const { input, result } = calculation;
  const { rules, attendance } = input;
  const salary = getFormulaSalary(calculation);
  const formatHourlyPay = (hours: number, multiplier: number): string =>
    `${formatNumber(hours)} × ${formatMoney(salary)} ÷ ${rules.standardHours} × ${formatNumber(multiplier)}`;
  const listSteps = (expression: string): string[] =>
    listWageSteps(
      translator,
      calculation,
      expression,
      calculateOvertimePay(salary, input, type),
      result[OVERTIME_LINE_KEYS[type]],
    );

  if (type === 'holiday' && rules.holidayPayMode === 'dailyWage') {
    const { dayCount, excessHours } = summarizeHolidayShifts(attendance.holidayShifts);
    const expression = `${formatDailyPay(translator, salary, dayCount)} + ${formatHourlyPay(excessHours, rules.otMultWeekday)}`;
    return { rule: t('monthResult.rules.holidayDailyWage'), steps: listSteps(expression) };
  }
  return {
    rule: t('monthResult.rules.overtime'),
    steps: listSteps(formatHourlyPay(attendance.overtimeHours[type], rules[MULTIPLIER_KEYS[type]])),
  };
}

export function explainItem(
  translator: Translator,
  { input }: MonthCalculation,
  item: ExpandedItem,
  lineAmount: Kurus,
): Explanation {
  const { t, formatMoney } = translator;
  const { mealDayCount } = item;
  if (item.kind === 'deduction') {
    return {
      rule: t(`monthResult.rules.${item.category === 'unionDues' ? 'unionDues' : 'deductionItem'}`),
      steps: [],
    };
  }
  if (!item.taxable) {
    return { rule: t('monthResult.rules.nonTaxableItem'), steps: [] };
  }
  const steps = item.amountType === 'net' ? [describeGrossUp(translator, item.amount, lineAmount)] : [];
  if (mealDayCount === null) {
    return { rule: t('monthResult.rules.taxableItem'), steps };
  }
  const formatLimit = (dailyLimit: Kurus): string =>
    formatEquation(translator, `${formatMoney(dailyLimit)} × ${mealDayCount}`, dailyLimit * mealDayCount);
  return {
    rule: t('monthResult.rules.mealItem'),
    steps: [
      ...steps,
      t('monthResult.rules.mealTaxLimit', { formula: formatLimit(input.statutory.dailyMealTaxExemption) }),
      t('monthResult.rules.mealSgkLimit', { formula: formatLimit(input.statutory.dailyMealSgkExemption) }),
    ],
  };
}
