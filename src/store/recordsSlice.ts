import { type Action, createAction } from '@reduxjs/toolkit';

import type { MonthKey } from '../payroll/dates';
import { applyChange } from '../records/applyChange';
import { createChangeContext, EMPTY_RECORDS, type Records, type RecordsChange } from '../records/records';
import type { AppThunk } from './createStore';

const setRecords = createAction<Records>('records/set');

/** A plain reducer: the records are replaced whole, and Immer would walk every row of them. */
export function reduceRecords(records: Records = EMPTY_RECORDS, action: Action): Records {
  return setRecords.match(action) ? action.payload : records;
}

export function loadRecords(): AppThunk {
  return async (dispatch, _getState, { repository }) => {
    dispatch(setRecords(await repository.load()));
  };
}

/**
 * The only way to change records: validates `change`, writes it in one transaction, then updates the store.
 * Resolves to the closed months that were recalculated. On rejection neither the database nor the store changed.
 */
export function updateRecords(change: RecordsChange): AppThunk<Promise<MonthKey[]>> {
  return async (dispatch, _getState, { services, repository }) => {
    const context = createChangeContext(services.taxTables, services.getNow());
    const { records, recalculatedMonths } = await repository.update((saved) =>
      applyChange(saved, change, context),
    );
    dispatch(setRecords(records));
    return recalculatedMonths;
  };
}
