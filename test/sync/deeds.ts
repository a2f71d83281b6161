import type { Edit } from "@kratje/client/cellar/edit";
import { addBatch, deleteBatches, editBatch } from "@kratje/client/edits/batches";
import { addBeer, deleteBeers } from "@kratje/client/edits/beers";
import { addBottles, takeOut } from "@kratje/client/edits/bottles";
import { renameGroup } from "@kratje/client/edits/groups";
import type { Undo } from "@kratje/client/edits/undo";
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
}

/** Does something on a device and in the true cellar alike. Returns the same for its Undo, if any. */
type Deed = (scene: Scene) => Promise<Undo | void>;

const both =
  (undo: Undo, forget: () => void): Undo =>
  (edit) =>
    undo(edit).then(forget);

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
  "delete a batch": async ({ edit, truth, batch }) =>
    both(await deleteBatches(edit, [batch.id]), truth.set([batch.id], 0)),
  async "delete a beer"({ edit, truth, batch, batches }) {
    const seen = batches.filter(({ beer_id }) => beer_id === batch.beer_id).map(({ id }) => id);
    return both(await deleteBeers(edit, [batch.beer_id]), truth.set(seen, 0));
  },
  async "rename the group"({ edit, truth, group }) {
    truth.groupName = edit.newId();
    await renameGroup(edit, group.id, truth.groupName);
  },
} satisfies Record<string, Deed>;
