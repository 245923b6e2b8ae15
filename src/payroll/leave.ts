import { type DateKey, shiftDate, shiftDateByMonths } from './dates';
import { measureServiceLength, splitServiceLength } from './serviceLength';
import type { PayrollRecords, Profile } from './types';

/** Leave days by completed years of service. Law 4857, Art. 53. */
export const LEAVE_TIERS = [
  { minYearCount: 1, maxYearCount: 5, dayCount: 14 },
  { minYearCount: 6, maxYearCount: 14, dayCount: 20 },
  { minYearCount: 15, maxYearCount: null, dayCount: 26 },
] as const;

const AGE_RULE = { maxYoungAge: 18, minSeniorAge: 50, dayCount: 20 };

/** The leave of one service year, which runs from an anniversary of the employment start to the next. */
export interface LeaveBalance {
  completedYearCount: number;
  firstDate: DateKey;
  lastDate: DateKey;
  entitledDayCount: number;
  /** Includes `plannedDayCount`. */
  usedDayCount: number;
  /** The leave entries after today. */
  plannedDayCount: number;
  /** Entitled minus used days. It is negative when more were used. */
  remainingDayCount: number;
  /** Null outside the current service year, the only one that the profile's number describes. */
  carriedOverDayCount: number | null;
  /** Remaining plus carried-over days. */
  availableDayCount: number;
  nextAnniversary: DateKey;
  nextEntitledDayCount: number;
}

/** The anniversary of 29 February is 28 February in a common year. */
function getAnniversary(startDate: DateKey, yearCount: number): DateKey {
  return shiftDateByMonths(startDate, 12 * yearCount);
}

/** Counts the anniversaries of `startDate` up to and including `date`. */
function countAnniversaries(startDate: DateKey, date: DateKey): number {
  return date > startDate
    ? splitServiceLength(measureServiceLength(startDate, shiftDate(date, -1))).years
    : 0;
}

export function findLeaveTier(completedYearCount: number): (typeof LEAVE_TIERS)[number] | undefined {
  return LEAVE_TIERS.filter(({ minYearCount }) => minYearCount <= completedYearCount).pop();
}

function countEntitledDays({ employmentStart, birthDate }: Profile, completedYearCount: number): number {
  const tier = findLeaveTier(completedYearCount);
  if (tier === undefined || birthDate === null) {
    return tier?.dayCount ?? 0;
  }
  const age = countAnniversaries(birthDate, getAnniversary(employmentStart, completedYearCount));
  const hasAgeMinimum = age <= AGE_RULE.maxYoungAge || age >= AGE_RULE.minSeniorAge;
  return hasAgeMinimum ? Math.max(tier.dayCount, AGE_RULE.dayCount) : tier.dayCount;
}

/** Returns the balance of the service year that contains `date`, or of the first one before the employment start. */
export function calculateLeaveBalance(
  { profile, days }: Pick<PayrollRecords, 'profile' | 'days'>,
  date: DateKey,
  today: DateKey,
): LeaveBalance {
  const completedYearCount = countAnniversaries(profile.employmentStart, date);
  const firstDate = getAnniversary(profile.employmentStart, completedYearCount);
  const nextAnniversary = getAnniversary(profile.employmentStart, completedYearCount + 1);
  const leaveDays = days.filter(
    (day) => day.status === 'leave' && day.date >= firstDate && day.date < nextAnniversary,
  );
  const entitledDayCount = countEntitledDays(profile, completedYearCount);
  const remainingDayCount = entitledDayCount - leaveDays.length;
  const isCurrent = completedYearCount === countAnniversaries(profile.employmentStart, today);
  const carriedOverDayCount = isCurrent ? profile.carriedOverLeaveDayCount : null;
  return {
    completedYearCount,
    firstDate,
    lastDate: shiftDate(nextAnniversary, -1),
    entitledDayCount,
    usedDayCount: leaveDays.length,
    plannedDayCount: leaveDays.filter((day) => day.date > today).length,
    remainingDayCount,
    carriedOverDayCount,
    availableDayCount: remainingDayCount + (carriedOverDayCount ?? 0),
    nextAnniversary,
    nextEntitledDayCount: countEntitledDays(profile, completedYearCount + 1),
  };
}

/** Returns the fraction of the entitled days that remains. */
export function getRemainingLeaveFraction({ entitledDayCount, remainingDayCount }: LeaveBalance): number {
  return remainingDayCount > 0 ? remainingDayCount / entitledDayCount : 0;
}
