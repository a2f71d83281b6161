import { idsOf } from "@kratje/rules/arrays";
import { beerIdentity } from "@kratje/rules/beer-identity";
import { labelOf } from "@kratje/rules/labels";
import { sortKey } from "@kratje/rules/text";
import { type Beer, type Label, LISTS, type Place } from "@kratje/schemas";
import type { Edit } from "../cellar/edit";
import { addBatch } from "../edits/batches";
import { addBeer, editBeer } from "../edits/beers";
import { addBottles } from "../edits/bottles";
import { findTwin } from "../edits/moving";
import { readById } from "../queries/records";
import { readTray } from "./tray";

const UNDESCRIBED = {
  year: null,
  price_cents: null,
  currency: null,
  best_before: null,
  drink_from: null,
  shelf: null,
  note: null,
};

async function findNamesake({ db }: Edit, label: Label): Promise<Beer | undefined> {
  const listed = await db
    .selectFrom("listings")
    .select("id")
    .where("list", "in", LISTS)
    .where("sort_key", "=", sortKey(label.name))
    .execute();
  const beers = await readById(db, "beers", idsOf(listed));
  return beers.find((beer) => beerIdentity(beer) === beerIdentity(label));
}

async function stockBeerFor(
  edit: Edit,
  barcode: string,
  label: Label,
  own: Beer | undefined,
): Promise<string> {
  const beer = own ?? (await findNamesake(edit, label));
  if (!beer) return addBeer(edit, { ...labelOf(label), barcode, list: "stock", notes: null });
  await editBeer(edit, beer.id, { list: "stock", ...(beer.barcode === null && { barcode }) });
  return beer.id;
}

/** Puts the tray's bottles in Stock, and says how many. Those that still lack a name stay on it. */
export async function unpackTray(edit: Edit, place: Place): Promise<number> {
  let unpacked = 0;
  let { tray } = edit.state;
  for (const { barcode, label, own, count, size_ml } of await readTray(edit.db, edit.state.tray)) {
    if (!label) continue;
    const beerId = await stockBeerFor(edit, barcode, label, own);
    const bottles = { ...UNDESCRIBED, size_ml, place, count };
    const twin = await findTwin(edit, beerId, bottles);
    await (twin ? addBottles(edit, twin.id, count) : addBatch(edit, beerId, bottles));
    tray = tray.filter((item) => item.barcode !== barcode);
    unpacked += count;
  }
  await edit.remember({ tray, lastPlace: place });
  return unpacked;
}
