import { type Migration, Migrator } from "kysely";
import type { Database } from "../schema/tables";
import * as accounts from "./001-accounts";
import * as collections from "./002-collections";

const MIGRATIONS: Record<string, Migration> = {
  "001-accounts": accounts,
  "002-collections": collections,
};

/** Safe for several processes at once: Kysely holds an advisory lock while it migrates. */
export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
