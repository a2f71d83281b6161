import { totalBottles } from "./counts";
import type { ListedBeer } from "./listing";
import { spellingKey } from "./spelling-key";

type Key = string | number | null;

function earliest<T extends string | number>(keys: (T | null)[]): T | null {
  return keys.reduce(
    (least, key) => (key !== null && (least === null || key < least) ? key : least),
    null,
  );
}

export function firstBestBefore({ batches }: ListedBeer): string | null {
  return earliest(batches.map((batch) => batch.best_before));
}

const KEYS = {
  name: (beer) => beer.sort_key,
  brewery: (beer) => beer.brewery && spellingKey(beer.brewery),
  abv: (beer) => beer.abv,
  count: (beer) => totalBottles(beer.batches),
  year: (beer) => earliest(beer.batches.map((batch) => batch.year)),
  best_before: firstBestBefore,
  rating: (beer) => beer.rating,
  added: (beer) => beer.created_at,
} satisfies Record<string, (beer: ListedBeer) => Key>;

export type SortField = keyof typeof KEYS;
export const SORT_FIELDS = Object.keys(KEYS) as SortField[];

export interface BeerOrder {
  by: SortField;
  descending: boolean;
}

/** The way round that people mean when they pick a field: the strongest, most, best or newest first. */
export function usualOrder(by: SortField): BeerOrder {
  return { by, descending: ["abv", "count", "rating", "added"].includes(by) };
}

/** Beers without a value come last either way round, and ties keep their order. */
export function sortBeers(
  beers: readonly ListedBeer[],
  { by, descending }: BeerOrder,
): ListedBeer[] {
  const known: { beer: ListedBeer; key: string | number }[] = [];
  const unknown: ListedBeer[] = [];
  for (const beer of beers) {
    const key = KEYS[by](beer);
    if (key === null) unknown.push(beer);
    else known.push({ beer, key });
  }
  const before = descending ? 1 : -1;
  known.sort((a, b) => (a.key < b.key ? before : a.key > b.key ? -before : 0));
  return known.map(({ beer }) => beer).concat(unknown);
}
