import { inChunks } from "@kratje/rules/arrays";
import { replayCounts, withCounts } from "@kratje/rules/counts";
import type { ListedBeer } from "@kratje/rules/listing";
import type { Batch } from "@kratje/schemas";
import { anyOf, readRows, upsertRows } from "../database/bulk";
import { sql } from "../database/kysely.cjs";
import type { DeviceDatabase } from "../database/tables";
import { listBeers } from "../queries/listing";
import { readBatchesOf, readLedgerOf } from "../queries/records";

export interface ListingChange {
  /** Beers that are new to the lists or have changed. */
  listed: ListedBeer[];
  /** Ids of beers that no longer show. */
  unlisted: string[];
}

// The screen gets its turn between one chunk and the next.
const BEERS_AT_A_TIME = 1000;

async function recount(db: DeviceDatabase, beerIds: string[]): Promise<Batch[]> {
  const cached = await readBatchesOf(db, beerIds);
  const batches = withCounts(cached, replayCounts(await readLedgerOf(db, cached)));
  const changed = batches.filter((batch, index) => batch.count !== cached[index]?.count);
  if (changed.length > 0) {
    const byId = JSON.stringify(Object.fromEntries(changed.map(({ id, count }) => [id, count])));
    await sql`update batches set count = recounted.value
      from json_each(${byId}) as recounted where batches.id = recounted.key`.execute(db);
  }
  return batches;
}

async function beerIdsOf(db: DeviceDatabase, batchIds: Set<string>): Promise<string[]> {
  if (batchIds.size === 0) return [];
  const query = db.selectFrom("batches").select("beer_id").where("id", "in", anyOf(batchIds));
  return (await readRows(db, ["beer_id"], query)).map((batch) => batch.beer_id);
}

/** Brings the counts and listings of the touched beers in line with their records. */
export async function settle(
  db: DeviceDatabase,
  touched: { beerIds: Set<string>; batchIds: Set<string> },
): Promise<ListingChange> {
  const unlisted = new Set([...touched.beerIds, ...(await beerIdsOf(db, touched.batchIds))]);
  const listed: ListedBeer[] = [];
  for (const ids of inChunks([...unlisted], BEERS_AT_A_TIME)) {
    const beers = await listBeers(db, ids, await recount(db, ids));
    await upsertRows(
      db,
      "listings",
      beers.map(({ id, list, sort_key, bottles }) => ({ id, list, sort_key, bottles })),
    );
    for (const { id } of beers) unlisted.delete(id);
    listed.push(...beers);
  }
  if (unlisted.size > 0)
    await db.deleteFrom("listings").where("id", "in", anyOf(unlisted)).execute();
  return { listed, unlisted: [...unlisted] };
}
