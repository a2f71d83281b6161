import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  // Every kind of record shares one table, so a pull is one index range and a push one statement.
  await db.schema
    .createTable("records")
    .addColumn("user_id", "uuid", (column) =>
      column.notNull().references("users.id").onDelete("cascade"),
    )
    .addColumn("table_name", sql`text collate "C"`, (column) => column.notNull())
    .addColumn("key", sql`text collate "C"`, (column) => column.notNull())
    // No foreign key, because a child can arrive before its parent.
    .addColumn("parent_id", "uuid")
    .addColumn("revision", "bigint", (column) => column.notNull())
    .addColumn("data", "jsonb", (column) => column.notNull())
    .addColumn("bytes", "integer", (column) =>
      column.generatedAlwaysAs(sql`octet_length(data::text)`).stored(),
    )
    .addPrimaryKeyConstraint("records_by_key", ["user_id", "table_name", "key"])
    .addUniqueConstraint("records_by_revision", ["user_id", "revision"])
    .execute();
  await db.schema
    .createIndex("records_by_parent")
    .on("records")
    .columns(["user_id", "table_name", "parent_id"])
    .where("parent_id", "is not", null)
    .execute();

  await db.schema
    .createTable("sync_epoch")
    .addColumn("epoch", "uuid", (column) => column.primaryKey())
    .execute();
  await sql`insert into sync_epoch values (gen_random_uuid())`.execute(db);
}
