import type { Adjustment, Batch, Consumption, LedgerEntry } from "@kratje/schemas";
import type { Edit } from "../cellar/edit";
import { readBatchesOf, readLedgerOf } from "../queries/records";

type Draft<Entry> = Omit<Entry, "id" | "batch_id" | "at" | "deleted"> & { batch: Batch };

/** Dates each draft after its beer's latest entry, so it is replayed after all that the user saw. */
async function complete<T extends { batch: Batch }>(edit: Edit, drafts: readonly T[]) {
  const batches = await readBatchesOf(
    edit.db,
    drafts.map((draft) => draft.batch.beer_id),
  );
  const beerOf = new Map(batches.map((batch) => [batch.id, batch.beer_id]));
  const latest = new Map<string | undefined, string>();
  for (const { batch_id, at } of await readLedgerOf(edit.db, batches)) {
    const beerId = beerOf.get(batch_id);
    if (at > (latest.get(beerId) ?? "")) latest.set(beerId, at);
  }
  return drafts.map(({ batch, ...fields }) => {
    const at = edit.stamp(latest.get(batch.beer_id));
    latest.set(batch.beer_id, at);
    return { ...fields, id: edit.newId(), batch_id: batch.id, at, deleted: false };
  });
}

async function saveEntries(edit: Edit, entries: readonly LedgerEntry[]): Promise<void> {
  await edit.save(
    "adjustments",
    entries.filter((entry) => "kind" in entry),
  );
  await edit.save(
    "consumptions",
    entries.filter((entry): entry is Consumption => !("kind" in entry)),
  );
}

export async function logAdjustments(
  edit: Edit,
  drafts: readonly Draft<Omit<Adjustment, "to_batch_id">>[],
): Promise<Adjustment[]> {
  const entries = await complete(
    edit,
    drafts.map((draft) => ({ to_batch_id: null, ...draft })),
  );
  await saveEntries(edit, entries);
  return entries;
}

export async function logConsumptions(
  edit: Edit,
  drafts: readonly Draft<Consumption>[],
): Promise<Consumption[]> {
  const entries = await complete(edit, drafts);
  await saveEntries(edit, entries);
  return entries;
}

/** Strikes entries out. A compensating entry would count twice if two devices undid the same one. */
export function strikeOut(edit: Edit, entries: readonly LedgerEntry[]): Promise<void> {
  return saveEntries(
    edit,
    entries.map((entry) => ({ ...entry, deleted: true })),
  );
}
