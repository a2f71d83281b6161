import { idsOf } from "@kratje/rules/arrays";
import { applyEntry, targetOf, withCounts } from "@kratje/rules/counts";
import type { Stored } from "@kratje/rules/stored-records";
import { type Batch, LIMITS } from "@kratje/schemas";
import type { Queries } from "../store/store";

/** By batch. A batch without entries is absent. */
interface Replay {
  counts: Map<string, number>;
  lastStamps: Map<string, string>;
}

/** Splits beers so that each portion has no more batches than one beer may. */
export async function inPortions(
  { holdings }: Queries,
  userId: string,
  beerIds: readonly string[],
): Promise<string[][]> {
  const batchesHeld = await holdings.countBatches(userId, beerIds);
  const portions: { beerIds: string[]; batches: number }[] = [];
  for (const beerId of new Set(beerIds)) {
    const batches = batchesHeld.get(beerId) ?? 0;
    const last = portions.at(-1);
    if (last && last.batches + batches <= LIMITS.batchesPerBeer) {
      last.beerIds.push(beerId);
      last.batches += batches;
    } else portions.push({ beerIds: [beerId], batches });
  }
  return portions.map((portion) => portion.beerIds);
}

/**
 * Takes all the batches of each beer, because a move ties them together. Its memory grows with the
 * batches, not with their ledger.
 */
export async function replayLedger(
  { holdings }: Queries,
  userId: string,
  batchIds: readonly string[],
): Promise<Replay> {
  const known = new Set(batchIds);
  const replay: Replay = { counts: new Map(), lastStamps: new Map() };
  await holdings.scanLedger(userId, batchIds, (entries) => {
    for (const entry of entries) {
      applyEntry(replay.counts, entry);
      replay.lastStamps.set(entry.batch_id, entry.at);
      // Moves can name any number of batches that never arrive.
      const target = targetOf(entry);
      if (target && !known.has(target)) replay.counts.delete(target);
    }
  });
  return replay;
}

export async function countedBatches(
  queries: Queries,
  userId: string,
  stored: readonly Stored["batches"][],
): Promise<Batch[]> {
  const wanted = new Set(idsOf(stored));
  const counts = new Map<string, number>();
  const beerIds = stored.map((batch) => batch.beer_id);
  for (const portion of await inPortions(queries, userId, beerIds)) {
    const batchIds = await queries.holdings.batchIds(userId, portion);
    for (const [id, count] of (await replayLedger(queries, userId, batchIds)).counts) {
      if (wanted.has(id)) counts.set(id, count);
    }
  }
  return withCounts(stored, counts);
}
