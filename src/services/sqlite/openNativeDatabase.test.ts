import { openDatabaseAsync } from 'expo-sqlite';

import { excludeFromBackup } from '../../../modules/backup-exclusion';
import { openNativeDatabase } from './openNativeDatabase';

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/Documents/SQLite',
  openDatabaseAsync: jest.fn(),
}));
jest.mock('../../../modules/backup-exclusion', () => ({ excludeFromBackup: jest.fn() }));

const statement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  statement.executeForRawResultAsync.mockResolvedValue({ getAllAsync: async () => [[1, 'note', null]] });
});

async function runQuery(parameters = []) {
  const connection = await openNativeDatabase('test.db');
  return connection.query('SELECT ?, ?, ?', parameters);
}

test('excludes the database directory from backups', async () => {
  await openNativeDatabase('test.db');

  expect(excludeFromBackup).toHaveBeenCalledWith('/Documents/SQLite');
});

test('creates no database when the exclusion fails', async () => {
  excludeFromBackup.mockRejectedValue(new Error('No space left on device'));

  await expect(openNativeDatabase('test.db')).rejects.toThrow('No space left on device');
  expect(openDatabaseAsync).not.toHaveBeenCalled();
});

test('returns rows as arrays of column values', async () => {
  expect(await runQuery()).toEqual([[1, 'note', null]]);
});

test('binds the parameters as one positional array', async () => {
  await runQuery([null, 'note', 2 ** 40]);

  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith([null, 'note', 2 ** 40]);
});

test('finalizes a statement that fails', async () => {
  statement.executeForRawResultAsync.mockRejectedValue(new Error('CHECK constraint failed'));

  await expect(runQuery()).rejects.toThrow('CHECK constraint failed');
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
