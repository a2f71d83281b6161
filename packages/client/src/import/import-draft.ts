import { idsOf } from "@kratje/rules/arrays";
import type { Draft, DraftBeer } from "@kratje/rules/import/drafts";
import type { PlannedGroup } from "@kratje/rules/import/group-plan";
import {
  type ImportPlan,
  planImport,
  type PlannedBeer,
  tally,
} from "@kratje/rules/import/import-plan";
import { forEachPaced } from "@kratje/rules/pace";
import type { Batch, Beer, Tasting } from "@kratje/schemas";
import type { Edit } from "../cellar/edit";
import { deleteBatches } from "../edits/batches";
import { deleteBeers, moveBeers } from "../edits/beers";
import { addGroup, addToGroup, deleteGroup, removeFromGroup } from "../edits/groups";
import { logAdjustments } from "../edits/ledger";
import { reviseById } from "../edits/revise-by-id";
import type { Undo } from "../edits/undo";
import { readCollection } from "../queries/records";
import { inSteps, type OnProgress } from "./progress";

/**
 * Gives out new ids in order. In random order each step would touch every page of every index,
 * and a large import would slow down as those outgrow SQLite's cache.
 */
async function orderedIds(edit: Edit, additions: readonly PlannedBeer[]): Promise<() => string> {
  const { beers, batches, tastings } = tally(additions);
  const ids: string[] = [];
  await forEachPaced(Array(beers + batches + tastings), () => ids.push(edit.newId()));
  ids.sort().reverse();
  return () => ids.pop() ?? edit.newId();
}

async function addBeers(
  edit: Edit,
  additions: readonly PlannedBeer[],
  nextId: () => string,
  newIds: Map<DraftBeer, string>,
): Promise<Undo> {
  const now = edit.stamp();
  const fresh = () => ({ id: nextId(), updated_at: now, deleted: false });
  const beers: Beer[] = [];
  const restocked: Beer[] = [];
  const batches: Batch[] = [];
  const tastings: Tasting[] = [];

  for (const { draft, held, list, ...gains } of additions) {
    const beer = held ?? { ...draft.details, ...fresh(), created_at: now };
    if (!held) {
      beers.push(beer);
      newIds.set(draft, beer.id);
    } else if (held.list !== list) restocked.push(held);
    for (const { details } of gains.batches)
      batches.push({ ...details, ...fresh(), beer_id: beer.id });
    for (const tasting of gains.tastings)
      tastings.push({ ...tasting, ...fresh(), beer_id: beer.id, at: tasting.at ?? now });
  }

  await edit.save("beers", beers);
  await edit.save("batches", batches);
  await logAdjustments(
    edit,
    batches.map((batch) => ({ batch, kind: "set", quantity: batch.count, reason: "added" })),
  );
  await edit.save("tastings", tastings);
  const moveBack = await moveBeers(edit, idsOf(restocked), "stock");

  const added = { beers: idsOf(beers), batches: idsOf(batches), tastings: idsOf(tastings) };
  return async (later) => {
    await deleteBatches(later, added.batches);
    await deleteBeers(later, added.beers);
    await reviseById(later, "tastings", added.tastings, { deleted: true });
    await moveBack(later);
  };
}

async function fillGroup(
  edit: Edit,
  { name, heldId, members }: PlannedGroup,
  newIds: ReadonlyMap<DraftBeer, string>,
): Promise<Undo> {
  const groupId = heldId ?? (await addGroup(edit, name));
  const beerIds = members.flatMap((beer) =>
    typeof beer === "string" ? beer : (newIds.get(beer) ?? []),
  );
  await addToGroup(edit, groupId, beerIds);
  return async (later) => {
    await removeFromGroup(later, groupId, beerIds);
    if (!heldId) await deleteGroup(later, groupId);
  };
}

/** Plans afresh inside the transaction, since a sync may have come in since the preview. */
export async function importDraft(
  edit: Edit,
  draft: Draft,
  { addRepeats = false, onProgress }: { addRepeats?: boolean; onProgress?: OnProgress } = {},
): Promise<{ plan: ImportPlan; undo: Undo }> {
  const plan = await planImport(draft, await readCollection(edit.db), addRepeats);
  const nextId = await orderedIds(edit, plan.additions);
  const newIds = new Map<DraftBeer, string>();
  const undos: Undo[] = [];
  await inSteps(
    plan.additions,
    async (step) => undos.push(await addBeers(edit, step, nextId, newIds)),
    (done) => onProgress?.(done / plan.additions.length),
  );
  for (const group of plan.groups) undos.push(await fillGroup(edit, group, newIds));

  return {
    plan,
    async undo(later) {
      for (const undo of undos) await undo(later);
    },
  };
}
