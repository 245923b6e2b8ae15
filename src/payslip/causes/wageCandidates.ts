import { countUnpaidDays, getTotalOvertimeHours } from '../../payroll/attendance';
import { toHundredths, toKurus } from '../../payroll/money';
import { MULTIPLIER_KEYS } from '../../payroll/profile';
import { type MonthCalculation, OVERTIME_TYPES, type OvertimeType, type Salary } from '../../payroll/types';
import { LIMITS } from '../../records/fieldSchemas';
import type { SlipAmounts } from '../comparison';
import type { ComparisonLineKey } from '../comparisonRecord';
import { type Candidate, RANKS } from './cause';
import { changeAttendance, changeInput, changeRules } from './recalculate';
import { solveInput } from './solveInput';

const MAX_MONTHLY_HOURS = 400;
const TOTAL_KEYS: ComparisonLineKey[] = ['grossTotal', 'net'];

/** A solved salary is rounded only to absorb the rounding of the lines, since the user may adopt it. */
const SALARY_ROUNDINGS = [
  { step: toKurus(100), rank: RANKS.round, tolerance: 5 },
  { step: toKurus(1), rank: RANKS.arbitrary, tolerance: 5 },
  { step: 1, rank: RANKS.arbitrary },
];

function listHourCandidates(app: MonthCalculation, slip: SlipAmounts, type: OvertimeType): Candidate[] {
  const { overtimeHours } = app.input.attendance;
  const solution = solveInput(app, slip, {
    targetKeys: ['overtimeTotal', ...TOTAL_KEYS],
    appValue: toHundredths(overtimeHours[type]),
    probeDistance: toHundredths(10),
    limits: { min: 0, max: toHundredths(MAX_MONTHLY_HOURS) },
    roundings: [
      { step: 50, rank: RANKS.round },
      { step: 1, rank: RANKS.arbitrary },
    ],
    recalculate: (value) =>
      changeAttendance(app, { overtimeHours: { ...overtimeHours, [type]: value / 100 } }),
  });
  if (solution === undefined) {
    return [];
  }
  const appHours = overtimeHours[type];
  const slipHours = solution.value / 100;
  const isWholeReduction = slipHours < appHours && Number.isInteger(appHours - slipHours);
  return [
    {
      cause: { kind: 'overtimeHours', type, appHours, slipHours },
      calculation: solution.calculation,
      rank: isWholeReduction ? RANKS.whole : solution.rank,
      originKeys: ['overtimeTotal'],
    },
  ];
}

function listMultiplierCandidates(app: MonthCalculation, slip: SlipAmounts, type: OvertimeType): Candidate[] {
  const key = MULTIPLIER_KEYS[type];
  const appMultiplier = app.input.rules[key];
  const solution = solveInput(app, slip, {
    targetKeys: ['overtimeTotal', ...TOTAL_KEYS],
    appValue: toHundredths(appMultiplier),
    probeDistance: toHundredths(1),
    limits: { min: toHundredths(1), max: toHundredths(LIMITS.multiplier.max) },
    roundings: [
      // Workplaces differ most on holiday pay, so there a customary multiplier is plainer than unpaid hours.
      { step: 25, rank: type === 'holiday' ? RANKS.exact : RANKS.customary },
      { step: 5, rank: RANKS.round },
    ],
    recalculate: (value) => changeRules(app, { [key]: value / 100 }),
  });
  if (solution === undefined) {
    return [];
  }
  const cause = { kind: 'multiplier', type, appMultiplier, slipMultiplier: solution.value / 100 } as const;
  return [{ ...solution, cause, originKeys: ['overtimeTotal'] }];
}

export function listOvertimeCandidates(app: MonthCalculation, slip: SlipAmounts): Candidate[] {
  const { attendance } = app.input;
  const loggedTypes = OVERTIME_TYPES.filter((type) => attendance.overtimeHours[type] > 0);
  const hourTypes = new Set<OvertimeType>([...loggedTypes, 'weekday']);
  const candidates = [
    ...[...hourTypes].flatMap((type) => listHourCandidates(app, slip, type)),
    ...loggedTypes.flatMap((type) => listMultiplierCandidates(app, slip, type)),
  ];
  if (loggedTypes.length === 0 || (slip.overtimeTotal ?? 0) > 0) {
    return candidates;
  }
  const noOvertime: Candidate = {
    cause: { kind: 'overtimeHours', type: null, appHours: getTotalOvertimeHours(attendance), slipHours: 0 },
    calculation: changeAttendance(app, {
      overtimeHours: { weekday: 0, rest: 0, holiday: 0 },
      holidayShifts: [],
    }),
    rank: RANKS.exact,
    originKeys: ['overtimeTotal'],
  };
  return [noOvertime, ...candidates];
}

function countDaysCut({ result }: MonthCalculation): number {
  return result.employedDayCount - result.paidDayCount;
}

export function listDayCandidates(app: MonthCalculation, slip: SlipAmounts): Candidate[] {
  const { missingDayCount } = app.input.attendance;
  const originKeys: ComparisonLineKey[] = ['absenceCut', 'basePay'];
  const solution = solveInput(app, slip, {
    targetKeys: [...originKeys, ...TOTAL_KEYS],
    appValue: missingDayCount,
    probeDistance: 3,
    // A negative count offsets unpaid sick days.
    limits: { min: missingDayCount - countUnpaidDays(app.input), max: LIMITS.dayCount.max },
    roundings: [{ step: 1, rank: RANKS.whole }],
    recalculate: (value) => changeAttendance(app, { missingDayCount: value }),
  });
  if (solution === undefined) {
    return [];
  }
  const slipDayCount = countDaysCut(solution.calculation);
  return [
    { ...solution, cause: { kind: 'daysCut', appDayCount: countDaysCut(app), slipDayCount }, originKeys },
  ];
}

export function listSalaryCandidates(app: MonthCalculation, slip: SlipAmounts): Candidate[] {
  const appSalary = app.input.salary;
  const changeSalary = (fields: Partial<Salary>): MonthCalculation =>
    changeInput(app, { salary: { ...appSalary, ...fields } });
  const solution = solveInput(app, slip, {
    targetKeys: ['basePay', ...TOTAL_KEYS],
    appValue: appSalary.monthlyAmount,
    probeDistance: toKurus(5_000),
    limits: { min: toKurus(100), max: LIMITS.amount.max },
    roundings: SALARY_ROUNDINGS,
    recalculate: (monthlyAmount) => changeSalary({ monthlyAmount }),
  });
  if (solution === undefined) {
    return [];
  }
  const otherSalaryType = changeSalary({ salaryType: appSalary.salaryType === 'net' ? 'gross' : 'net' });
  return [{ calculation: otherSalaryType, rank: RANKS.exact }, solution].map(({ calculation, rank }) => ({
    cause: { kind: 'salary', appSalary, slipSalary: calculation.input.salary },
    calculation,
    rank,
    originKeys: ['basePay'],
  }));
}
