import { useEffect } from 'react';
import { AppState } from 'react-native';

import { toDateKey } from '../payroll/dates';
import { setToday } from '../store/calendarSlice';
import { useAppDispatch } from '../store/hooks';
import { useServices } from './useServices';

/** No event reports midnight or a time zone change on both platforms, so the clock is polled. */
const POLL_INTERVAL_MS = 5_000;

/** Keeps `calendar.today` equal to the device's date. */
export function useTodaySync(): void {
  const { getNow } = useServices();
  const dispatch = useAppDispatch();
  useEffect(() => {
    const syncToday = (): void => void dispatch(setToday(toDateKey(getNow())));
    const intervalId = setInterval(syncToday, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', syncToday);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [dispatch, getNow]);
}
