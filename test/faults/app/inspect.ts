import { readCollection } from "@kratje/client/queries/records";
import { readQueueSize } from "@kratje/client/sync/outbox";
import { replayCounts, totalBottles } from "@kratje/rules/counts";
import assert from "node:assert/strict";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { openTestCellar } from "../../support/cellar-samples";
import { openMemorySqlite } from "../../support/memory-sqlite";
import type { Launch, Phone } from "./phone";

export interface Contents {
  beers: number;
  bottles: number;
}

/** The app's files have random names and a preamble, so this goes by content. */
async function databaseIn(profile: string): Promise<Buffer> {
  const storage = join(profile, "Default", "File System");
  for (const entry of await readdir(storage, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    const bytes = await readFile(join(entry.parentPath, entry.name));
    const start = bytes.indexOf("SQLite format 3\0");
    if (start >= 0) return bytes.subarray(start);
  }
  throw new Error("The app has no database.");
}

/** Opens a guest's app, and checks that its file is sound and agrees with itself and the screen. */
export async function inspect({ profile }: Phone, { app }: Launch): Promise<Contents> {
  await app.page.goto("/");
  await app.page.getByRole("searchbox").waitFor();

  const sqlite = await openMemorySqlite(await databaseIn(profile));
  assert.deepEqual(await sqlite.query("pragma integrity_check(3)", []), [
    { integrity_check: "ok" },
  ]);
  const cellar = await openTestCellar(sqlite);
  const collection = await cellar.read(readCollection);
  const { beers, batches, consumptions, adjustments } = collection;

  const { waiting } = await cellar.read(readQueueSize);
  assert.equal(waiting, Object.values(collection).flat().length, "A record won't be pushed.");
  const counts = replayCounts([...consumptions, ...adjustments]);
  assert(
    batches.every(({ id, count }) => count === counts.get(id)),
    "A count is not its ledger's.",
  );
  await app.tab(`Stock ${beers.length.toLocaleString("en")}`).waitFor();
  return { beers: beers.length, bottles: totalBottles(batches) };
}
