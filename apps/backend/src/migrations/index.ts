import { type Migration, Migrator } from "kysely";
import type { Database } from "../schema/tables";
import * as accounts from "./001-accounts";
import * as collections from "./002-collections";
import * as catalog from "./003-catalog";
import * as trades from "./004-trades";
import * as sharing from "./005-sharing";
import * as collectionSize from "./006-collection-size";

const MIGRATIONS: Record<string, Migration> = {
  "001-accounts": accounts,
  "002-collections": collections,
  "003-catalog": catalog,
  "004-trades": trades,
  "005-sharing": sharing,
  "006-collection-size": collectionSize,
};

/** Safe for several processes at once: Kysely holds an advisory lock while it migrates. */
export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
