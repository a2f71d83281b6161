import {
  type Batch,
  type Collection,
  type LedgerEntry,
  type Records,
  Refusal,
  type TableName,
  TABLES,
} from "@kratje/schemas";
import { anyOf } from "../database/bulk";
import type { DeviceDatabase } from "../database/tables";

type TableWithIds = Exclude<TableName, "group_members">;

export async function readById<T extends TableWithIds>(
  db: DeviceDatabase,
  table: T,
  ids: readonly string[],
): Promise<Records[T][]> {
  if (ids.length === 0) return [];
  const query = db.selectFrom<TableWithIds>(table).selectAll().where("id", "in", anyOf(ids));
  return (await query.execute()) as Records[T][];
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
  return db.selectFrom("batches").selectAll().where("beer_id", "in", anyOf(beerIds)).execute();
}

export async function readLedgerOf(
  db: DeviceDatabase,
  batches: readonly Batch[],
): Promise<LedgerEntry[]> {
  if (batches.length === 0) return [];
  const ids = anyOf(batches.map((batch) => batch.id));
  return [
    ...(await db.selectFrom("consumptions").selectAll().where("batch_id", "in", ids).execute()),
    ...(await db.selectFrom("adjustments").selectAll().where("batch_id", "in", ids).execute()),
  ];
}

/** Every record, tombstones too. */
export async function readCollection(db: DeviceDatabase): Promise<Collection> {
  const tables: [TableName, unknown[]][] = [];
  for (const table of TABLES)
    tables.push([table, await db.selectFrom(table).selectAll().execute()]);
  return Object.fromEntries(tables) as Collection;
}
