import type { ColumnDefinitionBuilder, Kysely } from "kysely";

const party = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.references("users.id");

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("trades")
    .addColumn("id", "uuid", (column) => column.primaryKey())
    .addColumn("code", "text", (column) => column.notNull().unique())
    .addColumn("state", "text", (column) => column.notNull())
    .addColumn("from_user", "uuid", party)
    .addColumn("to_user", "uuid", party)
    .addColumn("offered", "jsonb", (column) => column.notNull())
    .addColumn("returned", "jsonb", (column) => column.notNull())
    .addColumn("check_number", "text")
    .addColumn("stock_short", "boolean", (column) => column.notNull())
    .addColumn("expires_at", "timestamptz", (column) => column.notNull())
    .execute();
  await db.schema.createIndex("trades_by_offerer").on("trades").column("from_user").execute();
  await db.schema.createIndex("trades_by_receiver").on("trades").column("to_user").execute();
  await db.schema.createIndex("trades_by_expiry").on("trades").column("expires_at").execute();
}
