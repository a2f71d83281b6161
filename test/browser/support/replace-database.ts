import { expect, type Page } from "@playwright/test";
import type { MemorySqlite } from "../../support/memory-sqlite";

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

/** Closes the app, which must have opened its database, and puts `sqlite` in that one's place. */
export async function replaceDatabase(page: Page, sqlite: MemorySqlite): Promise<void> {
  const file = Buffer.from(sqlite.toFile()).toString("base64");
  await page.route(EMPTY_PAGE, (route) => route.fulfill({ contentType: "text/html", body: "" }));
  await page.goto(EMPTY_PAGE);
  await page.unroute(EMPTY_PAGE);
  // The app's worker holds the file for a moment after its page is gone.
  await expect(() => page.evaluate(overwriteDatabase, file)).toPass({
    timeout: RELEASE_TIMEOUT_MS,
  });
}
