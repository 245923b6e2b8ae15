import type { Translator } from '../../locales/translator';
import { getDisabilityAllowance } from '../../payroll/assessment';
import { type BreakdownLine, createBreakdown } from '../../payroll/breakdown';
import { calculateMinWageTax, listBracketSlices } from '../../payroll/incomeTax';
import { sumItemAmounts } from '../../payroll/items';
import type { Kurus } from '../../payroll/money';
import type { MonthCalculation } from '../../payroll/types';
import { calculateDailyPay } from '../../payroll/wages';
import { explainDailyLine, explainItem, explainOvertime } from './explainEarnings';
import { type Explanation, formatEquation, formatSum } from './explanation';

function formatShare({ formatMoney, formatPercent }: Translator, base: Kurus, percent: number): string {
  return `${formatMoney(base)} × ${formatPercent(percent)}`;
}

function explainContribution(
  translator: Translator,
  { input, opening, result }: MonthCalculation,
  line: BreakdownLine,
): Explanation {
  const { t, formatMoney, formatDayCount } = translator;
  if (line.key === 'unemployment' && input.rules.isRetired) {
    return { rule: t('monthResult.rules.retiredUnemployment'), steps: [] };
  }
  const steps = [
    formatEquation(
      translator,
      formatShare(translator, result.sgkBase, (line.rate ?? 0) * 100),
      Math.abs(line.amount),
    ),
  ];
  const carryOver = opening.sgkCarryOver.older + opening.sgkCarryOver.newer;
  if (carryOver > 0) {
    steps.push(t('monthResult.rules.sgkCarryOver', { amount: formatMoney(carryOver) }));
  }
  if (result.sgkBase === calculateDailyPay(input.statutory.sgkCeiling, result.sgkDayCount)) {
    steps.push(t('monthResult.rules.sgkCeiling', { days: formatDayCount(result.sgkDayCount) }));
  }
  return {
    rule: t(`monthResult.rules.${line.key === 'pensionContribution' ? line.key : 'contribution'}`),
    steps,
  };
}

function explainTaxBeforeExemption(
  translator: Translator,
  { input, opening, result }: MonthCalculation,
): Explanation {
  const shares = listBracketSlices(
    input.statutory.brackets,
    opening.cumulativeBase,
    result.cumulativeBaseEnd,
  ).map((slice) => formatShare(translator, slice.base, slice.ratePercent));
  return {
    rule: translator.t('monthResult.rules.taxBeforeExemption'),
    steps:
      shares.length === 0 ? [] : [formatEquation(translator, shares.join(' + '), result.taxBeforeExemption)],
  };
}

/** Returns the formula of `line`, in words and with the user's own numbers. */
export function explainLine(
  translator: Translator,
  calculation: MonthCalculation,
  line: BreakdownLine,
): Explanation {
  const { t, formatMoney } = translator;
  const { input, opening, result } = calculation;

  function explainSum(
    key: 'grossTotal' | 'taxBase' | 'cumulativeBaseEnd' | 'incomeTax' | 'net',
    terms: Kurus[],
  ): Explanation {
    return { rule: t(`monthResult.rules.${key}`), steps: [formatSum(translator, terms, result[key])] };
  }

  switch (line.key) {
    case 'basePay':
    case 'absenceCut':
      return explainDailyLine(translator, calculation, line.key, line.dayCount ?? 0);
    case 'overtimeWeekday':
      return explainOvertime(translator, calculation, 'weekday');
    case 'overtimeRest':
      return explainOvertime(translator, calculation, 'rest');
    case 'overtimeHoliday':
      return explainOvertime(translator, calculation, 'holiday');
    case 'item':
      return explainItem(translator, calculation, line.item, line.amount);
    case 'grossTotal': {
      const earningLines = createBreakdown(calculation).earnings.filter(
        ({ emphasis }) => emphasis === 'normal',
      );
      return explainSum(
        line.key,
        earningLines.map(({ amount }) => amount),
      );
    }
    case 'sgkWorker':
    case 'unemployment':
    case 'pensionContribution':
      return explainContribution(translator, calculation, line);
    case 'taxBase': {
      const unionDues = sumItemAmounts(
        input.items,
        result.itemAmounts,
        (item) => item.category === 'unionDues',
      );
      return explainSum(line.key, [
        result.taxableEarnings,
        -result.deductibleContributions,
        -unionDues,
        -getDisabilityAllowance(input),
      ]);
    }
    case 'cumulativeBaseEnd':
      return explainSum(line.key, [opening.cumulativeBase, result.taxBase]);
    case 'taxBeforeExemption':
      return explainTaxBeforeExemption(translator, calculation);
    case 'minWageTaxExemption':
      return {
        rule: t('monthResult.rules.minWageTaxExemption', {
          minWage: formatMoney(input.statutory.minWageGross),
        }),
        steps: [
          t('monthResult.rules.smallerOf', {
            first: formatMoney(calculateMinWageTax(input)),
            second: formatMoney(result.taxBeforeExemption),
          }),
        ],
      };
    case 'incomeTax':
      return explainSum(line.key, [result.taxBeforeExemption, -result.minWageTaxExemption]);
    case 'stampDuty': {
      const duty = formatShare(translator, result.taxableEarnings, input.statutory.stampRate * 100);
      return {
        rule: t('monthResult.rules.stampDuty'),
        steps: [
          formatEquation(
            translator,
            `${duty} − ${formatMoney(result.minWageStampExemption)}`,
            result.stampDuty,
          ),
        ],
      };
    }
    case 'otherDeductions':
      return { rule: t('monthResult.rules.otherDeductions'), steps: [] };
    case 'net':
      return explainSum(line.key, [
        result.grossTotal,
        -result.sgkWorker,
        -result.unemployment,
        -result.incomeTax,
        -result.stampDuty,
        -result.otherDeductions,
      ]);
  }
}
