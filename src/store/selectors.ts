import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { type DateKey, getMonthKey, type MonthKey } from '../payroll/dates';
import { Ledger } from '../payroll/ledger';
import type { TaxTables } from '../payroll/taxTables';
import { type Records, toPayrollRecords } from '../records/records';
import type { AppState } from './createStore';

export const selectToday = (state: AppState): DateKey => state.calendar.today;
export const selectCurrentMonth = (state: AppState): MonthKey => getMonthKey(state.calendar.today);
export const selectSelectedMonth = (state: AppState): MonthKey => state.calendar.selectedMonth;
export const selectRecords = (state: AppState): Records => state.records;
export const selectTaxTables = (state: AppState): TaxTables => state.taxTables;
export const selectHasProfile = (state: AppState): boolean => state.records.profile !== null;

/** Requires a profile. */
export const selectLedger = createSelector(
  [selectRecords, selectTaxTables],
  (records, tables) => new Ledger(toPayrollRecords(records), tables),
  { memoize: lruMemoize },
);
