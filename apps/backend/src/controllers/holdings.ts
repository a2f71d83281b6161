import { groupBy, idsOf, inChunks } from "@kratje/rules/arrays";
import { withCounts } from "@kratje/rules/counts";
import type { Holding } from "@kratje/rules/holding";
import { beerShows } from "@kratje/rules/visibility";
import type { Queries } from "../store/store";
import { inPortions, replayLedger } from "./counting";

/** Keeps the notes of many beers from being in memory all at once. */
const BEERS_PER_READ = 500;

async function readPortion(
  queries: Queries,
  userId: string,
  beerIds: string[],
): Promise<Holding[]> {
  const beers = await queries.records.find(userId, "beers", beerIds);
  const stored = await queries.holdings.batchesWithoutNotes(userId, beerIds);
  const batchIds = idsOf(stored);
  const batchesByBeer = groupBy(stored, (batch) => batch.beer_id);
  const { counts, lastStamps } = await replayLedger(queries, userId, batchIds);

  return Array.from(beers.values(), (beer): Holding => {
    const batches = batchesByBeer.get(beer.id) ?? [];
    const stamps = batches.flatMap(({ id }) => lastStamps.get(id) ?? []);
    return {
      beer,
      batches: withCounts(batches, counts),
      lastEntryAt: stamps.sort().at(-1) ?? null,
    };
  }).filter(({ beer, batches }) => beerShows(beer, batches));
}

/**
 * Those of the beers that show in the user's collection, with their counts. Together they may not
 * fit in memory, so the caller keeps only what it needs of each.
 */
export async function* holdingsOf(
  queries: Queries,
  userId: string,
  beerIds: readonly string[],
): AsyncGenerator<Holding> {
  for (const chunk of inChunks(beerIds, BEERS_PER_READ)) {
    for (const portion of await inPortions(queries, userId, chunk)) {
      yield* await readPortion(queries, userId, portion);
    }
  }
}
