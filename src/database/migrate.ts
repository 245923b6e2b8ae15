import type { SqlConnection } from './connection';
import initialSchema from './migrations/0000_initial_schema.sql';

/** The schema version, stored in `user_version`, is the number of migrations applied. */
export const MIGRATIONS = [initialSchema];

/** drizzle-kit writes this comment between statements. */
const STATEMENT_SEPARATOR = '--> statement-breakpoint';

/** Runs `work` in a transaction, which is rolled back if `work` or the commit fails. */
export async function runTransaction(connection: SqlConnection, work: () => Promise<void>): Promise<void> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    await work();
    await connection.execute('COMMIT');
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK itself fails.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const rows = await connection.query('PRAGMA user_version', []);
  const version = Number(rows[0]?.[0]);
  if (version > MIGRATIONS.length) {
    throw new Error(`user_version is ${version}, but this release supports at most ${MIGRATIONS.length}`);
  }
  if (version < MIGRATIONS.length) {
    await runTransaction(connection, async () => {
      for (const statement of MIGRATIONS.slice(version).flatMap((script) =>
        script.split(STATEMENT_SEPARATOR),
      )) {
        await connection.execute(statement);
      }
      await connection.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
}
