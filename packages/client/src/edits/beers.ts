import { groupBy, idsOf } from "@kratje/rules/arrays";
import { batchShows } from "@kratje/rules/visibility";
import { type Beer, LIMITS, type ListName, Refusal } from "@kratje/schemas";
import type { Edit } from "../cellar/edit";
import { readCachedEntry } from "../queries/barcode";
import { readBatchesOf, readById, readOrRefuse } from "../queries/records";
import { deleteBatches } from "./batches";
import { reviseById } from "./revise-by-id";
import type { Undo } from "./undo";

export type BeerDetails = Omit<Beer, "id" | "catalog_id" | "created_at" | "updated_at" | "deleted">;

async function catalogIdOf(edit: Edit, barcode: string | null): Promise<string | null> {
  return barcode && ((await readCachedEntry(edit.db, barcode))?.id ?? null);
}

export async function addBeer(edit: Edit, details: BeerDetails): Promise<string> {
  const { beers } = await edit.db
    .selectFrom("listings")
    .select(({ fn }) => fn.countAll<number>().as("beers"))
    .executeTakeFirstOrThrow();
  if (beers >= LIMITS.beers) throw new Refusal("too_many_beers");

  const id = edit.newId();
  const now = edit.stamp();
  const catalog_id = await catalogIdOf(edit, details.barcode);
  await edit.save("beers", [
    { ...details, id, catalog_id, created_at: now, updated_at: now, deleted: false },
  ]);
  return id;
}

/** Editing a beer that was deleted elsewhere says that the user wants to keep it. */
export async function editBeer(
  edit: Edit,
  id: string,
  changes: Partial<BeerDetails>,
): Promise<void> {
  const beer = await readOrRefuse(edit.db, "beers", id);
  const catalog_id =
    changes.barcode === undefined ? beer.catalog_id : await catalogIdOf(edit, changes.barcode);
  await edit.revise("beers", [beer], { ...changes, catalog_id, deleted: false });
}

export async function moveBeers(edit: Edit, ids: readonly string[], list: ListName): Promise<Undo> {
  const beers = await readById(edit.db, "beers", ids);
  await edit.revise("beers", beers, { list, deleted: false });
  return async (later) => {
    for (const [former, moved] of groupBy(beers, (beer) => beer.list)) {
      await reviseById(later, "beers", idsOf(moved), { list: former });
    }
  };
}

export async function deleteBeers(edit: Edit, ids: readonly string[]): Promise<Undo> {
  const batches = (await readBatchesOf(edit.db, ids)).filter(batchShows);
  const restoreBatches = await deleteBatches(edit, idsOf(batches));
  await reviseById(edit, "beers", ids, { deleted: true });

  return async (later) => {
    await reviseById(later, "beers", ids, { deleted: false });
    await restoreBatches(later);
  };
}
