import { UNSHARED } from "@kratje/rules/merge";
import { type Records, type TableName, TABLES } from "@kratje/schemas";
import type { Expression, SqlBool } from "kysely";
import type { Edit } from "../cellar/edit";
import { readRows } from "../database/bulk";
import { sql } from "../database/kysely.cjs";
import type { DeviceDatabase } from "../database/tables";
import { fieldsOf } from "../queries/records";

export interface QueueSize {
  waiting: number;
  rejected: number;
}

export interface Queued {
  seq: number;
  table: TableName;
  record: Records[TableName];
}

// `recordKey` in SQL, and the way back from a key to its row.
const keyOf = (table: TableName) =>
  table === "group_members" ? sql`group_id || ':' || beer_id` : sql`id`;
const hasKey = (table: TableName) =>
  table === "group_members"
    ? sql`group_id = substr(record_key, 1, 36) and beer_id = substr(record_key, 38)`
    : sql`id = record_key`;

export async function readQueueSize(db: DeviceDatabase): Promise<QueueSize> {
  const { marks, rejected } = await db
    .selectFrom("outbox")
    .select(({ fn }) => [
      fn.countAll<number>().as("marks"),
      fn.count<number>("rejection").as("rejected"),
    ])
    .executeTakeFirstOrThrow();
  return { waiting: marks - rejected, rejected };
}

/** The queued records of a table. The condition may use the record's columns and the mark's. */
export async function readQueued(
  db: DeviceDatabase,
  table: TableName,
  condition: Expression<SqlBool>,
): Promise<Queued[]> {
  // A cross join makes SQLite start from the outbox, which is usually all but empty.
  const query = sql<Records[TableName] & { seq: number }>`
    select seq, record.* from outbox cross join ${sql.table(table)} as record on ${hasKey(table)}
    where table_name = ${table} and ${condition}`;
  const rows = await readRows(db, ["seq", ...fieldsOf(table)], query);
  return rows.map(({ seq, ...record }) => ({ seq, table, record }));
}

/** For a server that has none of this collection, or no longer all of it, and so shares none of it. */
export async function queueEverything(edit: Edit): Promise<void> {
  await edit.db.updateTable("groups").set(UNSHARED).execute();
  edit.touched.tables.add("groups");
  for (const table of TABLES) {
    await sql`replace into outbox (table_name, record_key)
      select ${table}, ${keyOf(table)} from ${sql.table(table)}`.execute(edit.db);
  }
}
