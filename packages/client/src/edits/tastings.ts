import type { Tasting } from "@kratje/schemas";
import type { Edit } from "../cellar/edit";
import { readOrRefuse } from "../queries/records";
import type { Undo } from "./undo";

export type Verdict = Pick<Tasting, "rating" | "note">;

export async function addTasting(
  edit: Edit,
  beerId: string,
  verdict: Verdict & { at?: string },
): Promise<string> {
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
  await edit.revise("tastings", [await readOrRefuse(edit.db, "tastings", id)], {
    deleted: false,
    ...changes,
  });
}

export async function deleteTasting(edit: Edit, id: string): Promise<Undo> {
  await editTasting(edit, id, { deleted: true });
  return (later) => editTasting(later, id, { deleted: false });
}
