import { type Batch, type Place, PLACES } from "@kratje/schemas";
import { groupBy } from "./arrays";
import { totalBottles } from "./counts";
import { filterBeers } from "./filters";
import type { ListedBeer } from "./listing";
import { spellingKey } from "./spelling-key";
import { sortBeers, usualOrder } from "./sorting";
import type { Timing } from "./timing";

export interface Share<Key> {
  key: Key;
  bottles: number;
}

export interface Overview {
  beers: number;
  bottles: number;
  millilitres: number;
  /** One for each currency, with the bottles that have a price in it. */
  values: (Share<string> & { cents: number })[];
  timely: Record<Exclude<Timing, "ready">, ListedBeer[]>;
  byPlace: Share<Place>[];
  byStyle: Share<string>[];
  byYear: Share<number>[];
  /** From all three lists. The other figures are of Stock alone. */
  topRated: ListedBeer[];
}

const mostFirst = (a: Share<unknown>, b: Share<unknown>): number => b.bottles - a.bottles;

const sumOver = (batches: Batch[], perBottle: (batch: Batch) => number): number =>
  batches.reduce((sum, batch) => sum + batch.count * perBottle(batch), 0);

function valuesOf(batches: Batch[]): Overview["values"] {
  const byCurrency = groupBy(batches, (batch) =>
    batch.price_cents === null ? null : batch.currency,
  );
  return [...byCurrency].flatMap(([key, priced]) =>
    key
      ? {
          key,
          bottles: totalBottles(priced),
          cents: sumOver(priced, (batch) => batch.price_cents ?? 0),
        }
      : [],
  );
}

function stylesOf(beers: ListedBeer[]): Share<string>[] {
  return [...groupBy(beers, ({ style }) => style && spellingKey(style)).values()].flatMap(
    (alike) => {
      const key = alike[0]?.style;
      return key ? { key, bottles: alike.reduce((sum, beer) => sum + beer.bottles, 0) } : [];
    },
  );
}

function yearsOf(batches: Batch[]): Share<number>[] {
  return [...groupBy(batches, (batch) => batch.year)].flatMap(([key, ofYear]) =>
    key ? { key, bottles: totalBottles(ofYear) } : [],
  );
}

export function overviewOf(beers: readonly ListedBeer[], today: string): Overview {
  const stock = beers.filter((beer) => beer.list === "stock");
  const held = stock.filter((beer) => beer.bottles > 0);
  const batches = held.flatMap((beer) => beer.batches);
  const timed = (timing: Timing): ListedBeer[] =>
    sortBeers(filterBeers(held, { timing }, { today }), usualOrder("best_before"));

  return {
    beers: stock.length,
    bottles: totalBottles(batches),
    millilitres: sumOver(batches, (batch) => batch.size_ml),
    values: valuesOf(batches).sort(mostFirst),
    timely: { due_soon: timed("due_soon"), past: timed("past"), newly_ready: timed("newly_ready") },
    byPlace: PLACES.map((key) => ({
      key,
      bottles: totalBottles(batches.filter((batch) => batch.place === key)),
    })),
    byStyle: stylesOf(held).sort(mostFirst),
    byYear: yearsOf(batches).sort((a, b) => b.key - a.key),
    topRated: sortBeers(
      beers.filter((beer) => beer.rating !== null),
      usualOrder("rating"),
    ),
  };
}
