import { type FiledRecord, parentOf } from "@kratje/rules/stored-records";
import { LIMITS } from "@kratje/schemas";
import { sql } from "kysely";
import type { Database } from "../schema/tables";

const MODES = {
  add: { admitted: sql`bytes < ${LIMITS.collectionBytes}`, ifHeld: sql`do nothing` },
  overwrite: {
    admitted: sql`true`,
    ifHeld: sql`do update set
      parent_id = excluded.parent_id, revision = excluded.revision, data = excluded.data`,
  },
};

/**
 * Takes revisions and writes the records in one statement, and says how many it wrote. The user's
 * row stays locked until the commit, so revisions become visible in order and no pull skips one.
 */
export async function writeRecords(
  db: Database,
  userId: string,
  records: readonly FiledRecord[],
  mode: keyof typeof MODES,
): Promise<number> {
  if (records.length === 0) return 0;
  const rows = records.map(({ table, key, record }, index) => ({
    table_name: table,
    key,
    parent_id: parentOf(record),
    from_last: records.length - 1 - index,
    data: record,
  }));

  const { admitted, ifHeld } = MODES[mode];
  const { numAffectedRows } = await sql`
    with owner as (
      update users set revision = revision + ${rows.length}
      where id = ${userId} and ${admitted}
      returning id, revision
    )
    insert into records (user_id, table_name, key, parent_id, revision, data)
    select owner.id, table_name, key, parent_id, owner.revision - from_last, data
    from owner, jsonb_to_recordset(${JSON.stringify(rows)})
      as written (table_name text, key text, parent_id uuid, from_last integer, data jsonb)
    on conflict (user_id, table_name, key) ${ifHeld}
  `.execute(db);
  return Number(numAffectedRows);
}
