import { type Batch, LISTS, type SharedBeer } from "@kratje/schemas";
import { compareText } from "./arrays";
import type { Holding } from "./holding";
import { sortKey } from "./text";

export type SharedBatch = NonNullable<SharedBeer["batches"]>[number];

/** Batches that differ only in what a viewer can't see become one, so places leave no trace. */
function sharedBatches(batches: readonly Batch[]): SharedBatch[] {
  const merged = new Map<string, SharedBatch>();
  for (const { size_ml, year, count, price_cents, currency } of batches) {
    const key = [size_ml, year, price_cents, currency].join();
    const total = count + (merged.get(key)?.count ?? 0);
    if (total > 0) merged.set(key, { size_ml, year, count: total, price_cents, currency });
  }
  return [...merged.values()].sort(
    (a, b) =>
      (b.year ?? 0) - (a.year ?? 0) ||
      a.size_ml - b.size_ml ||
      (a.price_cents ?? 0) - (b.price_cents ?? 0),
  );
}

/** All that anyone but its owner ever sees of a beer. */
export function sharedBeer({ beer, batches }: Holding, showAmounts: boolean): SharedBeer {
  const { name, brewery, style, abv, list } = beer;
  const shared: SharedBeer = { name, brewery, style, abv, list };
  if (showAmounts) shared.batches = sharedBatches(batches);
  return shared;
}

export function byListAndName(beers: readonly SharedBeer[]): SharedBeer[] {
  return beers
    .map((beer) => ({
      beer,
      order: [LISTS.indexOf(beer.list), sortKey(beer.name), sortKey(beer.brewery ?? "")].join("\n"),
    }))
    .sort((a, b) => compareText(a.order, b.order))
    .map(({ beer }) => beer);
}
