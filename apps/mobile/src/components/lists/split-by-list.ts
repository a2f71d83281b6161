import type { ListTotal } from "@kratje/client/queries/listing";
import { totalBottles } from "@kratje/rules/counts";
import type { ListedBeer } from "@kratje/rules/listing";
import type { ListName } from "@kratje/schemas";

export interface BeerList {
  rows: ListedBeer[];
  beers: number;
  bottles: number;
}

export function splitByList(
  beers: ListedBeer[],
  openingTotals: ListTotal[] | null,
): Record<ListName, BeerList> {
  const empty = (): BeerList => ({ rows: [], beers: 0, bottles: 0 });
  const lists = { stock: empty(), wish: empty(), done: empty() };
  for (const beer of beers) {
    const list = lists[beer.list];
    list.beers = list.rows.push(beer);
    list.bottles += totalBottles(beer.batches);
  }
  for (const { list, ...total } of openingTotals ?? []) Object.assign(lists[list], total);
  return lists;
}
