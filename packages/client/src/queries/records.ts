import { idsOf } from "@kratje/rules/arrays";
import {
  type Batch,
  type Collection,
  type LedgerEntry,
  RECORD_SCHEMAS,
  type Records,
  Refusal,
  type TableName,
  TABLES,
} from "@kratje/schemas";
import { readRows } from "../database/bulk";
import { sql } from "../database/kysely.cjs";
import type { DeviceDatabase } from "../database/tables";

type TableWithIds = Exclude<TableName, "group_members">;

export const fieldsOf = (table: TableName): string[] => Object.keys(RECORD_SCHEMAS[table].shape);

/** The records whose `column` holds one of these ids, tombstones too. */
export async function readWhere<T extends TableName>(
  db: DeviceDatabase,
  table: T,
  column: "id" | "beer_id" | "batch_id",
  ids: readonly string[],
): Promise<Records[T][]> {
  if (ids.length === 0) return [];
  // A join, because for `in` SQLite would first build an index of the ids.
  const query = sql<Records[T]>`select record.* from json_each(${JSON.stringify([...new Set(ids)])})
    cross join ${sql.table(table)} as record on ${sql.ref(`record.${column}`)} = value`;
  return readRows(db, fieldsOf(table), query);
}

export function readById<T extends TableWithIds>(
  db: DeviceDatabase,
  table: T,
  ids: readonly string[],
): Promise<Records[T][]> {
  return readWhere(db, table, "id", ids);
}

export async function readOrRefuse<T extends TableWithIds>(
  db: DeviceDatabase,
  table: T,
  id: string,
): Promise<Records[T]> {
  const [record] = await readById(db, table, [id]);
  if (!record) throw new Refusal("not_found");
  return record;
}

export function readBatchesOf(db: DeviceDatabase, beerIds: Iterable<string>): Promise<Batch[]> {
  return readWhere(db, "batches", "beer_id", [...beerIds]);
}

export async function readLedgerOf(
  db: DeviceDatabase,
  batches: readonly Batch[],
): Promise<LedgerEntry[]> {
  const ids = idsOf(batches);
  return [
    ...(await readWhere(db, "consumptions", "batch_id", ids)),
    ...(await readWhere(db, "adjustments", "batch_id", ids)),
  ];
}

/** Every record, tombstones too. */
export async function readCollection(db: DeviceDatabase): Promise<Collection> {
  const tables: [TableName, unknown[]][] = [];
  for (const table of TABLES)
    tables.push([
      table,
      await readRows(db, fieldsOf(table), sql`select * from ${sql.table(table)}`),
    ]);
  return Object.fromEntries(tables) as Collection;
}
