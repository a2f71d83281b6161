import { groupBy, idsOf } from "@kratje/rules/arrays";
import { compareListed, type ListedBeer, toListedBeer } from "@kratje/rules/listing";
import { beerShows } from "@kratje/rules/visibility";
import type { Batch, ListName } from "@kratje/schemas";
import { readRows } from "../database/bulk";
import type { DeviceDatabase } from "../database/tables";
import { readBatchesOf, readById, readWhere } from "./records";

export interface ListTotal {
  list: ListName;
  beers: number;
  bottles: number;
}

/** Those of these beers that show. `batches` are all of theirs. */
export async function listBeers(
  db: DeviceDatabase,
  ids: string[],
  batches: Batch[],
): Promise<ListedBeer[]> {
  const batchesOf = groupBy(batches, (batch) => batch.beer_id);
  const tastingsOf = groupBy(
    await readWhere(db, "tastings", "beer_id", ids),
    (tasting) => tasting.beer_id,
  );
  return (await readById(db, "beers", ids)).flatMap((beer) => {
    const own = batchesOf.get(beer.id) ?? [];
    return beerShows(beer, own) ? toListedBeer(beer, own, tastingsOf.get(beer.id) ?? []) : [];
  });
}

/** A page of beers in name order, from one list or all. */
export async function readListing(
  db: DeviceDatabase,
  { list, after, limit }: { list?: ListName; after?: ListedBeer; limit: number },
): Promise<ListedBeer[]> {
  let query = db.selectFrom("listings").select("id").orderBy("sort_key").orderBy("id").limit(limit);
  if (list) query = query.where("list", "=", list);
  if (after)
    query = query.where((eb) =>
      eb(eb.refTuple("sort_key", "id"), ">", eb.tuple(after.sort_key, after.id)),
    );

  const ids = idsOf(await readRows(db, ["id"], query));
  return (await listBeers(db, ids, await readBatchesOf(db, ids))).sort(compareListed);
}

export function readListTotals(db: DeviceDatabase): Promise<ListTotal[]> {
  return db
    .selectFrom("listings")
    .select(({ fn }) => [
      "list",
      fn.countAll<number>().as("beers"),
      fn.sum<number>("bottles").as("bottles"),
    ])
    .groupBy("list")
    .execute();
}
