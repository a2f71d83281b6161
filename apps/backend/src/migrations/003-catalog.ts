import { type ColumnDefinitionBuilder, type CreateTableBuilder, type Kysely, sql } from "kysely";

const PLAIN_TEXT = sql`text collate "C"`;

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
const anonymisable = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.references("users.id").onDelete("set null");

function entryColumns(table: CreateTableBuilder<string>): CreateTableBuilder<string, string> {
  return table
    .addColumn("id", "uuid", required)
    .addColumn("barcode", PLAIN_TEXT, required)
    .addColumn("name", "text", required)
    .addColumn("brewery", "text")
    .addColumn("style", "text")
    .addColumn("abv", "double precision")
    .addColumn("version", "integer", required)
    .addColumn("updated_at", "timestamptz", required);
}

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("catalog_entries")
    .$call(entryColumns)
    .addColumn("phrase", PLAIN_TEXT, required)
    .addColumn("words", sql`tsvector`, required)
    .addPrimaryKeyConstraint("catalog_by_id", ["id"])
    .addUniqueConstraint("catalog_by_barcode", ["barcode"])
    .execute();
  await schema
    .createIndex("catalog_by_phrase")
    .on("catalog_entries")
    .columns(["phrase", "barcode"])
    .execute();
  await schema
    .createIndex("catalog_by_word")
    .on("catalog_entries")
    .using("gin")
    .column("words")
    .execute();

  // No foreign key to the entry: its history stays when a revert removes it.
  await schema
    .createTable("catalog_versions")
    .$call(entryColumns)
    .addColumn("updated_by", "uuid", anonymisable)
    .addColumn("standing", "boolean", required)
    .addPrimaryKeyConstraint("versions_by_entry", ["id", "version"])
    .execute();
  await schema
    .createIndex("versions_by_user")
    .on("catalog_versions")
    .column("updated_by")
    .execute();

  await schema
    .createTable("contributions")
    .addColumn("id", "uuid", (column) => column.primaryKey())
    .addColumn("catalog_id", "uuid", required)
    .addColumn("user_id", "uuid", anonymisable)
    .addColumn("version", "integer", required)
    .addColumn("kind", "text", required)
    .addColumn("status", "text", required)
    .addColumn("created_at", "timestamptz", required)
    .addUniqueConstraint("contributions_by_entry", ["catalog_id", "version"])
    .execute();
  await schema
    .createIndex("contributions_by_user")
    .on("contributions")
    .columns(["user_id", "status"])
    .execute();
  await schema
    .createIndex("contributions_pending")
    .on("contributions")
    .column("created_at")
    .where(sql<boolean>`status = 'pending' and user_id is not null`)
    .execute();

  await schema
    .createTable("profiles")
    .addColumn("user_id", "uuid", (column) =>
      column.primaryKey().references("users.id").onDelete("cascade"),
    )
    .addColumn("display_name", "text")
    .addColumn("name_key", PLAIN_TEXT, (column) => column.unique())
    .addColumn("on_wall", "boolean", (column) => column.notNull().defaultTo(false))
    .addColumn("caps", "integer", (column) => column.notNull().defaultTo(0))
    .execute();
  // In the Wall's own order, so that reading it touches a hundred rows however many there are.
  await schema
    .createIndex("profiles_on_wall")
    .on("profiles")
    .columns(["caps desc", "name_key"])
    .where(sql<boolean>`on_wall and name_key is not null`)
    .execute();
}
