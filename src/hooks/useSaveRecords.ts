import { useRef } from 'react';

import { showToast } from '../components/toast';
import { describeRefusal } from '../locales/describeRefusal';
import type { RecordsChange } from '../records/records';
import { ChangeRefusedError } from '../records/refusal';
import { useAppDispatch } from '../store/hooks';
import { updateRecords } from '../store/recordsSlice';
import { useHaptics } from './useHaptics';
import { useTranslator } from './useTranslator';

interface SaveOptions {
  /** The text of a toast that confirms the save. */
  message?: string;
  /** Adds an Undo action to the toast. */
  undoChange?: RecordsChange;
  /** Ignores every later call after this one succeeds, for a screen that is about to close. */
  isFinal?: boolean;
  /** Replaces the error toast, which a native sheet would dim. */
  onError?: (message: string) => void;
}

export type SaveRecords = (change: RecordsChange, options?: SaveOptions) => Promise<boolean>;

/**
 * Returns a function that saves a change and tells the user the outcome. It resolves to false if the change
 * was not saved. A call made while another is in progress is ignored, so a double tap saves once.
 */
export function useSaveRecords(): SaveRecords {
  const dispatch = useAppDispatch();
  const translator = useTranslator();
  const playHaptic = useHaptics();
  const isLocked = useRef(false);
  const { t, formatMonth } = translator;

  async function saveAndReport(
    change: RecordsChange,
    { message, undoChange, onError }: SaveOptions,
  ): Promise<boolean> {
    try {
      const months = (await dispatch(updateRecords(change))).map(formatMonth).join(', ');
      const detail = months === '' ? undefined : t('common.recalculated', { months });
      const action = undoChange && {
        label: t('common.undo'),
        onPress: () => void saveAndReport(undoChange, {}),
      };
      playHaptic('success');
      if (message !== undefined) {
        showToast({ type: 'success', message, detail, action });
      } else if (detail !== undefined) {
        showToast({ type: 'info', message: detail });
      }
      return true;
    } catch (error) {
      const errorMessage =
        error instanceof ChangeRefusedError
          ? describeRefusal(translator, error.reason, error.month)
          : t('common.saveFailed');
      playHaptic('error');
      if (onError === undefined) {
        showToast({ type: 'error', message: errorMessage });
      } else {
        onError(errorMessage);
      }
      return false;
    }
  }

  return async (change, options = {}) => {
    if (isLocked.current) {
      return false;
    }
    isLocked.current = true;
    const isSaved = await saveAndReport(change, options);
    isLocked.current = isSaved && options.isFinal === true;
    return isSaved;
  };
}
