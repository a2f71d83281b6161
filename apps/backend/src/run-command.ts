import { connectDatabase } from "./database";
import { exitWith } from "./exit-with";
import { migrate } from "./migrations";
import { databaseSettings, readSettings } from "./settings";
import { postgresStore } from "./store/postgres-store";
import type { Store } from "./store/store";

/** Runs an operator's command on the database at DATABASE_URL, which it migrates first. */
export async function runCommand(
  ifItFails: string,
  work: (store: Store) => Promise<void>,
): Promise<void> {
  try {
    const db = connectDatabase(readSettings(databaseSettings, process.env).DATABASE_URL);
    await migrate(db);
    await work(postgresStore(db));
    await db.destroy();
  } catch (error) {
    exitWith(ifItFails, error);
  }
}
