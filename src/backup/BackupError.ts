export type BackupErrorCode =
  | 'tooLarge'
  | 'notBackup'
  | 'newerFormat'
  | 'damaged'
  | 'unsupportedIterationCount'
  | 'wrongPassphrase'
  | 'invalidContent';

/** A reason why a file cannot be written or read as a backup. Each `code` has its own message for the user. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'BackupError';
  }
}
