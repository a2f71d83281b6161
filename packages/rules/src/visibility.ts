import type { Batch, Beer, Collection } from "@kratje/schemas";
import { groupBy } from "./arrays";

type BatchState = Pick<Batch, "deleted" | "count">;

export function isLive({ deleted }: { deleted: boolean }): boolean {
  return !deleted;
}

/** A delete on one device must not hide bottles that another device has added. */
export function batchShows(batch: BatchState): boolean {
  return !batch.deleted || batch.count > 0;
}

export function beerShows(beer: Pick<Beer, "deleted">, batches: readonly BatchState[]): boolean {
  return !beer.deleted || batches.some(batchShows);
}

export function shownBeers({ beers, batches }: Pick<Collection, "beers" | "batches">): Beer[] {
  const batchesByBeer = groupBy(batches, (batch) => batch.beer_id);
  return beers.filter((beer) => beerShows(beer, batchesByBeer.get(beer.id) ?? []));
}
