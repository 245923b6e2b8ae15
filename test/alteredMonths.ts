import { createMonthKey, getYear, type MonthKey } from '../src/payroll/dates';
import { calculateMinWageTax } from '../src/payroll/incomeTax';
import { MULTIPLIER_KEYS } from '../src/payroll/profile';
import { BUNDLED_TAX_TABLES, findStatutoryFigures } from '../src/payroll/taxTables';
import { type MonthCalculation, OVERTIME_TYPES } from '../src/payroll/types';
import type { Cause } from '../src/payslip/causes/cause';
import {
  addItem,
  changeAttendance,
  changeCumulativeBase,
  changeInput,
  changeRules,
} from '../src/payslip/causes/recalculate';
import { listDifferingKeys, type SlipAmounts } from '../src/payslip/comparison';
import { createRandom, createRandomMonth, LAYOUTS, printPayslip, type Random } from './randomMonths';

const RULE_CHANGES = [
  ['sickPayMode', 'paid'],
  ['sickPayMode', 'firstTwoDaysPaid'],
  ['absenceDayBasis', 'calendar'],
  ['holidayPayMode', 'dailyWage'],
  ['standardHours', 240],
  ['netContractBasis', 'net'],
  ['exemptionBasis', 'hireMonth'],
  ['isRetired', true],
  ['disabilityDegree', 2],
  ['pensionRate', 0.03],
] as const;

const isNear = (first: number, second: number) => Math.abs(first - second) <= 100;

type CausePredicate = (cause: Cause) => boolean;

interface AlteredMonth {
  kind: string;
  app: MonthCalculation;
  slip: SlipAmounts;
  isExpectedCause: CausePredicate;
}

/** Each returns the month as the employer calculated it, and a predicate for the cause that names the change. */
const ALTERATIONS: Record<
  string,
  (app: MonthCalculation, random: Random) => [MonthCalculation, CausePredicate]
> = {
  overtimeHours(app, { pick, integer }) {
    const type = pick(OVERTIME_TYPES);
    const { overtimeHours } = app.input.attendance;
    const hours = Math.min(overtimeHours[type], integer(1, 20) / 2);
    return [
      changeAttendance(app, { overtimeHours: { ...overtimeHours, [type]: overtimeHours[type] - hours } }),
      (cause) => cause.kind === 'overtimeHours' && cause.appHours - cause.slipHours === hours,
    ];
  },
  multiplier(app, { pick }) {
    const type = pick(OVERTIME_TYPES);
    const multiplier = pick([1, 1.25, 1.5, 1.75, 2, 2.5]);
    return [
      changeRules(app, { [MULTIPLIER_KEYS[type]]: multiplier }),
      (cause) => cause.kind === 'multiplier' && cause.type === type && cause.slipMultiplier === multiplier,
    ];
  },
  daysCut(app, { integer }) {
    const missingDayCount = app.input.attendance.missingDayCount + integer(1, 5);
    const altered = changeAttendance(app, { missingDayCount });
    const dayCount = altered.result.employedDayCount - altered.result.paidDayCount;
    return [altered, (cause) => cause.kind === 'daysCut' && cause.slipDayCount === dayCount];
  },
  salary(app, { integer, pick }) {
    const monthlyAmount = app.input.salary.monthlyAmount + pick([10_000, 3_711]) * integer(-50, 90);
    return [
      changeInput(app, { salary: { ...app.input.salary, monthlyAmount } }),
      (cause) => cause.kind === 'salary' && isNear(cause.slipSalary.monthlyAmount, monthlyAmount),
    ];
  },
  missingItem(app, { pick }) {
    const item = pick(app.input.items);
    return [
      changeInput(app, { items: app.input.items.filter((other) => other !== item) }),
      (cause) => cause.kind === 'missingItem' && cause.item === item,
    ];
  },
  extraItem(app, { pick, integer, chance }) {
    const kind = pick(['earning', 'deduction']);
    const amount = integer(10_000, 900_000);
    return [
      addItem(app, { kind, amount, taxable: chance(0.7) }),
      (cause) => 'amount' in cause && cause.kind === kind && isNear(cause.amount, amount),
    ];
  },
  cumulativeBase(app, { integer }) {
    const base = Math.round((app.opening.cumulativeBase * integer(0, 150)) / 100);
    return [
      changeCumulativeBase(app, base),
      (cause) => cause.kind === 'cumulativeBase' && isNear(cause.slipBase, base),
    ];
  },
  exemption(app, { integer }) {
    const findFigures = (month: MonthKey) => ({
      ...app.input.statutory,
      earlierMinWages: findStatutoryFigures(BUNDLED_TAX_TABLES, month)!.earlierMinWages,
    });
    const month = createMonthKey(getYear(app.input.month), integer(1, 12));
    const getExemption = (key: MonthKey) =>
      calculateMinWageTax({ ...app.input, statutory: findFigures(key) });
    return [
      changeInput(app, { statutory: findFigures(month) }),
      (cause) =>
        cause.kind === 'exemption' &&
        cause.month !== null &&
        getExemption(cause.month) === getExemption(month),
    ];
  },
  rule(app, { pick }) {
    const [key, value] = pick(RULE_CHANGES);
    return [
      changeRules(app, { [key]: value }),
      (cause) => cause.kind === 'rule' && cause.rule.key === key && cause.rule.value === value,
    ];
  },
};

/** Returns `count` random months, each with a payslip on which one altered input shows. Kinds are equally frequent. */
export function createAlteredMonths(seed: number, count: number): AlteredMonth[] {
  const random = createRandom(seed);
  const kinds = Object.keys(ALTERATIONS);
  const cases: AlteredMonth[] = [];
  while (cases.length < count) {
    const kind = kinds[cases.length % kinds.length]!;
    const app = createRandomMonth(random);
    const [altered, isExpectedCause] = ALTERATIONS[kind]!(app, random);
    const slip = printPayslip(altered, random.pick(Object.values(LAYOUTS)));
    if (listDifferingKeys(app.result, slip).length > 0) {
      cases.push({ kind, app, slip, isExpectedCause });
    }
  }
  return cases;
}
