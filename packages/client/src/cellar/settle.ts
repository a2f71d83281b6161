import { groupBy } from "@kratje/rules/arrays";
import { replayCounts, totalBottles } from "@kratje/rules/counts";
import { sortKey } from "@kratje/rules/text";
import { beerShows } from "@kratje/rules/visibility";
import type { Batch } from "@kratje/schemas";
import { anyOf, upsertRows } from "../database/bulk";
import { sql } from "../database/kysely.cjs";
import type { DeviceDatabase } from "../database/tables";
import { type ListedBeer, toListedBeer } from "../queries/listing";
import { readBatchesOf, readById, readLedgerOf } from "../queries/records";

export interface ListingChange {
  /** Beers that are new to the lists or have changed. */
  listed: ListedBeer[];
  /** Ids of beers that no longer show. */
  unlisted: string[];
}

async function recount(db: DeviceDatabase, beerIds: Set<string>): Promise<Batch[]> {
  const cached = await readBatchesOf(db, beerIds);
  const counts = replayCounts(await readLedgerOf(db, cached));
  const batches = cached.map((batch) => ({ ...batch, count: counts.get(batch.id) ?? 0 }));
  const changed = batches.filter((batch, index) => batch.count !== cached[index]?.count);
  if (changed.length > 0) {
    const byId = JSON.stringify(Object.fromEntries(changed.map(({ id, count }) => [id, count])));
    await sql`update batches set count = recounted.value
      from json_each(${byId}) as recounted where batches.id = recounted.key`.execute(db);
  }
  return batches;
}

/** Brings the counts and listings of the touched beers in line with their records. */
export async function settle(
  db: DeviceDatabase,
  touched: { beerIds: Set<string>; batchIds: Set<string> },
): Promise<ListingChange> {
  const change: ListingChange = { listed: [], unlisted: [] };
  const beerIds = new Set(touched.beerIds);
  for (const batch of await readById(db, "batches", [...touched.batchIds]))
    beerIds.add(batch.beer_id);
  if (beerIds.size === 0) return change;

  const batchesByBeer = groupBy(await recount(db, beerIds), (batch) => batch.beer_id);
  for (const beer of await readById(db, "beers", [...beerIds])) {
    const batches = batchesByBeer.get(beer.id) ?? [];
    if (beerShows(beer, batches)) {
      change.listed.push(
        toListedBeer({ ...beer, sort_key: sortKey(beer.name), bottles: totalBottles(batches) }),
      );
      beerIds.delete(beer.id);
    }
  }
  change.unlisted = [...beerIds];

  const listings = change.listed.map(({ id, list, sort_key, bottles }) => ({
    id,
    list,
    sort_key,
    bottles,
  }));
  await upsertRows(db, "listings", listings);
  if (change.unlisted.length > 0) {
    await db.deleteFrom("listings").where("id", "in", anyOf(change.unlisted)).execute();
  }
  return change;
}
