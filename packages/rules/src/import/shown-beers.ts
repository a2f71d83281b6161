import { type Beer, type Collection, LIMITS } from "@kratje/schemas";
import { groupBy } from "../arrays";
import { beerShows } from "../visibility";
import { FileRefusal } from "./problems";

export function shownBeers({ beers, batches }: Pick<Collection, "beers" | "batches">): Beer[] {
  const batchesByBeer = groupBy(batches, (batch) => batch.beer_id);
  return beers.filter((beer) => beerShows(beer, batchesByBeer.get(beer.id) ?? []));
}

/** A collection that is over the limit already may still take a file that adds no beers. */
export function checkRoom(before: number, after: number): void {
  if (after > LIMITS.beers && after > before) throw new FileRefusal("too_many_beers");
}
