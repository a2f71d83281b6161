import { compareText } from "@kratje/rules/arrays";
import { compareBatches } from "@kratje/rules/batch-order";
import { batchShows, beerShows, isLive } from "@kratje/rules/visibility";
import type { Batch, Beer, Group, Tasting } from "@kratje/schemas";
import type { DeviceDatabase } from "../database/tables";
import { readGroupsOf } from "./groups";
import { readBatchesOf, readById, readWhere } from "./records";

export interface BeerInFull {
  beer: Beer;
  batches: Batch[];
  groups: Group[];
  /** Newest first. */
  tastings: Tasting[];
}

/** Null for a beer that doesn't show. */
export async function readBeer(db: DeviceDatabase, id: string): Promise<BeerInFull | null> {
  const [beer] = await readById(db, "beers", [id]);
  const batches = await readBatchesOf(db, [id]);
  if (!beer || !beerShows(beer, batches)) return null;
  const tastings = await readWhere(db, "tastings", "beer_id", [id]);
  return {
    beer,
    tastings: tastings.filter(isLive).sort((a, b) => compareText(b.at, a.at)),
    batches: batches.filter(batchShows).sort(compareBatches),
    groups: await readGroupsOf(db, id),
  };
}
