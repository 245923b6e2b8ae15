import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { KEY_FIELDS, LIST_NAMES, type ListName } from '../records/records';
import * as schema from './schema';

// Rows cross between SQLite and JavaScript as one JSON text per list, which needs no batches and no conversion
// of each value.

function getColumns(name: ListName): Record<string, SQLiteColumn> {
  const table: SQLiteTable = schema[name];
  return getTableColumns(table);
}

function joinWithCommas(parts: (SQL | SQLiteColumn)[]): SQL {
  return sql.join(parts, sql`, `);
}

function joinKeyColumns(name: ListName): SQL {
  return joinWithCommas(KEY_FIELDS[name].map((field) => getColumns(name)[field]!));
}

function toJsonValue(column: SQLiteColumn): SQL {
  switch (column.dataType) {
    case 'boolean':
      return sql`json(iif(${column}, 'true', 'false'))`;
    case 'json':
      return sql`json(${column})`;
    default:
      return sql`${column}`;
  }
}

/** Returns a query with one result row for each of `rows`, and one result column for each of `fields`. */
function createRowsSelect(rows: object[], fields: string[]): SQL {
  const values = joinWithCommas(fields.map((field) => sql`value ->> ${field}`));
  return sql`select ${values} from json_each(${JSON.stringify(rows)})`;
}

/** Returns a subquery whose value is the whole list as a JSON array, in key order. */
function createListSelect(name: ListName): SQL {
  const properties = joinWithCommas(
    Object.entries(getColumns(name)).map(([field, column]) => sql`${field}, ${toJsonValue(column)}`),
  );
  return sql`(select json_group_array(json_object(${properties}) order by ${joinKeyColumns(name)}) from ${schema[name]})`;
}

/** Returns a query with one row, and one column for each of `LIST_NAMES`. */
export function createAllListsSelect(): SQL {
  return sql`select ${joinWithCommas(LIST_NAMES.map(createListSelect))}`;
}

export function createRowsDelete(name: ListName, rows: object[]): SQL {
  return sql`delete from ${schema[name]} where (${joinKeyColumns(name)}) in (${createRowsSelect(rows, KEY_FIELDS[name])})`;
}

export function createRowsInsert(name: ListName, rows: object[]): SQL {
  const columns = getColumns(name);
  const columnNames = joinWithCommas(
    Object.values(columns).map((column) => sql`${sql.identifier(column.name)}`),
  );
  return sql`insert into ${schema[name]} (${columnNames}) ${createRowsSelect(rows, Object.keys(columns))}`;
}
