import { compareText } from "@kratje/rules/arrays";
import { searchText } from "@kratje/rules/search";
import type { Beer, Label, ListName } from "@kratje/schemas";
import { readRows } from "../database/bulk";
import type { DeviceDatabase, DeviceTables } from "../database/tables";

type ListingRow = DeviceTables["listings"] & Label & Pick<Beer, "barcode">;

/** What a list shows of a beer, and what search looks through. */
export type ListedBeer = ListingRow & { searchText: string };

export interface ListTotal {
  list: ListName;
  beers: number;
  bottles: number;
}

const FROM_BEER = ["name", "brewery", "style", "abv", "barcode"] as const;

export function toListedBeer(row: ListingRow): ListedBeer {
  const { id, list, sort_key, bottles, name, brewery, style, abv, barcode } = row;
  const text = searchText([name, brewery, style, barcode]);
  return { id, list, sort_key, bottles, name, brewery, style, abv, barcode, searchText: text };
}

export function compareListed(a: ListedBeer, b: ListedBeer): number {
  return compareText(a.sort_key, b.sort_key) || compareText(a.id, b.id);
}

/** A page of beers in name order, from one list or all. */
export async function readListing(
  db: DeviceDatabase,
  { list, after, limit }: { list?: ListName; after?: ListedBeer; limit: number },
): Promise<ListedBeer[]> {
  let query = db
    .selectFrom("listings")
    .innerJoin("beers", "beers.id", "listings.id")
    .selectAll("listings")
    .select(FROM_BEER)
    .orderBy("sort_key")
    .orderBy("listings.id")
    .limit(limit);
  if (list) query = query.where("listings.list", "=", list);
  if (after) {
    query = query.where((eb) =>
      eb(eb.refTuple("sort_key", "listings.id"), ">", eb.tuple(after.sort_key, after.id)),
    );
  }
  return (await readRows(db, ["id", "list", "sort_key", "bottles", ...FROM_BEER], query)).map(
    toListedBeer,
  );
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
