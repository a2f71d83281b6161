import { type Kysely, sql } from "kysely";

// A group's record is the only place that holds its codes, so no copy can outlive a revocation.
export async function up(db: Kysely<unknown>): Promise<void> {
  for (const field of ["invite_code", "public_slug"]) {
    const key = sql`(data ->> ${sql.lit(field)})`;
    await db.schema
      .createIndex(`groups_by_${field}`)
      .unique()
      .on("records")
      .expression(key)
      .where(sql<boolean>`table_name = 'groups' and ${key} is not null`)
      .execute();
  }
}
