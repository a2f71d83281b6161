import type { Tasting } from "@kratje/schemas";
import type { Edit } from "../cellar/edit";
import { readOrRefuse } from "../queries/records";
import { editBeer } from "./beers";
import type { Undo } from "./undo";

export type Verdict = Pick<Tasting, "rating" | "note">;

/** A note on a beer that another device has just deleted would never be seen. */
const keepBeer = (edit: Edit, beerId: string): Promise<void> => editBeer(edit, beerId, {});

export async function addTasting(
  edit: Edit,
  beerId: string,
  verdict: Verdict & { at?: string },
): Promise<string> {
  await keepBeer(edit, beerId);
  const [id, now] = [edit.newId(), edit.stamp()];
  await edit.save("tastings", [
    { at: now, ...verdict, id, beer_id: beerId, updated_at: now, deleted: false },
  ]);
  return id;
}

export async function editTasting(
  edit: Edit,
  id: string,
  changes: Partial<Tasting>,
): Promise<void> {
  const tasting = await readOrRefuse(edit.db, "tastings", id);
  if (!changes.deleted) await keepBeer(edit, tasting.beer_id);
  await edit.revise("tastings", [tasting], {
    deleted: false,
    ...changes,
  });
}

export async function deleteTasting(edit: Edit, id: string): Promise<Undo> {
  await editTasting(edit, id, { deleted: true });
  return (later) => editTasting(later, id, { deleted: false });
}
