import type { Edit } from "@kratje/client/cellar/edit";
import { addBatch, deleteBatches, editBatch } from "@kratje/client/edits/batches";
import { addBeer, deleteBeers } from "@kratje/client/edits/beers";
import { addBottles, takeOut } from "@kratje/client/edits/bottles";
import { renameGroup } from "@kratje/client/edits/groups";
import { moveBottles } from "@kratje/client/edits/moving";
import type { Undo } from "@kratje/client/edits/undo";
import { undoEntries } from "@kratje/client/edits/undo-entries";
import { readHistory } from "@kratje/client/queries/history";
import { applyStockTake, tally } from "@kratje/client/stock-take/stock-take";
import type { Batch, Group } from "@kratje/schemas";
import { batchDetails, beerDetails } from "../support/cellar-samples";
import type { TrueCellar } from "./true-cellar";

interface Scene {
  edit: Edit;
  truth: TrueCellar;
  /** The batches that this device shows, and the one that its user picked. */
  batches: Batch[];
  batch: Batch;
  group: Group;
  amount: number;
  /** The counts of this device's stock-take, by batch. */
  tallies: Map<string, () => void>;
}

/** Does something on a device and in the true cellar alike. Returns the same for its Undo, if any. */
type Deed = (scene: Scene) => Promise<Undo | void>;

const both =
  (undo: Undo, forget: () => void): Undo =>
  (edit) =>
    undo(edit).then(forget);

async function removing({ edit, truth }: Scene, batchIds: string[], undo: Undo): Promise<Undo> {
  const forgetters: (() => void)[] = [];
  for (const batchId of batchIds) {
    const { id } = await edit.db
      .selectFrom("adjustments")
      .select("id")
      .where("batch_id", "=", batchId)
      .orderBy("at", "desc")
      .executeTakeFirstOrThrow();
    const forget = truth.set([batchId], 0);
    truth.removals.set(id, forget);
    forgetters.push(forget);
  }
  return both(undo, () => forgetters.forEach((forget) => forget()));
}

export const DEEDS = {
  async "take out"({ edit, truth, batch, amount }) {
    const quantity = Math.min(amount, batch.count);
    if (quantity === 0) return;
    return both((await takeOut(edit, batch.id, quantity)).undo, truth.change(batch.id, -quantity));
  },
  async "add bottles"({ edit, truth, batch, amount }) {
    await addBottles(edit, batch.id, amount);
    truth.change(batch.id, amount);
  },
  async recount({ edit, truth, batch, amount }) {
    await editBatch(edit, batch.id, { count: amount });
    truth.set([batch.id], amount);
  },
  async "add a batch"({ edit, truth, batch, amount }) {
    truth.set([await addBatch(edit, batch.beer_id, batchDetails({ count: amount }))], amount);
  },
  async "add a beer"({ edit, truth, amount }) {
    truth.set(
      [await addBatch(edit, await addBeer(edit, beerDetails()), batchDetails({ count: amount }))],
      amount,
    );
  },
  "edit a price": ({ edit, batch, amount }) =>
    editBatch(edit, batch.id, { price_cents: amount * 100 }),
  "delete a batch": async (scene) =>
    removing(scene, [scene.batch.id], await deleteBatches(scene.edit, [scene.batch.id])),
  async "delete a beer"(scene) {
    const { edit, batch, batches } = scene;
    const seen = batches.filter(({ beer_id }) => beer_id === batch.beer_id).map(({ id }) => id);
    return removing(scene, seen, await deleteBeers(edit, [batch.beer_id]));
  },
  async "undelete from History"({ edit, truth }) {
    const { lines } = await readHistory(edit.db, {}, 100);
    const entry = lines.find(({ entry }) => entry.reason === "removed" && !entry.deleted)?.entry;
    if (!entry) return;
    await undoEntries(edit, [entry]);
    truth.removals.get(entry.id)?.();
  },
  async "move some"({ edit, truth, batch, amount }) {
    const quantity = Math.min(amount, batch.count);
    if (quantity === 0) return;
    const undo = await moveBottles(edit, batch.id, quantity, {
      place: batch.place === "fridge" ? "stash" : "fridge",
      shelf: null,
    });
    const target = (await readHistory(edit.db, { beerId: batch.beer_id }, 1)).lines[0]?.target;
    if (quantity === batch.count || !target) return undo;
    // The other batch goes on existing, also if the move is undone.
    truth.change(target.id, 0);
    return both(undo, truth.move(batch.id, target.id, quantity));
  },
  async "count in a stock-take"({ edit, truth, batch, amount, tallies }) {
    await tally(edit, batch.id, amount);
    tallies.set(batch.id, truth.tally(batch.id, amount));
  },
  async "apply the stock-take"({ edit, tallies }) {
    await applyStockTake(edit);
    tallies.forEach((apply) => apply());
    tallies.clear();
  },
  async "rename the group"({ edit, truth, group }) {
    truth.groupName = edit.newId();
    await renameGroup(edit, group.id, truth.groupName);
  },
} satisfies Record<string, Deed>;
