import type { Label } from "@kratje/schemas";
import { lookupKeys, typedBarcodeKey } from "./barcodes";
import { beerIdentity } from "./beer-identity";
import type { ListedBeer } from "./listing";
import { sortKey, tidyText } from "./text";

/** The beers with this barcode as typed, or this name and brewery, most bottles first. */
export function doublesOf(
  { barcode, name, brewery }: Record<"barcode" | "name" | "brewery", string>,
  own: readonly ListedBeer[],
): ListedBeer[] {
  const reading = typedBarcodeKey(barcode);
  const keys = new Set<string | null>("key" in reading ? lookupKeys(reading.key) : []);
  const nameKey = sortKey(tidyText(name));
  const identity = beerIdentity({ name, brewery });
  return own
    .filter(
      (beer) =>
        keys.has(beer.barcode) || (beer.sort_key === nameKey && beerIdentity(beer) === identity),
    )
    .sort((a, b) => b.bottles - a.bottles);
}

/** Makes the test for a beer on the Wish list. A wish without a brewery matches by name alone. */
export function wishTest(own: readonly ListedBeer[]): (beer: Label) => boolean {
  const wanted = new Set(own.filter(({ list }) => list === "wish").map(beerIdentity));
  return (beer) =>
    [beer, { ...beer, brewery: null }].some((label) => wanted.has(beerIdentity(label)));
}
