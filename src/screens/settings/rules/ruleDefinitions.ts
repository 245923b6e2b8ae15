import type { Translator } from '../../../locales/translator';
import type { Kurus } from '../../../payroll/money';
import {
  calculateDecemberAfterMidYearHire,
  calculateLongMonthAbsenceEffect,
  calculateMealPayExample,
  calculateNetContractGain,
  calculateShiftGain,
  calculateSickReportEffect,
  type ExampleContext,
} from '../../../payroll/ruleExamples';
import {
  ABSENCE_DAY_BASES,
  AMOUNT_TYPES,
  EXEMPTION_BASES,
  HOLIDAY_PAY_MODES,
  type Profile,
  SICK_PAY_MODES,
} from '../../../payroll/types';
import type { Appearance } from '../../../theme/payrollAppearance';

/** The rules that are a choice among fixed values. The pension rate is typed, and has its own screen. */
export type RuleName =
  | 'weeklyRestDay'
  | 'weeklyWorkDayCount'
  | 'holidayPayMode'
  | 'sickPayMode'
  | 'absenceDayBasis'
  | 'netContractBasis'
  | 'exemptionBasis'
  | 'isRetired'
  | 'disabilityDegree';

interface RuleDefinition<Value> extends Appearance {
  values: readonly Value[];
  formatValue(translator: Translator, value: Value): string;
  describeExample(translator: Translator, context: ExampleContext): string;
  /** Shows the example once, because every value gives the same one. */
  hasSharedExample?: boolean;
}

function describeNetEffect({ t, formatMoney }: Translator, effect: Kurus): string {
  if (effect === 0) {
    return t('workplaceRules.examples.noEffect');
  }
  return t(effect > 0 ? 'workplaceRules.examples.gain' : 'workplaceRules.examples.loss', {
    amount: formatMoney(Math.abs(effect)),
  });
}

/** A net salary stays the same under every rule, so its example names the gross that changes instead. */
function describePay({ t, formatMoney }: Translator, { sample }: ExampleContext): string {
  return sample.input.salary.salaryType === 'net'
    ? t('workplaceRules.examples.grossPay', { amount: formatMoney(sample.result.grossTotal) })
    : t('workplaceRules.examples.netPay', { amount: formatMoney(sample.result.net) });
}

export const RULE_DEFINITIONS: { [Name in RuleName]: RuleDefinition<Profile[Name]> } = {
  weeklyRestDay: {
    icon: 'cafe',
    hue: 'indigo',
    values: [1, 2, 3, 4, 5, 6, 0],
    formatValue: ({ formatWeekday }, weekday) => formatWeekday(weekday),
    describeExample: (translator, context) =>
      describeNetEffect(translator, calculateShiftGain(context, 'rest')),
    hasSharedExample: true,
  },
  weeklyWorkDayCount: {
    icon: 'calendar',
    hue: 'blue',
    values: [6, 5],
    formatValue: ({ formatDayCount }, dayCount) => formatDayCount(dayCount),
    describeExample({ t, formatMoney }, context) {
      const { dayCount, dailyRate, amount } = calculateMealPayExample(context);
      return t('workplaceRules.examples.mealPay', {
        dayCount,
        dailyRate: formatMoney(dailyRate, { hideKurus: true }),
        amount: formatMoney(amount),
      });
    },
  },
  holidayPayMode: {
    icon: 'flag',
    hue: 'orange',
    values: HOLIDAY_PAY_MODES,
    formatValue: ({ t }, mode) => t(`workplaceRules.holidayPayMode.values.${mode}`),
    describeExample: (translator, context) =>
      describeNetEffect(translator, calculateShiftGain(context, 'holiday')),
  },
  sickPayMode: {
    icon: 'medkit',
    hue: 'teal',
    values: SICK_PAY_MODES,
    formatValue: ({ t }, mode) => t(`workplaceRules.sickPayMode.values.${mode}`),
    describeExample: (translator, context) =>
      describeNetEffect(translator, calculateSickReportEffect(context)),
  },
  absenceDayBasis: {
    icon: 'close-circle',
    hue: 'red',
    values: ABSENCE_DAY_BASES,
    formatValue: ({ t }, basis) => t(`workplaceRules.absenceDayBasis.values.${basis}`),
    describeExample: (translator, context) =>
      describeNetEffect(translator, calculateLongMonthAbsenceEffect(context)),
  },
  netContractBasis: {
    icon: 'swap-vertical',
    hue: 'blue',
    values: AMOUNT_TYPES,
    formatValue: ({ t }, basis) => t(`workplaceRules.netContractBasis.values.${basis}`),
    describeExample: (translator, context) =>
      describeNetEffect(translator, calculateNetContractGain(context)),
  },
  exemptionBasis: {
    icon: 'calculator',
    hue: 'green',
    values: EXEMPTION_BASES,
    formatValue: ({ t }, basis) => t(`workplaceRules.exemptionBasis.values.${basis}`),
    describeExample: ({ t, formatMoney }, context) =>
      t('workplaceRules.examples.exemption', {
        amount: formatMoney(calculateDecemberAfterMidYearHire(context).minWageTaxExemption),
      }),
  },
  isRetired: {
    icon: 'ribbon',
    hue: 'indigo',
    values: [false, true],
    formatValue: ({ t }, isRetired) =>
      t(`workplaceRules.isRetired.values.${isRetired ? 'retired' : 'notRetired'}`),
    describeExample: describePay,
  },
  disabilityDegree: {
    icon: 'accessibility',
    hue: 'teal',
    values: [null, 1, 2, 3],
    formatValue: ({ t }, degree) =>
      t(`workplaceRules.disabilityDegree.values.${degree === null ? 'none' : (`degree${degree}` as const)}`),
    describeExample: describePay,
  },
};

export function formatRuleValue<Name extends RuleName>(
  translator: Translator,
  name: Name,
  value: Profile[Name],
): string {
  return RULE_DEFINITIONS[name].formatValue(translator, value);
}

export const PENSION_APPEARANCE: Appearance = { icon: 'umbrella', hue: 'green' };
