import { resolve } from "node:path";
import { connectDatabase } from "./database";
import { exitWith } from "./exit-with";
import { migrate } from "./migrations";
import { databaseSettings, readSettings } from "./settings";
import { postgresStore } from "./store/postgres-store";
import type { Store } from "./store/store";

/** npm runs a script from the project's root, wherever it was typed. */
export function pathAsTyped(file: string): string {
  return resolve(process.env.INIT_CWD ?? "", file);
}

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
