import { Refusal } from "@kratje/schemas";
import type { SqlConnection } from "./connection";
import { deviceDialect } from "./dialect";
import { Kysely, sql } from "./kysely.cjs";
import * as collection from "./migrations/001-collection";
import type { DeviceDatabase, DeviceTables } from "./tables";

/** A migration's place in this list is the format version that it leads to. */
const MIGRATIONS = [collection];

async function migrate(db: DeviceDatabase): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  const version = rows[0]?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new Refusal("database_too_new");
  if (version === MIGRATIONS.length) return;

  const statements = MIGRATIONS.slice(version).flatMap((migration) => migration.statements);
  await db.transaction().execute(async (transaction) => {
    for (const statement of [...statements, `pragma user_version = ${MIGRATIONS.length}`]) {
      await sql.raw(statement).execute(transaction);
    }
  });
}

/** Brings the database up to date. One that won't open is closed again and left as it was. */
export async function openDeviceDatabase(sqlite: SqlConnection): Promise<DeviceDatabase> {
  const db = new Kysely<DeviceTables>({ dialect: deviceDialect(sqlite) });
  try {
    // After Android recreates the app, the connection from before may still be finishing a write.
    await sql`pragma busy_timeout = 5000`.execute(db);
    await sql`pragma page_size = 16384`.execute(db);
    await sql`pragma journal_mode = wal`.execute(db);
    // "Saved" has to outlast a battery that dies a moment later.
    await sql`pragma synchronous = full`.execute(db);
    // An erased collection must not linger in the file's free pages.
    await sql`pragma secure_delete = on`.execute(db);
    // Room for a large sync or import to touch every index page without going back to the disk.
    await sql`pragma cache_size = -32000`.execute(db);
    await sql`pragma temp_store = memory`.execute(db);
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
