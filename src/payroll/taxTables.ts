import yearParamsJson from './data/yearParams.json';
import { type DateKey, getLastDate, getMonthNumber, getYear, listMonthsInYear, type MonthKey } from './dates';
import { type Kurus, toHundredths, toKurus } from './money';
import type { DisabilityDegree, StatutoryFigures, TaxBracket } from './types';

export const FIGURE_STATUSES = ['confirmed', 'singleSource', 'derived', 'unverified', 'unknown'] as const;
export type FigureStatus = (typeof FIGURE_STATUSES)[number];

/** A figure that is in force from a date until the next figure of its list. */
export interface DatedFigure<Amount extends Kurus | null = Kurus> {
  from: DateKey;
  amount: Amount;
  status: FigureStatus;
}

export interface Holiday {
  date: DateKey;
  name: string;
  half: boolean;
}

export interface YearParams {
  brackets: TaxBracket[];
  minWageGross: DatedFigure[];
  sgkCeiling: DatedFigure[];
  sgkWorkerRate: number;
  sgkRetiredWorkerRate: number;
  unemploymentRate: number;
  stampRate: number;
  /** `amount` is null for a ceiling that was not published when the table was written. */
  severanceCeiling: DatedFigure<Kurus | null>[];
  dailyMealTaxExemption: DatedFigure[];
  dailyMealSgkExemption: DatedFigure[];
  disabilityAllowance: Record<DisabilityDegree, Kurus>;
  incomeTaxCommunique: string;
  holidays: Holiday[];
}

/** The parameters of each supported year. */
export type TaxTables = Partial<Record<number, YearParams>>;

type YearParamsJson = (typeof yearParamsJson)[keyof typeof yearParamsJson];

function convertFigures<Amount extends number | null>(
  figures: { from: string; amount: Amount; status: string }[],
): DatedFigure<Amount>[] {
  return figures.map(({ from, amount, status }) => ({
    from,
    amount: (amount === null ? null : toKurus(amount)) as Amount,
    status: status as FigureStatus,
  }));
}

/** The data file holds lira, as the official sources print them. */
function convertYearParams(json: YearParamsJson): YearParams {
  return {
    ...json,
    brackets: json.brackets.map(({ upTo, rate }) => ({
      upTo: upTo === null ? null : toKurus(upTo),
      ratePercent: toHundredths(rate),
    })),
    minWageGross: convertFigures(json.minWageGross),
    sgkCeiling: convertFigures(json.sgkCeiling),
    severanceCeiling: convertFigures<number | null>(json.severanceCeiling),
    dailyMealTaxExemption: convertFigures(json.dailyMealTaxExemption),
    dailyMealSgkExemption: convertFigures(json.dailyMealSgkExemption),
    disabilityAllowance: {
      1: toKurus(json.disabilityAllowance[1]),
      2: toKurus(json.disabilityAllowance[2]),
      3: toKurus(json.disabilityAllowance[3]),
    },
  };
}

export const BUNDLED_TAX_TABLES: TaxTables = Object.fromEntries(
  Object.entries(yearParamsJson).map(([year, json]) => [year, convertYearParams(json)]),
);

/** Returns the years that have parameters, in ascending order. */
export function listTableYears(tables: TaxTables): number[] {
  return Object.keys(tables).map(Number);
}

export function getFigureOnDate<Figure extends { from: DateKey }>(figures: Figure[], date: DateKey): Figure {
  const figure = figures.filter(({ from }) => from <= date).pop();
  if (figure === undefined) {
    throw new RangeError(`figures has no entry in force on ${date}`);
  }
  return figure;
}

function listMonthlyFigures(params: YearParams, year: number): StatutoryFigures[] {
  const lastDates = listMonthsInYear(year).map(getLastDate);
  const getMinWage = (date: DateKey): Kurus => getFigureOnDate(params.minWageGross, date).amount;
  return lastDates.map((lastDate, monthIndex) => ({
    brackets: params.brackets,
    minWageGross: getMinWage(lastDate),
    earlierMinWages: lastDates.slice(0, monthIndex).map(getMinWage),
    sgkCeiling: getFigureOnDate(params.sgkCeiling, lastDate).amount,
    sgkWorkerRate: params.sgkWorkerRate,
    sgkRetiredWorkerRate: params.sgkRetiredWorkerRate,
    unemploymentRate: params.unemploymentRate,
    stampRate: params.stampRate,
    dailyMealTaxExemption: getFigureOnDate(params.dailyMealTaxExemption, lastDate).amount,
    dailyMealSgkExemption: getFigureOnDate(params.dailyMealSgkExemption, lastDate).amount,
    disabilityAllowance: params.disabilityAllowance,
  }));
}

/** A `YearParams` object belongs to one year, so it is a sufficient cache key. */
const monthlyFiguresCache = new WeakMap<YearParams, StatutoryFigures[]>();

/** Returns the figures in force on the last day of `month`, or undefined when its year has no table. */
export function findStatutoryFigures(tables: TaxTables, month: MonthKey): StatutoryFigures | undefined {
  const year = getYear(month);
  const params = tables[year];
  if (params === undefined) {
    return undefined;
  }
  const monthlyFigures = monthlyFiguresCache.get(params) ?? listMonthlyFigures(params, year);
  monthlyFiguresCache.set(params, monthlyFigures);
  return monthlyFigures[getMonthNumber(month) - 1];
}

export function findHoliday(tables: TaxTables, date: DateKey): Holiday | undefined {
  return tables[getYear(date)]?.holidays.find((holiday) => holiday.date === date);
}
