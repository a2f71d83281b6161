import type { Batch, Place } from "@kratje/schemas";
import type { ListedBeer } from "./listing";
import { spellingKey } from "./spelling-key";
import { type Timing, timingsOn } from "./timing";

/** From the first figure up to, but not including, the second. */
export const ABV_BANDS = {
  free: [0, 1],
  light: [1, 5],
  medium: [5, 8],
  strong: [8, 11],
  heavy: [11, Infinity],
} as const;
type AbvBand = keyof typeof ABV_BANDS;

export interface BeerFilter {
  place?: Place;
  shelf?: string;
  year?: number;
  currency?: string;
  timing?: Timing;
  style?: string;
  brewery?: string;
  abv?: AbvBand;
  groupId?: string;
}

interface Circumstances {
  today: string;
  /** The beers in the filter's group. */
  members?: ReadonlySet<string>;
}

const isNamed = (name: string | null, wanted: string | undefined): boolean =>
  wanted === undefined || (name !== null && spellingKey(name) === spellingKey(wanted));

const inBand = (abv: number | null, band: AbvBand): boolean =>
  abv !== null && abv >= ABV_BANDS[band][0] && abv < ABV_BANDS[band][1];

/**
 * The beers that pass, each with only its batches that do. One batch has to meet every condition:
 * "Fridge" and "due soon" means due soon in the fridge.
 */
export function filterBeers(
  beers: readonly ListedBeer[],
  filter: BeerFilter,
  { today, members }: Circumstances,
): ListedBeer[] {
  const { place, shelf, year, currency, timing, style, brewery, abv, groupId } = filter;
  const fitting = beers.filter(
    (beer) =>
      isNamed(beer.style, style) &&
      isNamed(beer.brewery, brewery) &&
      (!abv || inBand(beer.abv, abv)) &&
      (!groupId || members?.has(beer.id)),
  );
  if (!(place ?? shelf ?? year ?? currency ?? timing)) return fitting;

  const timings = timingsOn(today);
  const fits = (batch: Batch): boolean =>
    (!place || batch.place === place) &&
    isNamed(batch.shelf, shelf) &&
    (!year || batch.year === year) &&
    (!currency || (batch.currency === currency && batch.price_cents !== null)) &&
    (!timing || timings[timing](batch));

  return fitting.flatMap((beer) => {
    const batches = beer.batches.filter(fits);
    if (batches.length === 0) return [];
    return batches.length === beer.batches.length ? beer : { ...beer, batches };
  });
}
