import { type Expression, sql } from "kysely";
import { randomUUID } from "node:crypto";
import type { Database } from "../schema/tables";

const ROWS_PER_PART = 2000;

export type Visit<Row> = (part: Row[]) => void | Promise<void>;

/** Hands over a query's rows a part at a time, however many there are. Needs a transaction. */
export async function scan<Row>(
  db: Database,
  query: Expression<Row>,
  visit: Visit<Row>,
): Promise<void> {
  // Or PostgreSQL plans for the first rows only, and may walk through other users' rows for them.
  await sql`set local cursor_tuple_fraction = 1`.execute(db);
  // In SQL, since pg-cursor would keep the connection from the queries that `visit` makes.
  const cursor = sql.id(randomUUID());
  await sql`declare ${cursor} no scroll cursor for ${query}`.execute(db);
  for (let more = true; more;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(ROWS_PER_PART)} from ${cursor}`.execute(db);
    await visit(rows);
    more = rows.length === ROWS_PER_PART;
  }
  await sql`close ${cursor}`.execute(db);
}
