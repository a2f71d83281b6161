import { groupBy } from "@kratje/rules/arrays";
import { replayCounts } from "@kratje/rules/counts";
import { mergePush, withinBeerLimit } from "@kratje/rules/merge-push";
import type { FiledRecord, Stored } from "@kratje/rules/stored-records";
import type { Batch, LedgerEntry, Rejection } from "@kratje/schemas";
import type { Queries } from "../store/store";
import { lockUser } from "./lock-user";

async function heldCopies(
  { records }: Queries,
  userId: string,
  incoming: readonly FiledRecord[],
): Promise<FiledRecord[]> {
  const held: FiledRecord[] = [];
  for (const [table, ofTable] of groupBy(incoming, ({ table }) => table)) {
    const keys = ofTable.map(({ key }) => key);
    for (const [key, record] of await records.find(userId, table, keys)) {
      held.push({ table, key, record });
    }
  }
  return held;
}

/**
 * Merges records into a user's collection, under the user's lock, within the caller's transaction.
 * Where the server's copy wins it still gets a new revision, so that the loser pulls it again.
 */
export async function mergeIntoCollection(
  transaction: Queries,
  userId: string,
  incoming: readonly FiledRecord[],
): Promise<Rejection[]> {
  const { records } = transaction;
  await lockUser(transaction, userId);

  const merged = mergePush(incoming, await heldCopies(transaction, userId, incoming));
  const { kept, rejected } = merged.some(({ beersAdded }) => beersAdded > 0)
    ? withinBeerLimit(merged, await records.countUndeleted(userId, "beers"))
    : { kept: merged, rejected: [] };
  await records.put(userId, kept);
  return rejected;
}

export async function ledgerOf(
  { records }: Queries,
  userId: string,
  batchIds: readonly string[],
): Promise<LedgerEntry[]> {
  return [
    ...(await records.childrenOf(userId, "consumptions", batchIds)),
    ...(await records.childrenOf(userId, "adjustments", batchIds)),
  ];
}

/** Replays the whole ledger of each batch's beer, because a move ties batches together. */
export async function withCounts(
  queries: Queries,
  userId: string,
  batches: readonly Stored["batches"][],
): Promise<Batch[]> {
  const beerIds = [...new Set(batches.map((batch) => batch.beer_id))];
  const batchIds = await queries.records.childKeysOf(userId, "batches", beerIds);
  const counts = replayCounts(await ledgerOf(queries, userId, batchIds));
  return batches.map((batch) => ({ ...batch, count: counts.get(batch.id) ?? 0 }));
}
