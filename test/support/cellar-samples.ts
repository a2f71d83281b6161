import { openCellar, type Cellar } from "@kratje/client/cellar/cellar";
import type { SqlConnection } from "@kratje/client/database/connection";
import { addBatch, type BatchDetails } from "@kratje/client/edits/batches";
import { addBeer, type BeerDetails } from "@kratje/client/edits/beers";
import { randomUUID } from "node:crypto";
import { openMemorySqlite } from "./memory-sqlite";

export const beerDetails = (details: Partial<BeerDetails> = {}): BeerDetails => ({
  name: "Test Tripel",
  brewery: null,
  style: null,
  abv: null,
  barcode: null,
  list: "stock",
  notes: null,
  ...details,
});

export const batchDetails = (details: Partial<BatchDetails> = {}): BatchDetails => ({
  size_ml: 330,
  year: null,
  price_cents: null,
  currency: null,
  best_before: null,
  drink_from: null,
  place: "fridge",
  shelf: null,
  note: null,
  count: 6,
  ...details,
});

export async function openTestCellar(
  sqlite?: SqlConnection,
  now: () => number = Date.now,
): Promise<Cellar> {
  return openCellar(sqlite ?? (await openMemorySqlite()), { now, newId: randomUUID });
}

/** A beer with one batch: six bottles in the fridge, unless told otherwise. */
export function stockBeer(
  cellar: Cellar,
  beer?: Partial<BeerDetails>,
  batch?: Partial<BatchDetails>,
): Promise<{ beerId: string; batchId: string }> {
  return cellar.write(async (edit) => {
    const beerId = await addBeer(edit, beerDetails(beer));
    return { beerId, batchId: await addBatch(edit, beerId, batchDetails(batch)) };
  });
}
