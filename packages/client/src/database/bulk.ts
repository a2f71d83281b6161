import { inChunks } from "@kratje/rules/arrays";
import type { InsertObject, RawBuilder } from "kysely";
import { sql } from "./kysely.cjs";
import type { DeviceDatabase, DeviceTables } from "./tables";

const ROWS_PER_STATEMENT = 500;

/** The right side of `in`, as one parameter however long the list is. */
export function anyOf<T extends string | number>(values: Iterable<T>): RawBuilder<T> {
  return sql<T>`(select value from json_each(${JSON.stringify([...values])}))`;
}

export async function replaceRows<T extends keyof DeviceTables>(
  db: DeviceDatabase,
  table: T,
  rows: readonly InsertObject<DeviceTables, T>[],
): Promise<void> {
  for (const chunk of inChunks(rows, ROWS_PER_STATEMENT)) {
    await db.replaceInto(table).values(chunk).execute();
  }
}
