import {
  type Adjustment,
  type Beer,
  type Collection,
  type Records,
  type TableName,
  TABLES,
} from "@kratje/schemas";
import { idsOf } from "../arrays";
import { replayCounts, totalBottles, withCounts } from "../counts";
import { MINUTE_MS } from "../durations";
import { mergeRecord } from "../merge";
import { forEachPaced, giveWay } from "../pace";
import { recordKey } from "../record-key";
import { batchShows, isLive, shownBeers } from "../visibility";
import { checkRoom } from "./check-room";

type AnyRecord = Records[TableName];

export interface RestorePlan {
  /** What the file holds, as the app would show it. */
  contents: { beers: number; bottles: number; tastings: number; groups: number };
  /** The records that the device lacks, or has an earlier copy of. */
  changes: Collection;
  newBeers: number;
  /** Beers that the device shows, and that the file knows were deleted later. */
  leavingBeers: number;
  /** Beers that show in the file, and were deleted after it was made. */
  deletedSince: Beer[];
  /** The entries that emptied those beers. */
  removals: Adjustment[];
}

/** A count is only a cache, so the file's is never believed. */
export function recounted(collection: Collection): Collection {
  const counts = replayCounts([...collection.consumptions, ...collection.adjustments]);
  return { ...collection, batches: withCounts(collection.batches, counts) };
}

const shownIds = (collection: Collection): Set<string> => new Set(idsOf(shownBeers(collection)));

async function merge(
  file: Collection,
  device: Collection,
): Promise<Record<"merged" | "changes", Collection>> {
  const merged: Record<string, AnyRecord[]> = {};
  const changes: Record<string, AnyRecord[]> = {};
  for (const table of TABLES) {
    const records = new Map<string, AnyRecord>(
      device[table].map((held) => [recordKey(held), held]),
    );
    const changed: AnyRecord[] = (changes[table] = []);
    await forEachPaced<AnyRecord>(file[table], (copy) => {
      const held = records.get(recordKey(copy));
      const record = held ? mergeRecord(copy, held) : copy;
      if (record === held) return;
      records.set(recordKey(record), record);
      changed.push(record);
    });
    merged[table] = [...records.values()];
  }
  return { merged: recounted(merged as Collection), changes: changes as Collection };
}

/** The removals of the batches that show in the file, and of later ones that went with their beer. */
function removalsOf(beers: readonly Beer[], file: Collection, merged: Collection): Adjustment[] {
  const deletedAt = new Map(beers.map((beer) => [beer.id, Date.parse(beer.updated_at)]));
  const showsInFile = new Map(file.batches.map((batch) => [batch.id, batchShows(batch)]));
  const wanted = new Set<string>();
  for (const { id, beer_id, updated_at } of merged.batches) {
    const moment = deletedAt.get(beer_id);
    if (moment === undefined) continue;
    if (showsInFile.get(id) ?? Date.parse(updated_at) > moment - MINUTE_MS) wanted.add(id);
  }
  return merged.adjustments.filter(
    (entry) => entry.reason === "removed" && !entry.deleted && wanted.has(entry.batch_id),
  );
}

function contentsOf(file: Collection, beerIds: ReadonlySet<string>): RestorePlan["contents"] {
  const stock = new Set(idsOf(file.beers.filter(({ list }) => list === "stock")));
  return {
    beers: beerIds.size,
    bottles: totalBottles(file.batches.filter((batch) => stock.has(batch.beer_id))),
    tastings: file.tastings.filter(isLive).length,
    groups: file.groups.filter(isLive).length,
  };
}

/** Merges an export with the device as a sync would: neither side's later work is lost. */
export async function planRestore(
  exported: Collection,
  device: Collection,
  bringBack: boolean,
): Promise<RestorePlan> {
  const file = recounted(exported);
  const { merged, changes } = await merge(file, device);
  await giveWay();
  const [inFile, before, after] = [shownIds(file), shownIds(device), shownIds(merged)];
  const deletedSince = merged.beers.filter(({ id }) => inFile.has(id) && !after.has(id));
  checkRoom(before.size, after.size + (bringBack ? deletedSince.length : 0));
  await giveWay();

  return {
    contents: contentsOf(file, inFile),
    changes,
    newBeers: [...after].filter((id) => !before.has(id)).length,
    leavingBeers: [...before].filter((id) => !after.has(id)).length,
    deletedSince,
    removals: removalsOf(deletedSince, file, merged),
  };
}

export const countRecords = (collection: Collection): number =>
  TABLES.reduce((sum, table) => sum + collection[table].length, 0);
