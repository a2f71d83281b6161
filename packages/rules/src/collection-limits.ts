import { LIMITS } from "@kratje/schemas";
import { groupBy } from "./arrays";
import type { MergedRecord } from "./merge-push";
import { parentOf } from "./stored-records";

type Merged = readonly MergedRecord[];

/** What keeping a record does to the number of beers: 1, 0 or -1. */
function beersAdded({ table, record, held }: MergedRecord): number {
  return table === "beers" ? Number(!record.deleted) - Number(held?.deleted === false) : 0;
}

export function addsBeer(merged: MergedRecord): boolean {
  return beersAdded(merged) > 0;
}

/** The new beers that don't fit. Beers deleted in the same push make room. */
export function surplusBeers(merged: Merged, beersHeld: number): MergedRecord[] {
  const freed = merged.filter((filed) => beersAdded(filed) < 0).length;
  return merged.filter(addsBeer).slice(Math.max(LIMITS.beers - beersHeld + freed, 0));
}

/** The beer that has one batch more if this record is kept. */
export function beerGainingBatch({ table, record, held }: MergedRecord): string | null {
  const beerId = table === "batches" ? parentOf(record) : null;
  return held && parentOf(held) === beerId ? null : beerId;
}

export function surplusBatches(
  merged: Merged,
  batchesHeld: ReadonlyMap<string, number>,
): MergedRecord[] {
  return [...groupBy(merged, beerGainingBatch)].flatMap(([beerId, gained]) =>
    beerId ? gained.slice(Math.max(LIMITS.batchesPerBeer - (batchesHeld.get(beerId) ?? 0), 0)) : [],
  );
}

/** A full collection still takes the changes that don't make it larger, such as a delete. */
export function surplusGrowth(merged: Merged, bytesHeld: number): MergedRecord[] {
  if (bytesHeld < LIMITS.collectionBytes) return [];
  return merged.filter(
    ({ record, held }) => !held || JSON.stringify(record).length > JSON.stringify(held).length,
  );
}
