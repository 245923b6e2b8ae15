import { sql } from 'drizzle-orm/sql';
import { check, type CheckBuilder } from 'drizzle-orm/sqlite-core';

import { AMOUNT_TYPES, DEDUCTION_CATEGORIES, EARNING_CATEGORIES } from '../payroll/types';
import { LIMITS, type NumberLimits } from '../records/fieldSchemas';

function createEnumCondition(column: string, values: readonly string[]): string {
  return `${column} in (${values.map((value) => `'${value}'`).join(', ')})`;
}

export function checkCondition(name: string, condition: string): CheckBuilder {
  return check(name, sql.raw(condition));
}

export function checkEnum(table: string, column: string, values: readonly string[]): CheckBuilder {
  return checkCondition(`${table}_${column}`, createEnumCondition(column, values));
}

export function checkRange(table: string, column: string, { min, max }: NumberLimits): CheckBuilder {
  return checkCondition(`${table}_${column}`, `${column} between ${min} and ${max}`);
}

export function checkDate(table: string, column: string): CheckBuilder {
  return checkCondition(`${table}_${column}`, `${column} is date(${column})`);
}

export function checkMonth(table: string, column: string): CheckBuilder {
  return checkCondition(`${table}_${column}`, `${column} || '-01' is date(${column} || '-01')`);
}

export function checkJson(table: string, column: string): CheckBuilder {
  return checkCondition(`${table}_${column}`, `json_valid(${column})`);
}

export function checkSalary(table: string): CheckBuilder[] {
  return [checkEnum(table, 'salary_type', AMOUNT_TYPES), checkRange(table, 'monthly_amount', LIMITS.amount)];
}

export function checkItem(table: string): CheckBuilder[] {
  const isEarning = `kind = 'earning' and ${createEnumCondition('category', EARNING_CATEGORIES)}`;
  const isDeduction = `kind = 'deduction' and ${createEnumCondition('category', DEDUCTION_CATEGORIES)}`;
  return [
    checkCondition(`${table}_category`, `(${isEarning}) or (${isDeduction})`),
    checkRange(table, 'amount', LIMITS.amount),
    checkEnum(table, 'amount_type', AMOUNT_TYPES),
    checkRange(table, 'day_count', LIMITS.dayCount),
  ];
}
