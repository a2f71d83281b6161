import { readListing } from "@kratje/client/queries/listing";
import type { ListedBeer } from "@kratje/rules/listing";
import { type Collection, TABLES } from "@kratje/schemas";
import type { Page } from "@playwright/test";
import { openTestCellar } from "../../support/cellar-samples";
import { openMemorySqlite } from "../../support/memory-sqlite";
import { replaceDatabase } from "./replace-database";

async function openApp(page: Page): Promise<void> {
  await page.goto("/");
  await page.getByRole("searchbox").waitFor();
}

/**
 * Replaces all that the app holds with `collection`, and reopens the app on the lists. "save" also
 * queues it for a push. Returns the beers as the lists order them.
 */
export async function seedCollection(
  page: Page,
  collection: Collection,
  how: "store" | "save" = "store",
): Promise<ListedBeer[]> {
  const sqlite = await openMemorySqlite();
  const cellar = await openTestCellar(sqlite);
  await cellar.write(async (edit) => {
    for (const table of TABLES) await edit[how](table, collection[table]);
  });
  const listing = await cellar.read((db) => readListing(db, { limit: collection.beers.length }));

  await openApp(page);
  await replaceDatabase(page, sqlite);
  await openApp(page);
  return listing;
}
