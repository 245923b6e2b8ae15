import { HOLIDAY_NAMES } from '../locales/en/payroll';
import yearParamsJson from './data/yearParams.json';
import { BUNDLED_TAX_TABLES, FIGURE_STATUSES, findStatutoryFigures, listTableYears } from './taxTables';

const DATED_FIGURE_KEYS = [
  'minWageGross',
  'sgkCeiling',
  'severanceCeiling',
  'dailyMealTaxExemption',
  'dailyMealSgkExemption',
];
const RATE_KEYS = ['sgkWorkerRate', 'sgkRetiredWorkerRate', 'unemploymentRate', 'stampRate'];
const FIXED_HOLIDAYS = ['01-01', '04-23', '05-01', '05-19', '07-15', '08-30', '10-28', '10-29'];

function isAscending(values) {
  return values.every((value, index) => index === 0 || values[index - 1] < value);
}

test('the years are consecutive', () => {
  const years = listTableYears(BUNDLED_TAX_TABLES);

  expect(years).toEqual(years.map((_, index) => years[0] + index));
});

test('a figure that changes within a month applies to that whole month', () => {
  const limits = ['2026-03', '2026-04'].map(
    (month) => findStatutoryFigures(BUNDLED_TAX_TABLES, month).dailyMealSgkExemption,
  );

  expect(limits).toEqual([15_800, 30_000]);
});

describe.each(Object.entries(yearParamsJson))('the table for %s', (year, params) => {
  test('has ascending bracket limits and an unbounded last bracket', () => {
    const limits = params.brackets.map(({ upTo }) => upTo);

    expect(limits.pop()).toBeNull();
    expect(isAscending([0, ...limits])).toBe(true);
  });

  test('has ascending bracket rates in whole percent', () => {
    const rates = params.brackets.map(({ rate }) => rate);

    expect(isAscending([0, ...rates, 1])).toBe(true);
    expect(rates.map((rate) => Number(rate.toFixed(2)))).toEqual(rates);
  });

  test.each(RATE_KEYS)('has %s as a fraction with at most five decimals', (key) => {
    expect(String(params[key])).toMatch(/^0\.\d{1,5}$/);
  });

  test.each(DATED_FIGURE_KEYS)('has %s from 1 January, in date order', (key) => {
    const dates = params[key].map(({ from }) => from);

    expect(dates[0]).toBe(`${year}-01-01`);
    expect(isAscending([...dates, `${year}-12-32`])).toBe(true);
  });

  test.each(DATED_FIGURE_KEYS)('has a status and an amount for each %s', (key) => {
    for (const { amount, status } of params[key]) {
      const isUnknownCeiling = key === 'severanceCeiling' && status === 'unknown';
      expect(FIGURE_STATUSES).toContain(status);
      expect(String(amount)).toMatch(isUnknownCeiling ? /^null$/ : /^\d+(\.\d{1,2})?$/);
    }
  });

  test('has a disability allowance that falls with the degree', () => {
    expect(isAscending([0, ...[3, 2, 1].map((degree) => params.disabilityAllowance[degree])])).toBe(true);
  });

  test('lists its holidays once each, in date order', () => {
    expect(isAscending([`${year}-01-00`, ...params.holidays.map(({ date }) => date), `${year}-12-32`])).toBe(
      true,
    );
  });

  test('includes the fixed national holidays', () => {
    expect(params.holidays.map(({ date }) => date.slice(5))).toEqual(expect.arrayContaining(FIXED_HOLIDAYS));
  });

  test('uses holiday names that have an English translation', () => {
    const names = params.holidays.flatMap(({ name }) => name.split(' / '));

    expect(Object.keys(HOLIDAY_NAMES)).toEqual(expect.arrayContaining(names));
  });
});
