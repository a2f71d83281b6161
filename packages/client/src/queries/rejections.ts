import type { ErrorCode, Records, TableName } from "@kratje/schemas";
import { sql } from "../database/kysely.cjs";
import type { DeviceDatabase } from "../database/tables";
import { readQueued } from "../sync/outbox";
import { readById } from "./records";

export interface RejectedChange {
  seq: number;
  table: TableName;
  code: ErrorCode;
  /** The beer or group that the change belongs to. */
  subject: { table: "beers" | "groups"; id: string; name: string } | null;
}

async function subjectOf(
  db: DeviceDatabase,
  record: Records[TableName] | undefined,
): Promise<RejectedChange["subject"]> {
  if (!record) return null;
  if ("name" in record)
    return { table: "list" in record ? "beers" : "groups", id: record.id, name: record.name };
  const [parent] = await ("beer_id" in record
    ? readById(db, "beers", [record.beer_id])
    : readById(db, "batches", [record.batch_id]));
  return subjectOf(db, parent);
}

export async function readRejected(db: DeviceDatabase, limit: number): Promise<RejectedChange[]> {
  const marks = await db
    .selectFrom("outbox")
    .select(["seq", "table_name as table", "rejection as code"])
    .where("rejection", "is not", null)
    .$narrowType<{ code: ErrorCode }>()
    .limit(limit)
    .execute();

  const changes: RejectedChange[] = [];
  for (const mark of marks) {
    const [queued] = await readQueued(db, mark.table, sql`seq = ${mark.seq}`);
    changes.push({ ...mark, subject: await subjectOf(db, queued?.record) });
  }
  return changes;
}
