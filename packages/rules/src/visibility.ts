import type { Batch, Beer } from "@kratje/schemas";

type BatchState = Pick<Batch, "deleted" | "count">;

/** A delete on one device must not hide bottles that another device has added. */
export function batchShows(batch: BatchState): boolean {
  return !batch.deleted || batch.count > 0;
}

export function beerShows(beer: Pick<Beer, "deleted">, batches: readonly BatchState[]): boolean {
  return !beer.deleted || batches.some(batchShows);
}
