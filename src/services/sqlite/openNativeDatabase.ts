import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import { excludeFromBackup } from '../../../modules/backup-exclusion';
import type { SqlConnection, SqlValue } from '../../database/connection';

export async function openNativeDatabase(databaseName: string): Promise<SqlConnection> {
  await excludeFromBackup(defaultDatabaseDirectory);
  const database = await openDatabaseAsync(databaseName);
  return {
    execute: (script) => database.execAsync(script),
    async query(statement, parameters) {
      const preparedStatement = await database.prepareAsync(statement);
      try {
        const result = await preparedStatement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await preparedStatement.finalizeAsync();
      }
    },
  };
}
