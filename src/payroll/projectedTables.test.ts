import { toKurus } from './money';
import { projectTaxTables } from './projectedTables';
import { BUNDLED_TAX_TABLES, findHoliday, findStatutoryFigures } from './taxTables';

const TABLES = { 2026: BUNDLED_TAX_TABLES[2026], 2027: BUNDLED_TAX_TABLES[2027] };

test('adds no table for a year up to the latest one', () => {
  expect(projectTaxTables(TABLES, [2020, 2027])).toEqual(TABLES);
});

test('applies a mid-year minimum wage from January of the projected year', () => {
  const julyWage = { from: '2027-07-01', amount: toKurus(50_000), status: 'confirmed' };
  const tables = { 2027: { ...TABLES[2027], minWageGross: [...TABLES[2027].minWageGross, julyWage] } };

  const projectedTables = projectTaxTables(tables, [2028]);

  expect(findStatutoryFigures(projectedTables, '2027-01').minWageGross).toBe(toKurus(42_966));
  expect(findStatutoryFigures(projectedTables, '2028-01').minWageGross).toBe(toKurus(50_000));
});

test('keeps the holidays that have a fixed date', () => {
  expect(findHoliday(projectTaxTables(TABLES, [2028]), '2028-04-23')).toBeDefined();
});

test('drops the holidays that move', () => {
  expect(findHoliday(projectTaxTables(TABLES, [2028]), '2028-03-09')).toBeUndefined();
});
