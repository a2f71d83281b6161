import { groupBy } from "@kratje/rules/arrays";
import { compareEntries, replayCounts } from "@kratje/rules/counts";
import type { Holding } from "@kratje/rules/holding";
import { beerShows } from "@kratje/rules/visibility";
import type { Queries } from "../store/store";
import { ledgerOf } from "./collection.controller";

/** Those of the beers that show in the user's collection, with their counts. */
export async function holdingsOf(
  queries: Queries,
  userId: string,
  beerIds: readonly string[],
): Promise<Holding[]> {
  const beers = await queries.records.find(userId, "beers", beerIds);
  const stored = await queries.records.childrenOf(userId, "batches", beerIds);
  const batchIds = stored.map(({ id }) => id);
  const batchesByBeer = groupBy(stored, (batch) => batch.beer_id);
  const ledger = groupBy(await ledgerOf(queries, userId, batchIds), (entry) => entry.batch_id);

  return Array.from(beers.values(), (beer): Holding => {
    const batches = batchesByBeer.get(beer.id) ?? [];
    const entries = batches.flatMap(({ id }) => ledger.get(id) ?? []).sort(compareEntries);
    const counts = replayCounts(entries);
    return {
      beer,
      batches: batches.map((batch) => ({ ...batch, count: counts.get(batch.id) ?? 0 })),
      lastEntryAt: entries.at(-1)?.at ?? null,
    };
  }).filter(({ beer, batches }) => beerShows(beer, batches));
}
