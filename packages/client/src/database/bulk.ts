import { inChunks } from "@kratje/rules/arrays";
import type { Expression, Insertable, RawBuilder } from "kysely";
import { sql } from "./kysely.cjs";
import { BOOLEAN_COLUMNS, type DeviceDatabase, type DeviceTables } from "./tables";

// Each value that crosses between JavaScript and SQLite costs a call, so many cross as one JSON text.

const ROWS_PER_STATEMENT = 2000;

/** The right side of `in`, however long the list is. */
export function anyOf<T extends string | number>(values: Iterable<T>): RawBuilder<T> {
  return sql<T>`(select value from json_each(${JSON.stringify([...values])}))`;
}

/** The rows must all have the same fields. One that is there already, unchanged, costs no write. */
export async function upsertRows<T extends keyof DeviceTables>(
  db: DeviceDatabase,
  table: T,
  rows: readonly Insertable<DeviceTables[T]>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const held = sql.join(columns.map((column) => sql.ref(column)));
  const given = sql.join(columns.map((column) => sql.ref(`excluded.${column}`)));
  for (const chunk of inChunks(rows as Record<string, unknown>[], ROWS_PER_STATEMENT)) {
    const tuples = JSON.stringify(chunk.map((row) => columns.map((column) => row[column])));
    await sql`insert into ${sql.table(table)} (${held})
      select ${sql.raw(columns.map((_, index) => `value ->> ${index}`).join())}
      from json_each(${tuples}) where true
      on conflict do update set (${held}) = (${given}) where (${held}) is not (${given})`.execute(
      db,
    );
  }
}

/** These columns of a query's rows, in the query's order. */
export async function readRows<Row>(
  db: DeviceDatabase,
  columns: readonly string[],
  query: Expression<Row>,
): Promise<Row[]> {
  const fields = columns.map((column) =>
    BOOLEAN_COLUMNS.includes(column)
      ? `'${column}', json(iif("${column}", 'true', 'false'))`
      : `'${column}', "${column}"`,
  );
  const { rows } = await sql<{ json: string }>`
    select json_group_array(json_object(${sql.raw(fields.join())})) as json from (${query})`.execute(
    db,
  );
  return JSON.parse(rows[0]?.json ?? "[]");
}
