import { readListing } from "@kratje/client/queries/listing";
import type { ListedBeer } from "@kratje/rules/listing";
import { type Collection, TABLES } from "@kratje/schemas";
import { expect, type Page } from "@playwright/test";
import { openTestCellar } from "../../support/cellar-samples";
import { openMemorySqlite } from "../../support/memory-sqlite";

const EMPTY_PAGE = "/empty.html";
const RELEASE_TIMEOUT_MS = 30_000;

/** Runs in the page. The app's files have random names and a preamble, so it goes by content. */
async function overwriteDatabase(base64: string): Promise<void> {
  const entries: FileSystemHandle[] = [await navigator.storage.getDirectory()];
  for (const entry of entries) {
    if (entry instanceof FileSystemDirectoryHandle) {
      for await (const child of entry.values()) entries.push(child);
    } else if (entry instanceof FileSystemFileHandle) {
      const head = await (await entry.getFile()).slice(0, 65_536).arrayBuffer();
      const start = new TextDecoder("latin1").decode(head).indexOf("SQLite format 3\0");
      if (start < 0) continue;
      const file = await entry.createWritable();
      const database = await (await fetch(`data:;base64,${base64}`)).arrayBuffer();
      await file.write(head.slice(0, start));
      await file.write(database);
      return file.close();
    }
  }
  throw new Error("The app has made no database to overwrite.");
}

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
  const file = Buffer.from(sqlite.toFile()).toString("base64");

  await openApp(page);
  await page.route(EMPTY_PAGE, (route) => route.fulfill({ contentType: "text/html", body: "" }));
  await page.goto(EMPTY_PAGE);
  await page.unroute(EMPTY_PAGE);
  // The app's worker holds the file for a moment after its page is gone.
  await expect(() => page.evaluate(overwriteDatabase, file)).toPass({
    timeout: RELEASE_TIMEOUT_MS,
  });
  await openApp(page);
  return listing;
}
