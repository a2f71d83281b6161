import { sameBottles, sameSpot, type Spot } from "@kratje/rules/same-bottles";
import { type Batch, LIMITS, Refusal } from "@kratje/schemas";
import type { Edit } from "../cellar/edit";
import { readBatchesOf, readOrRefuse } from "../queries/records";
import { type BatchDetails, editBatch, newBatch } from "./batches";
import { logAdjustments } from "./ledger";
import { reviseById } from "./revise-by-id";
import type { Undo } from "./undo";
import { undoEntries } from "./undo-entries";

/** A batch of this beer that these bottles can join. */
export async function findTwin(
  edit: Edit,
  beerId: string,
  bottles: BatchDetails,
): Promise<Batch | undefined> {
  return (await readBatchesOf(edit.db, [beerId])).find(
    (batch) =>
      !batch.deleted && sameBottles(batch, bottles) && batch.count + bottles.count <= LIMITS.count,
  );
}

/** A whole batch just changes its place. Part of one goes in a single entry, so no bottle is ever in both or neither. */
export async function moveBottles(
  edit: Edit,
  batchId: string,
  quantity: number,
  to: Spot,
): Promise<Undo> {
  const batch = await readOrRefuse(edit.db, "batches", batchId);
  if (quantity > batch.count) throw new Refusal("not_enough_bottles");
  if (sameSpot(batch, to)) throw new Refusal("same_spot");
  if (quantity === batch.count) {
    await editBatch(edit, batchId, to);
    const from = { place: batch.place, shelf: batch.shelf };
    return (later) => reviseById(later, "batches", [batchId], from);
  }

  const moved = { ...batch, ...to, count: quantity };
  const target =
    (await findTwin(edit, batch.beer_id, moved)) ?? (await newBatch(edit, batch.beer_id, moved));
  const entries = await logAdjustments(edit, [
    { batch, kind: "move", to_batch_id: target.id, quantity, reason: "moved" },
  ]);
  return (later) => undoEntries(later, entries);
}
