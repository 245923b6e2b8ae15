import { useEffect, useRef, useState } from 'react';

import { BackupError } from '../../backup/BackupError';
import { MAX_FILE_MEGABYTES } from '../../backup/container';
import { useHaptics } from '../../hooks/useHaptics';
import { useTranslator } from '../../hooks/useTranslator';
import type { TranslationKey } from '../../locales/translator';
import type { KeyDerivationOptions } from '../../services/keyDeriver/keyDeriver';

export interface BackupOperation {
  /** From 0 to 1 while the operation runs, and otherwise null. */
  progress: number | null;
  errorMessage: string | undefined;
  /** Ignored while a run is in progress, so a double tap runs once. It never rejects. */
  run(perform: (options: Required<KeyDerivationOptions>) => Promise<void>): Promise<void>;
  cancel(): void;
  clearError(): void;
}

/** Tracks one step of an export or restore. `failureKey` describes errors other than a `BackupError`. */
export function useBackupOperation(failureKey: TranslationKey): BackupOperation {
  const { t } = useTranslator();
  const playHaptic = useHaptics();
  const [progress, setProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const run: BackupOperation['run'] = async (perform) => {
    if (controllerRef.current !== null) {
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setErrorMessage(undefined);
    setProgress(0);
    try {
      await perform({ signal, onProgress: setProgress });
    } catch (error) {
      if (!signal.aborted) {
        playHaptic('error');
        const key = error instanceof BackupError ? (`backup.errors.${error.code}` as const) : failureKey;
        setErrorMessage(t(key, { megabytes: MAX_FILE_MEGABYTES }));
      }
    }
    controllerRef.current = null;
    setProgress(null);
  };

  return {
    progress,
    errorMessage,
    run,
    cancel: () => controllerRef.current?.abort(),
    clearError: () => setErrorMessage(undefined),
  };
}
