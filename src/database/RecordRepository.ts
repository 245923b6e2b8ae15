import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Records } from '../records/records';
import type { SqlConnection } from './connection';
import { migrateDatabase, runTransaction } from './migrate';
import { readRecords, writeDifference } from './recordQueries';

/** `secure_delete` overwrites deleted rows, so that they cannot be recovered from the file. */
const CONNECTION_SETTINGS = 'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON';

interface Session {
  connection: SqlConnection;
  database: SqliteRemoteDatabase;
  savedRecords: Records;
}

/** The only access to the database. Operations run one at a time, in call order. */
export class RecordRepository {
  private queue: Promise<unknown> = Promise.resolve();
  private session: Session | undefined;

  constructor(private readonly openConnection: () => Promise<SqlConnection>) {}

  /** Opens and migrates the database and returns its records. It can be called again after a failure. */
  load(): Promise<Records> {
    return this.enqueue(async () => {
      const connection = await this.openConnection();
      await connection.execute(CONNECTION_SETTINGS);
      await migrateDatabase(connection);
      const database = drizzle(async (statement, parameters) => ({
        rows: await connection.query(statement, parameters),
      }));
      this.session = { connection, database, savedRecords: await readRecords(database) };
      return this.session.savedRecords;
    });
  }

  /** Passes the latest saved records to `getOutcome` and writes the records that it returns in one transaction. */
  update<Outcome extends { records: Records }>(getOutcome: (records: Records) => Outcome): Promise<Outcome> {
    return this.enqueue(async () => {
      if (this.session === undefined) {
        throw new Error('update was called before load succeeded');
      }
      const { connection, database, savedRecords } = this.session;
      const outcome = getOutcome(savedRecords);
      await runTransaction(connection, async () => {
        // An edited row is deleted and inserted again, so references are checked at the commit.
        await connection.execute('PRAGMA defer_foreign_keys = ON');
        await writeDifference(database, savedRecords, outcome.records);
      });
      this.session.savedRecords = outcome.records;
      return outcome;
    });
  }

  private enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(operation);
    this.queue = result.catch(() => undefined);
    return result;
  }
}
