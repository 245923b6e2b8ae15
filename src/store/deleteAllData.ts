import { EMPTY_RECORDS } from '../records/records';
import { showMonth } from './calendarSlice';
import type { AppThunk } from './createStore';
import { updateRecords } from './recordsSlice';
import { selectCurrentMonth } from './selectors';

/** Deletes every record and temporary file. The entitlement and the preferences stay. */
export function deleteAllData(): AppThunk {
  return async (dispatch, getState, { services }) => {
    // Files go first, so that a failure leaves the user on Settings, able to retry.
    await services.files.clearTemporaryFiles();
    await dispatch(updateRecords(() => EMPTY_RECORDS));
    dispatch(showMonth(selectCurrentMonth(getState())));
  };
}
