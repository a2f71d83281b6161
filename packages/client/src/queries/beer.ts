import { compareBatches } from "@kratje/rules/batch-order";
import { batchShows, beerShows } from "@kratje/rules/visibility";
import type { Batch, Beer, Group } from "@kratje/schemas";
import type { DeviceDatabase } from "../database/tables";
import { readGroupsOf } from "./groups";
import { readBatchesOf, readById } from "./records";

export interface BeerInFull {
  beer: Beer;
  batches: Batch[];
  groups: Group[];
}

/** Null for a beer that doesn't show. */
export async function readBeer(db: DeviceDatabase, id: string): Promise<BeerInFull | null> {
  const [beer] = await readById(db, "beers", [id]);
  const batches = await readBatchesOf(db, [id]);
  if (!beer || !beerShows(beer, batches)) return null;
  return {
    beer,
    batches: batches.filter(batchShows).sort(compareBatches),
    groups: await readGroupsOf(db, id),
  };
}
