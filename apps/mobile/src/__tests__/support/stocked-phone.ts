import { readCollection } from "@kratje/client/queries/records";
import { openTestCellar, stockBeer } from "@kratje/test/support/cellar-samples";
import { openMemorySqlite } from "@kratje/test/support/memory-sqlite";

/** A database with one beer and its batch, to hand to `launchApp`. */
export async function stockedPhone(beer?, batch?) {
  const sqlite = await openMemorySqlite();
  const cellar = await openTestCellar(sqlite);
  return {
    ...(await stockBeer(cellar, beer, batch)),
    sqlite,
    cellar,
    openDatabase: async () => sqlite,
    stored: () => cellar.read(readCollection),
  };
}
