import {
  BUNDLED_TAX_TABLES,
  type DatedFigure,
  listTableYears,
  type TaxTables,
  type YearParams,
} from '../../src/payroll/taxTables';

const FIRST_SYNTHETIC_YEAR = 2014;

function copyToYear(params: YearParams, year: number): YearParams {
  const moveDate = (date: string): string => `${year}${date.slice(4)}`;
  const moveFigures = <Amount extends number | null>(figures: DatedFigure<Amount>[]): DatedFigure<Amount>[] =>
    figures.map((figure) => ({ ...figure, from: moveDate(figure.from), status: 'unverified' }));
  return {
    ...params,
    minWageGross: moveFigures(params.minWageGross),
    sgkCeiling: moveFigures(params.sgkCeiling),
    severanceCeiling: moveFigures(params.severanceCeiling),
    dailyMealTaxExemption: moveFigures(params.dailyMealTaxExemption),
    dailyMealSgkExemption: moveFigures(params.dailyMealSgkExemption),
    holidays: params.holidays.map((holiday) => ({ ...holiday, date: moveDate(holiday.date) })),
  };
}

/** Returns the bundled tables plus copies of the earliest one for the years before it. The copies are not real. */
export function createSyntheticTables(): TaxTables {
  const firstBundledYear = listTableYears(BUNDLED_TAX_TABLES)[0]!;
  const tables = { ...BUNDLED_TAX_TABLES };
  for (let year = FIRST_SYNTHETIC_YEAR; year < firstBundledYear; year += 1) {
    tables[year] = copyToYear(BUNDLED_TAX_TABLES[firstBundledYear]!, year);
  }
  return tables;
}
