import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { RecordRepository } from '../database/RecordRepository';
import { getMonthKey, toDateKey } from '../payroll/dates';
import type { TaxTables } from '../payroll/taxTables';
import type { Services } from '../services/services';
import { calendarSlice } from './calendarSlice';
import { entitlementSlice } from './entitlementSlice';
import { preferencesSlice } from './preferencesSlice';
import { reduceRecords } from './recordsSlice';

const rootReducer = combineReducers({
  calendar: calendarSlice.reducer,
  entitlement: entitlementSlice.reducer,
  preferences: preferencesSlice.reducer,
  records: reduceRecords,
  taxTables: (tables: TaxTables = {}) => tables,
});

interface ThunkDependencies {
  services: Services;
  repository: RecordRepository;
}

export type AppState = ReturnType<typeof rootReducer>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  AppState,
  ThunkDependencies,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<AppState, ThunkDependencies, UnknownAction>;
export type AppStore = Store<AppState> & { dispatch: AppDispatch };

export function createStore(services: Services): AppStore {
  const today = toDateKey(services.getNow());
  const extraArgument: ThunkDependencies = {
    services,
    repository: new RecordRepository(services.openDatabase),
  };
  return configureStore({
    reducer: rootReducer,
    preloadedState: { calendar: { today, selectedMonth: getMonthKey(today) }, taxTables: services.taxTables },
    // The development checks walk the whole state on every action, which is slow with years of records.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
  });
}
