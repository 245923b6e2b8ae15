import { readFileSync } from 'node:fs';

import type { DateKey, MonthKey } from '../../src/payroll/dates';
import { toKurus } from '../../src/payroll/money';
import { PROFILE_DEFAULTS } from '../../src/payroll/profile';
import type {
  DayEntry,
  MonthItem,
  PayrollRecords,
  Profile,
  Salary,
  SalaryChange,
} from '../../src/payroll/types';

type CaseItem = Pick<MonthItem, 'month' | 'kind' | 'category' | 'amount'> &
  Partial<Pick<MonthItem, 'taxable' | 'amountType' | 'label'>> & { mealDayCount?: number | null };

/** One case of a case file. Amounts are in lira. */
export interface PayrollCase {
  name: string;
  tolerance?: number;
  profile: Salary & Partial<Profile>;
  salaryChanges?: SalaryChange[];
  openingTaxBases?: Record<MonthKey, number>;
  days?: (Pick<DayEntry, 'date' | 'status'> & Partial<DayEntry>)[];
  items?: CaseItem[];
  expected?: Record<MonthKey, Record<string, number>>;
  termination?: {
    endDate: DateKey;
    grossSalary: number;
    regularExtrasAmount?: number;
    severanceCeiling?: number;
  };
  expectedTermination?: Record<string, number>;
}

export function readCaseFile(filePath: string): PayrollCase[] {
  return JSON.parse(readFileSync(filePath, 'utf8')) as PayrollCase[];
}

function convertItem({ mealDayCount = null, ...item }: CaseItem, index: number): MonthItem {
  return {
    id: index + 1,
    label: null,
    taxable: item.kind === 'earning',
    amountType: 'gross',
    ...item,
    amount: toKurus(item.amount),
    isDailyRate: false,
    hasMealExemption: item.category === 'meal' && mealDayCount !== null,
    dayCount: mealDayCount,
  };
}

export function createCaseRecords(payrollCase: PayrollCase): PayrollRecords {
  const { profile, salaryChanges = [], openingTaxBases = {}, days = [], items = [] } = payrollCase;
  return {
    profile: {
      ...PROFILE_DEFAULTS,
      employmentStart: '2015-01-01',
      createdAt: '2015-01-01T00:00:00.000Z',
      ...profile,
      monthlyAmount: toKurus(profile.monthlyAmount),
    },
    salaryChanges: salaryChanges.map((change) => ({
      ...change,
      monthlyAmount: toKurus(change.monthlyAmount),
    })),
    openingTaxBases: Object.entries(openingTaxBases).map(([month, amount]) => ({
      month,
      amount: toKurus(amount),
    })),
    days: days.map(({ date, status, otHours = 0, otType = null }) => {
      const hasOvertime = status === 'worked' && otHours > 0;
      return {
        date,
        status,
        otHours: hasOvertime ? otHours : 0,
        otType: hasOvertime ? otType : null,
        note: null,
      };
    }),
    items: items.map(convertItem),
    recurringItems: [],
    recurringItemOverrides: [],
    closedMonths: [],
  };
}
