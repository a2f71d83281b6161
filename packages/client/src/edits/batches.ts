import type { Adjustment, Batch } from "@kratje/schemas";
import type { Edit } from "../cellar/edit";
import { readById, readOrRefuse } from "../queries/records";
import { logAdjustments, strikeOut } from "./ledger";
import type { Undo } from "./undo";

export type BatchDetails = Omit<Batch, "id" | "beer_id" | "updated_at" | "deleted">;

/** A batch that is empty until a ledger entry fills it. */
export async function newBatch(edit: Edit, beerId: string, details: BatchDetails): Promise<Batch> {
  const batch: Batch = {
    ...details,
    id: edit.newId(),
    beer_id: beerId,
    updated_at: edit.stamp(),
    deleted: false,
  };
  await edit.save("batches", [batch]);
  return batch;
}

export async function addBatch(edit: Edit, beerId: string, details: BatchDetails): Promise<string> {
  const batch = await newBatch(edit, beerId, details);
  await logAdjustments(edit, [{ batch, kind: "set", quantity: details.count, reason: "added" }]);
  return batch.id;
}

/** Pass `count` only if the user changed it: it overrules earlier take-outs on every device. */
export async function editBatch(
  edit: Edit,
  id: string,
  { count, ...description }: Partial<BatchDetails>,
): Promise<void> {
  const batch = await readOrRefuse(edit.db, "batches", id);
  await edit.revise("batches", [batch], { ...description, deleted: false });
  if (count !== undefined) {
    await logAdjustments(edit, [{ batch, kind: "set", quantity: count, reason: "counted" }]);
  }
}

/** Brings back the batches that these entries emptied, with their bottles and their beers. */
export async function undoRemovals(edit: Edit, removals: readonly Adjustment[]): Promise<void> {
  const batches = await readById(
    edit.db,
    "batches",
    removals.map((removal) => removal.batch_id),
  );
  const beers = await readById(
    edit.db,
    "beers",
    batches.map((batch) => batch.beer_id),
  );
  await edit.revise("beers", beers, { deleted: false });
  await edit.revise("batches", batches, { deleted: false });
  await strikeOut(edit, removals);
}

export async function deleteBatches(edit: Edit, ids: readonly string[]): Promise<Undo> {
  const batches = await readById(edit.db, "batches", ids);
  await edit.revise("batches", batches, { deleted: true });
  const removals = await logAdjustments(
    edit,
    batches.map((batch) => ({ batch, kind: "set", quantity: 0, reason: "removed" })),
  );
  return (later) => undoRemovals(later, removals);
}
