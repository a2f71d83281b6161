import { totalBottles } from "@kratje/rules/counts";
import { type Consumption, LIMITS, Refusal } from "@kratje/schemas";
import type { Edit } from "../cellar/edit";
import { readBatchesOf, readOrRefuse } from "../queries/records";
import { logAdjustments, logConsumptions } from "./ledger";
import { addTasting, deleteTasting, type Verdict } from "./tastings";
import type { Undo } from "./undo";
import { undoEntries } from "./undo-entries";

/** Why bottles went, and what the user thought of them. */
export type Occasion = Pick<Consumption, "reason"> & Verdict;

interface TakenOut {
  /** Of the whole beer, not just the batch. */
  bottlesLeft: number;
  undo: Undo;
}

export const JUST_DRUNK: Occasion = { reason: "drunk", rating: null, note: null };

export async function addBottles(edit: Edit, batchId: string, quantity: number): Promise<Undo> {
  const batch = await readOrRefuse(edit.db, "batches", batchId);
  if (batch.count + quantity > LIMITS.count) throw new Refusal("too_many_bottles");
  const entries = await logAdjustments(edit, [{ batch, kind: "delta", quantity, reason: "added" }]);
  return (later) => undoEntries(later, entries);
}

export async function takeOut(
  edit: Edit,
  batchId: string,
  quantity: number,
  { reason, ...verdict }: Occasion = JUST_DRUNK,
): Promise<TakenOut> {
  const batch = await readOrRefuse(edit.db, "batches", batchId);
  if (quantity > batch.count) throw new Refusal("not_enough_bottles");
  const bottlesLeft = totalBottles(await readBatchesOf(edit.db, [batch.beer_id])) - quantity;
  const entries = await logConsumptions(edit, [{ batch, quantity, reason }]);
  const tastingId =
    (verdict.rating ?? verdict.note) !== null && (await addTasting(edit, batch.beer_id, verdict));

  async function undo(later: Edit): Promise<void> {
    await undoEntries(later, entries);
    if (tastingId) await deleteTasting(later, tastingId);
  }
  return { bottlesLeft, undo };
}
