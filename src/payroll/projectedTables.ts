import { createDateKey, createMonthKey, type DateKey } from './dates';
import { type DatedFigure, type Holiday, listTableYears, type TaxTables, type YearParams } from './taxTables';

function moveToYear(date: DateKey, year: number): DateKey {
  return `${year}${date.slice(4)}`;
}

export function getEarliestTableYear(tables: TaxTables): number {
  return Math.min(...listTableYears(tables));
}

export function getLatestTableYear(tables: TaxTables): number {
  return Math.max(...listTableYears(tables));
}

/** Returns the year whose table is used for `year`, or null when `year` has its own. */
export function findSubstituteTableYear(tables: TaxTables, year: number): number | null {
  return year in tables ? null : getLatestTableYear(tables);
}

/** Returns the holidays of `year` that fell on the same date a year earlier. Religious holidays move. */
function listFixedHolidays(tables: TaxTables, year: number): Holiday[] {
  const previousDates = tables[year - 1]?.holidays.map(({ date }) => moveToYear(date, year)) ?? [];
  return tables[year]!.holidays.filter(({ date }) => previousDates.includes(date));
}

/** Returns a new object, since `findStatutoryFigures` caches one year's figures per `YearParams` object. */
function projectYearParams(tables: TaxTables, year: number): YearParams {
  const latestYear = getLatestTableYear(tables);
  const params = tables[latestYear]!;
  const from = createDateKey(createMonthKey(year, 1), 1);
  const projectLastFigure = (figures: DatedFigure[]): DatedFigure[] =>
    figures.slice(-1).map(({ amount }) => ({ from, amount, status: 'unverified' }));
  return {
    ...params,
    minWageGross: projectLastFigure(params.minWageGross),
    sgkCeiling: projectLastFigure(params.sgkCeiling),
    dailyMealTaxExemption: projectLastFigure(params.dailyMealTaxExemption),
    dailyMealSgkExemption: projectLastFigure(params.dailyMealSgkExemption),
    severanceCeiling: [{ from, amount: null, status: 'unknown' }],
    holidays: listFixedHolidays(tables, latestYear).map((holiday) => ({
      ...holiday,
      date: moveToYear(holiday.date, year),
    })),
  };
}

/** Returns `tables` plus, for each of `years` after the latest table, the figures that the latest table ends on. */
export function projectTaxTables(tables: TaxTables, years: number[]): TaxTables {
  const laterYears = [...new Set(years)].filter((year) => year > getLatestTableYear(tables));
  return {
    ...tables,
    ...Object.fromEntries(laterYears.map((year) => [year, projectYearParams(tables, year)])),
  };
}
