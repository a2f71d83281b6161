import type { Batch, Beer, Label, Tasting } from "@kratje/schemas";
import { compareText } from "./arrays";
import { compareBatches } from "./batch-order";
import { totalBottles } from "./counts";
import { searchText } from "./search";
import { sortKey } from "./text";
import { batchShows, isLive } from "./visibility";

/** What the lists, the filters and the overview need of a beer. The app keeps one in memory for each. */
export interface ListedBeer extends Label, Pick<Beer, "id" | "list" | "barcode" | "created_at"> {
  sort_key: string;
  bottles: number;
  /** Those that hold bottles, in the order in which one reaches for them. */
  batches: Batch[];
  rating: number | null;
  searchText: string;
}

export function averageRating(tastings: readonly Tasting[]): number | null {
  const ratings = tastings.flatMap(({ rating, deleted }) =>
    deleted || rating === null ? [] : rating,
  );
  return ratings.length > 0 ? ratings.reduce((sum, rating) => sum + rating) / ratings.length : null;
}

export function toListedBeer(
  beer: Beer,
  allBatches: readonly Batch[],
  tastings: readonly Tasting[],
): ListedBeer {
  const { id, list, name, brewery, style, abv, barcode, created_at } = beer;
  const shown = allBatches.filter(batchShows);
  const fields = [
    name,
    brewery,
    style,
    barcode,
    ...shown.flatMap(({ year, shelf }) => [year, shelf]),
  ];
  const notes = [beer.notes, ...[...shown, ...tastings.filter(isLive)].map(({ note }) => note)];
  return {
    id,
    list,
    name,
    brewery,
    style,
    abv,
    barcode,
    created_at,
    sort_key: sortKey(name),
    bottles: totalBottles(shown),
    batches: shown.filter((batch) => batch.count > 0).sort(compareBatches),
    rating: averageRating(tastings),
    searchText: searchText(fields, notes),
  };
}

export function compareListed(a: ListedBeer, b: ListedBeer): number {
  return compareText(a.sort_key, b.sort_key) || compareText(a.id, b.id);
}
