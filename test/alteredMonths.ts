import { calculateMonth } from '../src/payroll/calculateMonth';
import { createMonthKey, getYear } from '../src/payroll/dates';
import { calculateMinWageTax } from '../src/payroll/incomeTax';
import { toKurus } from '../src/payroll/money';
import { getWorkplaceRules, MULTIPLIER_KEYS } from '../src/payroll/profile';
import { BUNDLED_TAX_TABLES, findStatutoryFigures } from '../src/payroll/taxTables';
import { OVERTIME_TYPES } from '../src/payroll/types';
import { createProfile } from '../dev/demo/recordBuilders';
import {
  addItem,
  changeAttendance,
  changeCumulativeBase,
  changeInput,
  changeRules,
} from '../src/payslip/causes/recalculate';
import { getAppAmount, listDifferingKeys } from '../src/payslip/comparison';
import { PAYSLIP_LINE_KEYS } from '../src/payslip/types';

const omitKeys = (...keys) => PAYSLIP_LINE_KEYS.filter((key) => !keys.includes(key));

/** The lines that common payslip layouts print. */
export const LAYOUTS = {
  complete: PAYSLIP_LINE_KEYS,
  afterCut: omitKeys('absenceCut', 'taxBeforeExemption'),
  withoutExemption: omitKeys('absenceCut', 'unemployment', 'taxBeforeExemption', 'minWageTaxExemption'),
  merged: [...omitKeys('absenceCut', 'sgkWorker', 'unemployment', 'sgkBase'), 'contributionTotal'],
};

export function printPayslip({ result }, keys = LAYOUTS.afterCut) {
  const layout = keys.includes('absenceCut') ? { absenceCut: 0 } : {};
  return Object.fromEntries(keys.map((key) => [key, getAppAmount(result, layout, key)]));
}

/** The Park–Miller generator. */
export function createRandom(seed) {
  let state = seed;
  const next = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const integer = (min, max) => min + Math.floor(next() * (max - min + 1));
  return {
    integer,
    chance: (probability) => next() < probability,
    pick: (values) => values[integer(0, values.length - 1)],
  };
}

function createRandomItems({ chance, integer, pick }) {
  const items = [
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
  const defaults = { source: 'oneOff', kind: 'earning', label: null, amountType: 'gross', taxable: true };
  return items
    .filter(Boolean)
    .map((item, index) => ({ ...defaults, mealDayCount: null, id: index + 1, ...item }));
}

export function createRandomMonth(random) {
  const { chance, integer, pick } = random;
  const year = pick([2026, 2027]);
  const monthNumber = integer(1, 12);
  const month = createMonthKey(year, monthNumber);
  const hireMonthNumber = chance(0.2) ? integer(1, monthNumber) : null;
  const monthlyAmount = chance(0.7) ? toKurus(500 * integer(84, 400)) : integer(4_200_000, 40_000_000);
  const sickDayCount = chance(0.25) ? integer(1, 6) : 0;
  const holidayHours = chance(0.25) ? integer(8, 22) / 2 : 0;
  const input = {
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
    statutory: findStatutoryFigures(BUNDLED_TAX_TABLES, month),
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
];

const isNear = (first, second) => Math.abs(first - second) <= 100;

/** Each returns the month as the employer calculated it, and a predicate for the cause that names the change. */
const ALTERATIONS = {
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
      (cause) => cause.kind === kind && isNear(cause.amount, amount),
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
    const findFigures = (month) => ({
      ...app.input.statutory,
      earlierMinWages: findStatutoryFigures(BUNDLED_TAX_TABLES, month).earlierMinWages,
    });
    const month = createMonthKey(getYear(app.input.month), integer(1, 12));
    const getExemption = (key) => calculateMinWageTax({ ...app.input, statutory: findFigures(key) });
    return [
      changeInput(app, { statutory: findFigures(month) }),
      (cause) =>
        cause.kind === 'exemption' && cause.month && getExemption(cause.month) === getExemption(month),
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
export function createAlteredMonths(seed, count) {
  const random = createRandom(seed);
  const kinds = Object.keys(ALTERATIONS);
  const cases = [];
  while (cases.length < count) {
    const kind = kinds[cases.length % kinds.length];
    const app = createRandomMonth(random);
    const [altered, isExpectedCause] = ALTERATIONS[kind](app, random);
    const slip = printPayslip(altered, random.pick(Object.values(LAYOUTS)));
    if (listDifferingKeys(app.result, slip).length > 0) {
      cases.push({ kind, app, slip, isExpectedCause });
    }
  }
  return cases;
}
