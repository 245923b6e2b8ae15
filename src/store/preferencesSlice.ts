import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../locales/language';
import type { ThemePreference } from '../services/display/display';
import type { AppThunk } from './createStore';

const STORAGE_KEY = 'preferences';

export interface Preferences {
  language: Language | 'system';
  theme: ThemePreference;
  isHapticsEnabled: boolean;
  /** The backup that was last exported or restored. `profileCreatedAt` identifies the profile that it holds. */
  lastBackup: { createdAt: string; profileCreatedAt: string } | null;
}

const initialState: Preferences = {
  language: 'system',
  theme: 'system',
  isHapticsEnabled: true,
  lastBackup: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    mergePreferences: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

const { mergePreferences } = preferencesSlice.actions;

export function loadPreferences(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const json = await services.storage.getItem(STORAGE_KEY);
    dispatch(mergePreferences(JSON.parse(json ?? '{}') as Partial<Preferences>));
  };
}

export function updatePreferences(changes: Partial<Preferences>): AppThunk {
  return async (dispatch, getState, { services }) => {
    dispatch(mergePreferences(changes));
    await services.storage.setItem(STORAGE_KEY, JSON.stringify(getState().preferences));
  };
}
