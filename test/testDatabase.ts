import initSqlJs from 'sql.js';

import { RecordRepository } from '../src/database/RecordRepository';

const sqlJsPromise = initSqlJs();

/**
 * Returns a connection to real SQLite in memory. Assign `beforeStatement` to observe statements, or to fail
 * one by throwing.
 */
export async function createTestDatabase(fileBytes?) {
  const { Database } = await sqlJsPromise;
  const database = new Database(fileBytes);
  const connection = {
    beforeStatement: (_statement) => undefined,
    exportFile: () => database.export(),
    async execute(script) {
      connection.beforeStatement(script);
      database.exec(script);
    },
    async query(statement, parameters) {
      connection.beforeStatement(statement);
      return database.exec(statement, parameters)[0]?.values ?? [];
    },
  };
  return connection;
}

export function readStoredRecords(database) {
  return new RecordRepository(async () => database).load();
}

export async function storeRecords(database, records) {
  const repository = new RecordRepository(async () => database);
  await repository.load();
  await repository.update(() => ({ records }));
}

/** Makes every later `INSERT` and `DELETE` fail, as on a full disk. */
export function failWrites(database) {
  database.beforeStatement = (statement) => {
    if (/^(insert|delete)/i.test(statement)) {
      throw new Error('database or disk is full');
    }
  };
}

/** Fails the statement at `statementIndex`, counted from now. */
export function failStatement(database, statementIndex) {
  let statementCount = 0;
  database.beforeStatement = () => {
    statementCount += 1;
    if (statementCount === statementIndex + 1) {
      throw new Error(`Injected failure of statement ${statementIndex}`);
    }
  };
}
