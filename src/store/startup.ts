import type { AppThunk } from './createStore';
import { loadEntitlement } from './entitlementSlice';
import { loadPreferences } from './preferencesSlice';
import { loadRecords } from './recordsSlice';

/** Loads what the first screen needs. It rejects only when the records cannot be read. */
export function loadStoredState(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    // Deletes the temporary files of an interrupted run. A failure is retried at the next launch.
    services.files.clearTemporaryFiles().catch(() => undefined);
    // Unreadable key-value storage leaves the defaults in place.
    const settingsLoad = Promise.allSettled([dispatch(loadPreferences()), dispatch(loadEntitlement())]);
    await dispatch(loadRecords()).finally(() => settingsLoad);
  };
}
