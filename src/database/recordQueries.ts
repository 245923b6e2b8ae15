import { and, eq, getTableColumns, or } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { KEY_FIELDS, LIST_NAMES, type ListName, type Records, subtractRows } from '../records/records';
import * as schema from './schema';

const PROFILE_ID = 1;

/** Keeps a statement below SQLite's limits of 32,766 parameters and an expression depth of 1,000. */
const ROWS_PER_STATEMENT = 500;

function getColumn(name: ListName, field: string): SQLiteColumn {
  const table: SQLiteTable = schema[name];
  return getTableColumns(table)[field]!;
}

function splitIntoBatches(rows: object[]): object[][] {
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_STATEMENT) }, (_, index) =>
    rows.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );
}

function readList(database: SqliteRemoteDatabase, name: ListName): Promise<object[]> {
  const keyColumns = KEY_FIELDS[name].map((field) => getColumn(name, field));
  return database
    .select()
    .from(schema[name])
    .orderBy(...keyColumns);
}

export async function readRecords(database: SqliteRemoteDatabase): Promise<Records> {
  const { id, ...profileColumns } = getTableColumns(schema.profile);
  const [profiles, ...lists] = await Promise.all([
    database.select(profileColumns).from(schema.profile).where(eq(id, PROFILE_ID)),
    ...LIST_NAMES.map((name) => readList(database, name)),
  ]);
  // Every row was validated before it was written.
  return {
    profile: profiles[0] ?? null,
    ...Object.fromEntries(LIST_NAMES.map((name, index) => [name, lists[index]])),
  } as Records;
}

async function writeList(
  database: SqliteRemoteDatabase,
  name: ListName,
  previous: object[],
  next: object[],
): Promise<void> {
  const table: SQLiteTable = schema[name];
  const removedRows = subtractRows(previous, next);
  // A restore or Delete all data removes every row, which needs no key conditions.
  const isCleared = removedRows.length > 0 && removedRows.length === previous.length;
  if (isCleared) {
    await database.delete(table);
  }
  for (const rows of isCleared ? [] : splitIntoBatches(removedRows)) {
    const keyConditions = rows.map((row) =>
      and(...KEY_FIELDS[name].map((field) => eq(getColumn(name, field), Reflect.get(row, field)))),
    );
    await database.delete(table).where(or(...keyConditions));
  }
  for (const rows of splitIntoBatches(subtractRows(next, previous))) {
    await database.insert(table).values(rows);
  }
}

/** Deletes the rows that only `previous` holds and inserts those that only `next` holds. */
export async function writeDifference(
  database: SqliteRemoteDatabase,
  previous: Records,
  next: Records,
): Promise<void> {
  if (previous.profile !== next.profile) {
    await database.delete(schema.profile);
    if (next.profile !== null) {
      await database.insert(schema.profile).values({ ...next.profile, id: PROFILE_ID });
    }
  }
  for (const name of LIST_NAMES) {
    await writeList(database, name, previous[name], next[name]);
  }
}
