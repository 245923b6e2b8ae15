import { assertFileSize, type BackupContainer, decodeContainer, encodeContainer } from '../backup/container';
import { decryptPayload, encryptPayload } from '../backup/encryption';
import { type Backup, decodePayload, encodePayload } from '../backup/payload';
import { type DateKey, toDateKey } from '../payroll/dates';
import type { KeyDerivationOptions } from '../services/keyDeriver/keyDeriver';
import { showMonth } from './calendarSlice';
import type { AppState, AppThunk } from './createStore';
import { updatePreferences } from './preferencesSlice';
import { updateRecords } from './recordsSlice';
import { selectCurrentMonth, selectRecords } from './selectors';

export interface PickedBackup {
  fileName: string;
  container: BackupContainer;
}

/** Null when no backup is known for the current profile; a backup of deleted data does not count. */
export function selectLastBackupDate({ preferences: { lastBackup }, records }: AppState): DateKey | null {
  const isOfCurrentProfile =
    lastBackup !== null && lastBackup.profileCreatedAt === records.profile?.createdAt;
  return isOfCurrentProfile ? toDateKey(new Date(lastBackup.createdAt)) : null;
}

/** Never rejects: the export or restore has already succeeded, and the date is only a reminder. */
function saveLastBackupDate({ createdAt, records }: Backup): AppThunk {
  return async (dispatch) => {
    const lastBackup = records.profile && { createdAt, profileCreatedAt: records.profile.createdAt };
    await dispatch(updatePreferences({ lastBackup })).catch(() => undefined);
  };
}

/** Encrypts every record and opens the share sheet. */
export function exportBackup(passphrase: string, options: KeyDerivationOptions): AppThunk {
  return async (dispatch, getState, { services: { exporter, getNow, keyDeriver, secureRandom } }) => {
    const now = getNow();
    const backup = { createdAt: now.toISOString(), records: selectRecords(getState()) };
    const container = await encryptPayload(
      encodePayload(backup),
      passphrase,
      (input) => keyDeriver.deriveKey(input, options),
      secureRandom.getRandomBytes,
    );
    await exporter.shareFile(
      `Elegecen-${toDateKey(now)}.elegecen`,
      encodeContainer(container),
      'application/octet-stream',
    );
    await dispatch(saveLastBackupDate(backup));
  };
}

/** Lets the user pick a file and checks all that needs no passphrase. Resolves with null when the user cancels. */
export function pickBackup(): AppThunk<Promise<PickedBackup | null>> {
  return async (_dispatch, _getState, { services: { files } }) => {
    const file = await files.pickDocument('any');
    if (file === null) {
      return null;
    }
    try {
      assertFileSize(file.size);
      return { fileName: file.name, container: decodeContainer(await files.readBytes(file.uri)) };
    } finally {
      await files.deleteFile(file.uri);
    }
  };
}

/** Decrypts and validates a backup without changing any record. */
export function openBackup(
  container: BackupContainer,
  passphrase: string,
  options: KeyDerivationOptions,
): AppThunk<Promise<Backup>> {
  return async (_dispatch, _getState, { services: { keyDeriver } }) =>
    decodePayload(
      await decryptPayload(container, passphrase, (input) => keyDeriver.deriveKey(input, options)),
    );
}

/** Replaces all records in one transaction. */
export function restoreBackup(backup: Backup): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(updateRecords(() => backup.records));
    dispatch(showMonth(selectCurrentMonth(getState())));
    await dispatch(saveLastBackupDate(backup));
  };
}
