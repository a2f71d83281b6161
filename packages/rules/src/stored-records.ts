import type { Batch, Records, TableName } from "@kratje/schemas";
import { groupBy } from "./arrays";
import { UNSHARED } from "./merge";
import { recordKey } from "./record-key";

/** Records as the server keeps them. It has the ledger, so it keeps no count. */
export type Stored = { [T in TableName]: T extends "batches" ? Omit<Batch, "count"> : Records[T] };

/** A record with its place in a collection. */
export interface FiledRecord {
  table: TableName;
  key: string;
  record: Stored[TableName];
}

/** Leaves out what a device has no say in: a batch's count, and how a group is shared. */
export function fileRecord(table: TableName, record: Records[TableName]): FiledRecord {
  const key = recordKey(record);
  if ("invite_code" in record) return { table, key, record: { ...record, ...UNSHARED } };
  if (!("count" in record)) return { table, key, record };
  const { count, ...uncounted } = record;
  return { table, key, record: uncounted };
}

/** The group of a member, the beer of a batch or tasting, the batch of a ledger entry. */
export function parentOf(record: Stored[TableName]): string | null {
  if ("group_id" in record) return record.group_id;
  if ("beer_id" in record) return record.beer_id;
  return "batch_id" in record ? record.batch_id : null;
}

/** A table without records is left out. */
export function byTable(records: readonly FiledRecord[]): { [T in TableName]?: Stored[T][] } {
  const tables = groupBy(records, ({ table }) => table);
  return Object.fromEntries(
    Array.from(tables, ([table, filed]) => [table, filed.map(({ record }) => record)]),
  );
}
