import type { Salary } from '../payroll/types';
import type { Inconsistency } from '../payslip/audit';
import type { Cause, RuleChange } from '../payslip/causes/cause';
import type { Explanation, Finding } from '../payslip/causes/findCauses';
import type { ComparisonLineKey } from '../payslip/comparisonRecord';
import type { payslip } from './tr/payslip';
import type { TranslationKey, Translator } from './translator';

const MAX_ALTERNATIVE_COUNT = 3;

/** Labour Law 4857, Art. 41. */
const STATUTORY_MULTIPLIER = 1.5;

type CauseKey = Exclude<keyof typeof payslip.causes, 'overtimeTypes' | 'salaryAmounts' | 'rules'>;

/** Worded in the third person, so that it suits both the screen and the summary for the payroll office. */
interface CauseDescription {
  title: string;
  detail: string;
}

export function describeLineKey({ t }: Translator, key: ComparisonLineKey): string {
  return t(key === 'contributionTotal' ? 'payslip.contributionTotal' : `payroll.lines.${key}`);
}

export function describeLineKeys(translator: Translator, keys: ComparisonLineKey[]): string {
  return keys.map((key) => describeLineKey(translator, key)).join(', ');
}

function describeRule({ t, formatHours, formatPercent }: Translator, rule: RuleChange): string {
  switch (rule.key) {
    case 'standardHours':
      return t('payslip.causes.rules.standardHours', { hours: formatHours(rule.value) });
    case 'isRetired':
      return t(`payslip.causes.rules.${rule.value ? 'retired' : 'notRetired'}`);
    case 'disabilityDegree':
      return rule.value === null
        ? t('payslip.causes.rules.noDisability')
        : t('payslip.causes.rules.disability', { degree: rule.value });
    case 'pensionRate':
      return rule.value === 0
        ? t('payslip.causes.rules.noPension')
        : t('payslip.causes.rules.pension', { percent: formatPercent(rule.value * 100) });
    default:
      return t(`payslip.causes.rules.${rule.key}.${rule.value}` as TranslationKey);
  }
}

export function describeCause(translator: Translator, cause: Cause): CauseDescription {
  const { t, formatMoney, formatHours, formatNumber, formatDayCount, formatCategory } = translator;
  const createDescription = (
    titleKey: CauseKey,
    detailKey: CauseKey,
    parameters?: Record<string, string>,
  ): CauseDescription => ({
    title: t(`payslip.causes.${titleKey}`, parameters),
    detail: t(`payslip.causes.${detailKey}`, parameters),
  });
  const formatSalary = ({ salaryType, monthlyAmount }: Salary): string =>
    t(`payslip.causes.salaryAmounts.${salaryType}`, { amount: formatMoney(monthlyAmount) });

  switch (cause.kind) {
    case 'overtimeHours': {
      const { type, appHours, slipHours } = cause;
      return createDescription(
        slipHours < appHours ? 'hoursUnpaid' : 'hoursExtra',
        type ? 'hoursDetail' : 'noOvertimeDetail',
        {
          hours: formatHours(Math.abs(appHours - slipHours)),
          type: type ? t(`payslip.causes.overtimeTypes.${type}`) : '',
          app: formatHours(appHours),
          slip: formatHours(slipHours),
        },
      );
    }
    case 'multiplier': {
      const { title, detail } = createDescription('multiplier', 'multiplierDetail', {
        type: t(`payslip.causes.overtimeTypes.${cause.type}`),
        app: formatNumber(cause.appMultiplier),
        slip: formatNumber(cause.slipMultiplier),
      });
      const isBelowStatute = cause.type !== 'holiday' && cause.slipMultiplier < STATUTORY_MULTIPLIER;
      return {
        title,
        detail: isBelowStatute ? `${detail} ${t('payslip.causes.multiplierMinimum')}` : detail,
      };
    }
    case 'daysCut':
      return createDescription(
        cause.slipDayCount > cause.appDayCount ? 'daysExtra' : 'daysFewer',
        'daysDetail',
        {
          days: formatDayCount(Math.abs(cause.slipDayCount - cause.appDayCount)),
          app: formatDayCount(cause.appDayCount),
          slip: formatDayCount(cause.slipDayCount),
        },
      );
    case 'salary':
      return createDescription('salary', 'salaryDetail', {
        app: formatSalary(cause.appSalary),
        slip: formatSalary(cause.slipSalary),
      });
    case 'missingItem':
    case 'itemTaxation': {
      // The category stands in for the item's label, which is the user's private note.
      const parameters = { item: formatCategory(cause.item), amount: formatMoney(cause.item.amount) };
      const taxationKey = cause.item.taxable ? 'itemUntaxed' : 'itemTaxed';
      return createDescription(
        cause.kind === 'missingItem' ? cause.kind : taxationKey,
        `${cause.kind}Detail`,
        parameters,
      );
    }
    case 'earning':
    case 'deduction': {
      const key = `${cause.kind}${cause.amount > 0 ? 'Extra' : 'Missing'}` as const;
      return createDescription(key, `${key}Detail`, { amount: formatMoney(Math.abs(cause.amount)) });
    }
    case 'cumulativeBase':
      return createDescription('cumulativeBase', 'cumulativeBaseDetail', {
        app: formatMoney(cause.appBase),
        slip: formatMoney(cause.slipBase),
      });
    case 'unknownCumulativeBase':
      return createDescription('unknownCumulativeBase', 'unknownCumulativeBaseDetail');
    case 'exemption':
      return cause.month === null
        ? createDescription('noExemption', 'noExemptionDetail')
        : createDescription('exemption', 'exemptionDetail', {
            month: translator.formatMonthName(cause.month),
          });
    case 'rule':
      return { title: describeRule(translator, cause.rule), detail: t('payslip.causes.ruleDetail') };
  }
}

/** Omits the alternatives that read like an earlier one, such as the same hours of another overtime type. */
export function listDistinctAlternatives(translator: Translator, finding: Finding): Explanation[] {
  const titles = [finding, ...finding.alternatives].map(
    ({ cause }) => describeCause(translator, cause).title,
  );
  return finding.alternatives
    .filter((_, index) => titles.indexOf(titles[index + 1]!) === index + 1)
    .slice(0, MAX_ALTERNATIVE_COUNT);
}

export function describeInconsistencies(translator: Translator, inconsistencies: Inconsistency[]): string {
  const { t, formatMoney } = translator;
  const sentences = inconsistencies.map(({ key, slipValue, expectedValue }) =>
    t('payslip.result.inconsistentLine', {
      line: describeLineKey(translator, key),
      expected: formatMoney(expectedValue),
      printed: formatMoney(slipValue),
    }),
  );
  return [...sentences, t('payslip.result.inconsistentNote')].join(' ');
}
