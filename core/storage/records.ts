// Moves records between objects and table rows as one JSON text, since each value that crosses to SQLite is costly.
import type { SqlDatabase, SqlValue } from './sql';

/** How each field sits in the column of its name: as it is, as 0 or 1, or as JSON text. */
export type Fields<Item> = Record<keyof Item, 'plain' | 'flag' | 'json'>;

/** The start of an upsert whose one parameter is `toRows` of the items. */
export function insertRows<Item>(table: string, fields: Fields<Item>): string {
  const names = Object.keys(fields);
  const values = names.map((_, index) => `value ->> ${index}`);
  // json_each would write out a row's text afresh for each column, which doubles the time.
  const rows = '(WITH item AS MATERIALIZED (SELECT value FROM json_each(?)) SELECT value FROM item)';
  // Without a WHERE, SQLite would read a following ON CONFLICT as part of a join.
  return `INSERT INTO ${table} (${names.join()}) SELECT ${values.join()} FROM ${rows} WHERE true`;
}

export function toRows<Item>(items: readonly Item[], fields: Fields<Item>): string {
  const names = Object.keys(fields) as (keyof Item)[];
  return JSON.stringify(items.map((item) => names.map((name) => item[name])));
}

/** An SQL expression for a row as a JSON object with these fields. */
export function jsonObject<Item>(fields: Fields<Item>): string {
  const pairs = Object.entries<Fields<Item>[keyof Item]>(fields).map(([name, kind]) => {
    const value = { plain: name, flag: `json(iif(${name}, 'true', 'false'))`, json: `json(${name})` }[kind];
    return `'${name}', ${value}`;
  });
  return `json_object(${pairs.join()})`;
}

/** Evaluates a JSON expression for each row of `from`, which is what follows FROM. The order is not defined. */
export async function selectJson<Item>(
  db: SqlDatabase,
  expression: string,
  from: string,
  params: readonly SqlValue[] = [],
): Promise<Item[]> {
  const [row] = await db.all<{ items: string }>(
    `SELECT json_group_array(${expression}) AS items FROM ${from}`,
    params,
  );
  return JSON.parse(row?.items ?? '[]') as Item[];
}
