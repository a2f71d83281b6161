import { groupBy } from "@kratje/rules/arrays";
import {
  addsBeer,
  beerGainingBatch,
  surplusBatches,
  surplusBeers,
  surplusGrowth,
} from "@kratje/rules/collection-limits";
import { type MergedRecord, mergePush } from "@kratje/rules/merge-push";
import type { FiledRecord } from "@kratje/rules/stored-records";
import type { ErrorCode, Rejection } from "@kratje/schemas";
import type { Queries } from "../store/store";
import type { User } from "../store/users.store";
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

/** The records that don't fit, each with the limit that it meets. */
async function pastLimits(
  { records, holdings }: Queries,
  user: User,
  merged: readonly MergedRecord[],
): Promise<Map<MergedRecord, ErrorCode>> {
  const beersHeld = merged.some(addsBeer) ? await records.countUndeleted(user.id, "beers") : 0;
  const gaining = merged.flatMap((filed) => beerGainingBatch(filed) ?? []);
  const batchesHeld = await holdings.countBatches(user.id, gaining);

  const refused = (code: ErrorCode, surplus: MergedRecord[]) =>
    surplus.map((filed) => [filed, code] as const);
  return new Map([
    ...refused("too_many_beers", surplusBeers(merged, beersHeld)),
    ...refused("too_many_batches", surplusBatches(merged, batchesHeld)),
    ...refused("collection_full", surplusGrowth(merged, user.bytes)),
  ]);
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
  const user = await lockUser(transaction, userId);
  const merged = mergePush(incoming, await heldCopies(transaction, userId, incoming));
  const surplus = await pastLimits(transaction, user, merged);
  const kept = merged.filter((filed) => !surplus.has(filed));
  await transaction.records.put(userId, kept);
  return Array.from(surplus, ([{ table, key }, code]) => ({ table, id: key, code }));
}
