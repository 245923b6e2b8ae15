import type { MonthKey } from './dates';
import type { OvertimeType, PayrollRecords, Profile, Salary, SalaryChange, WorkplaceRules } from './types';

export const PROFILE_DEFAULTS: Omit<Profile, keyof Salary | 'employmentStart' | 'createdAt'> = {
  birthDate: null,
  otMultWeekday: 1.5,
  otMultRest: 1.5,
  otMultHoliday: 2,
  standardHours: 225,
  isRetired: false,
  disabilityDegree: null,
  pensionRate: 0,
  holidayPayMode: 'multiplier',
  sickPayMode: 'unpaid',
  absenceDayBasis: 'thirtyDay',
  netContractBasis: 'gross',
  exemptionBasis: 'calendarYear',
  weeklyRestDay: 0,
  weeklyWorkDayCount: 6,
  carriedOverLeaveDayCount: 0,
};

export const MULTIPLIER_KEYS = {
  weekday: 'otMultWeekday',
  rest: 'otMultRest',
  holiday: 'otMultHoliday',
} as const satisfies Record<OvertimeType, keyof WorkplaceRules>;

export function getWorkplaceRules(profile: Profile): WorkplaceRules {
  return {
    otMultWeekday: profile.otMultWeekday,
    otMultRest: profile.otMultRest,
    otMultHoliday: profile.otMultHoliday,
    standardHours: profile.standardHours,
    isRetired: profile.isRetired,
    disabilityDegree: profile.disabilityDegree,
    pensionRate: profile.pensionRate,
    holidayPayMode: profile.holidayPayMode,
    sickPayMode: profile.sickPayMode,
    absenceDayBasis: profile.absenceDayBasis,
    netContractBasis: profile.netContractBasis,
    exemptionBasis: profile.exemptionBasis,
  };
}

export function isSameSalary(first: Salary, second: Salary): boolean {
  return first.salaryType === second.salaryType && first.monthlyAmount === second.monthlyAmount;
}

/** Returns the latest salary change at or before `month`, or else the profile's salary. */
export function getSalary(
  records: Pick<PayrollRecords, 'profile' | 'salaryChanges'>,
  month: MonthKey,
): Salary {
  let latestChange: SalaryChange | undefined;
  for (const change of records.salaryChanges) {
    if (change.effectiveMonth <= month && change.effectiveMonth > (latestChange?.effectiveMonth ?? '')) {
      latestChange = change;
    }
  }
  const { salaryType, monthlyAmount } = latestChange ?? records.profile;
  return { salaryType, monthlyAmount };
}
