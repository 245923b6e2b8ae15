import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type DateKey, getMonthKey, type MonthKey } from '../payroll/dates';

interface CalendarState {
  today: DateKey;
  /** The month that the Month tab shows. */
  selectedMonth: MonthKey;
}

/** `createStore` preloads the state from the clock. */
const initialState: CalendarState = { today: '', selectedMonth: '' };

export const calendarSlice = createSlice({
  name: 'calendar',
  initialState,
  reducers: {
    showMonth(state, action: PayloadAction<MonthKey>) {
      state.selectedMonth = action.payload;
    },
    /** The Month tab follows a month change only if it was showing the current month. */
    setToday(state, action: PayloadAction<DateKey>) {
      if (state.selectedMonth === getMonthKey(state.today)) {
        state.selectedMonth = getMonthKey(action.payload);
      }
      state.today = action.payload;
    },
  },
});

export const { showMonth, setToday } = calendarSlice.actions;
