import { totalBottles } from "@kratje/rules/counts";
import { type Consumption, LIMITS, Refusal } from "@kratje/schemas";
import type { Edit } from "../cellar/edit";
import { readBatchesOf, readOrRefuse } from "../queries/records";
import { logAdjustments, logConsumptions, strikeOut } from "./ledger";
import type { Undo } from "./undo";

export interface TakenOut {
  /** Of the whole beer, not just the batch. */
  bottlesLeft: number;
  undo: Undo;
}

const bottlesOf = async (edit: Edit, beerId: string): Promise<number> =>
  totalBottles(await readBatchesOf(edit.db, [beerId]));

export async function addBottles(edit: Edit, batchId: string, quantity: number): Promise<void> {
  const batch = await readOrRefuse(edit.db, "batches", batchId);
  if (batch.count + quantity > LIMITS.count) throw new Refusal("too_many_bottles");
  await logAdjustments(edit, [{ batch, kind: "delta", quantity, reason: "added" }]);
}

/** A beer that went to Done with its last bottle comes back to Stock with it. */
async function putBack(edit: Edit, beerId: string, entries: Consumption[]): Promise<void> {
  const beer = await readOrRefuse(edit.db, "beers", beerId);
  if (beer.list === "done" && (await bottlesOf(edit, beerId)) === 0) {
    await edit.revise("beers", [beer], { list: "stock" });
  }
  await strikeOut(edit, entries);
}

export async function takeOut(edit: Edit, batchId: string, quantity: number): Promise<TakenOut> {
  const batch = await readOrRefuse(edit.db, "batches", batchId);
  if (quantity > batch.count) throw new Refusal("not_enough_bottles");
  const bottlesLeft = (await bottlesOf(edit, batch.beer_id)) - quantity;
  const entries = await logConsumptions(edit, [{ batch, quantity, reason: "drunk" }]);
  return { bottlesLeft, undo: (later) => putBack(later, batch.beer_id, entries) };
}
