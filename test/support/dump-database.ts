import type { Database } from "@kratje/backend/schema/tables";
import { sql } from "kysely";

/** Every row of every table as a line of text, to search for what must not be stored. */
export async function dumpDatabase(db: Database): Promise<string> {
  const lines: string[] = [];
  for (const { name } of await db.introspection.getTables()) {
    const query = sql<{
      line: string;
    }>`select t::text as line from ${sql.table(name)} t order by 1`;
    for (const { line } of (await query.execute(db)).rows) lines.push(`${name} ${line}`);
  }
  return lines.join("\n");
}
