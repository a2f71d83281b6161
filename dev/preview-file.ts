import { groupBy } from "@kratje/rules/arrays";
import { DEFAULT_CHOICES } from "@kratje/rules/import/choices";
import type { DraftBatch, DraftBeer, DraftTasting } from "@kratje/rules/import/drafts";
import { openFile, type PickedFile } from "@kratje/rules/import/open-file";
import type { ImportProblem } from "@kratje/rules/import/problems";
import { readTable } from "@kratje/rules/import/read-table";
import { recounted } from "@kratje/rules/import/restore-plan";
import { batchShows, isLive, shownBeers } from "@kratje/rules/visibility";
import type { Collection } from "@kratje/schemas";

const BEER_FIELDS = ["name", "brewery", "style", "abv", "barcode", "list"] as const;
const BATCH_FIELDS = [
  "size_ml",
  "year",
  "price_cents",
  "currency",
  "best_before",
  "place",
  "shelf",
  "count",
] as const;

const pick = <T, Key extends keyof T>(record: T, keys: readonly Key[]): Pick<T, Key> =>
  Object.fromEntries(keys.map((key) => [key, record[key]])) as Pick<T, Key>;

function plainBeer(
  beer: DraftBeer["details"],
  batches: DraftBatch["details"][] = [],
  tastings: DraftTasting[] = [],
) {
  return {
    ...pick(beer, BEER_FIELDS),
    batches: batches.map((batch) => pick(batch, BATCH_FIELDS)),
    tastings: tastings.map((tasting) => pick(tasting, ["rating", "note"])),
  };
}
type PlainBeer = ReturnType<typeof plainBeer>;

function beersOf(collection: Collection): PlainBeer[] {
  const batches = groupBy(collection.batches.filter(batchShows), (batch) => batch.beer_id);
  const tastings = groupBy(collection.tastings.filter(isLive), (tasting) => tasting.beer_id);
  return shownBeers(collection).map((beer) =>
    plainBeer(beer, batches.get(beer.id), tastings.get(beer.id)),
  );
}

/** What the app reads from a file with its default choices, without ids or stamps. */
export async function previewFile(
  file: PickedFile,
): Promise<{ beers: PlainBeer[]; problems: ImportProblem[] }> {
  const opened = await openFile(file);
  if ("backup" in opened)
    return { beers: beersOf(recounted(opened.backup.collection)), problems: [] };

  const draft = await readTable(opened.tables[0], DEFAULT_CHOICES, new Date().getFullYear());
  const beers = draft.beers.map(({ details, batches, tastings }) =>
    plainBeer(
      details,
      batches.map((batch) => batch.details),
      tastings,
    ),
  );
  return { beers, problems: draft.problems };
}
