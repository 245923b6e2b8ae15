import { createTestDatabase, failStatement } from '../../test/testDatabase';
import { migrateDatabase, MIGRATIONS } from './migrate';

async function readSchemaState(database) {
  const [[version]] = await database.query('PRAGMA user_version', []);
  const [[objectCount]] = await database.query('SELECT count(*) FROM sqlite_schema', []);
  return { version, objectCount };
}

test('brings an empty database to the latest version', async () => {
  const database = await createTestDatabase();

  await migrateDatabase(database);

  expect((await readSchemaState(database)).version).toBe(MIGRATIONS.length);
});

test('refuses a database of a later release and leaves it unchanged', async () => {
  const database = await createTestDatabase();
  await database.execute('PRAGMA user_version = 99');

  await expect(migrateDatabase(database)).rejects.toThrow('user_version is 99');
  expect(await readSchemaState(database)).toEqual({ version: 99, objectCount: 0 });
});

test('leaves the old schema when any statement of a migration fails', async () => {
  const statements = [];
  const recordingDatabase = await createTestDatabase();
  recordingDatabase.beforeStatement = (statement) => statements.push(statement);
  await migrateDatabase(recordingDatabase);
  expect(statements.length).toBeGreaterThan(10);

  for (const statementIndex of statements.keys()) {
    const database = await createTestDatabase();
    failStatement(database, statementIndex);

    await expect(migrateDatabase(database)).rejects.toThrow('Injected failure');
    expect(await readSchemaState(database)).toEqual({ version: 0, objectCount: 0 });
  }
});
