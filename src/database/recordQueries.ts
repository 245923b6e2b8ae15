import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { LIST_NAMES, type Records, subtractRows } from '../records/records';
import { createAllListsSelect, createRowsDelete, createRowsInsert } from './listQueries';
import * as schema from './schema';

const PROFILE_ID = 1;

export async function readRecords(database: SqliteRemoteDatabase): Promise<Records> {
  const { id, ...profileColumns } = getTableColumns(schema.profile);
  const [profiles, [listTexts]] = await Promise.all([
    database.select(profileColumns).from(schema.profile).where(eq(id, PROFILE_ID)),
    database.values<string[]>(createAllListsSelect()),
  ]);
  // Every row was validated before it was written.
  return {
    profile: profiles[0] ?? null,
    ...Object.fromEntries(LIST_NAMES.map((name, index) => [name, JSON.parse(listTexts![index]!)])),
  } as Records;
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
    const removedRows = subtractRows<object>(previous[name], next[name]);
    if (removedRows.length > 0) {
      // A restore or Delete all data removes every row, which is faster without key conditions.
      const isCleared = removedRows.length === previous[name].length;
      await database.run(isCleared ? sql`delete from ${schema[name]}` : createRowsDelete(name, removedRows));
    }
    const addedRows = subtractRows<object>(next[name], previous[name]);
    if (addedRows.length > 0) {
      await database.run(createRowsInsert(name, addedRows));
    }
  }
}
