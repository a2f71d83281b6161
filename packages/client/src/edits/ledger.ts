import type { Adjustment, Batch, Consumption, LedgerEntry } from "@kratje/schemas";
import type { Edit } from "../cellar/edit";
import { anyOf } from "../database/bulk";
import { readBatchesOf, readLedgerOf } from "../queries/records";

type Draft<Entry> = Omit<Entry, "id" | "batch_id" | "at" | "deleted"> & { batch: Batch };

/**
 * Gives out stamps for these batches, each after the latest entry of its beer, so that a new entry
 * is replayed after all that the user saw. Entries that are being re-dated don't count as seen.
 */
export async function ledgerStamper(
  edit: Edit,
  batches: readonly Batch[],
  redated?: ReadonlySet<string>,
): Promise<(batchId: string) => string> {
  const related = await readBatchesOf(
    edit.db,
    batches.map((batch) => batch.beer_id),
  );
  const beerOf = new Map(related.map((batch) => [batch.id, batch.beer_id]));
  const latest = new Map<string | undefined, string>();
  const entries = (await readLedgerOf(edit.db, related)).filter(({ id }) => !redated?.has(id));
  // A count of a paused stock-take has its place in the ledger already.
  const tallies = await edit.db
    .selectFrom("tallies")
    .select(["batch_id", "at"])
    .where("batch_id", "in", anyOf(beerOf.keys()))
    .execute();
  for (const { batch_id, at } of [...entries, ...(redated ? [] : tallies)]) {
    const beerId = beerOf.get(batch_id);
    if (at > (latest.get(beerId) ?? "")) latest.set(beerId, at);
  }
  return (batchId) => {
    const at = edit.stamp(latest.get(beerOf.get(batchId)));
    latest.set(beerOf.get(batchId), at);
    return at;
  };
}

async function complete<T extends { batch: Batch }>(edit: Edit, drafts: readonly T[]) {
  const stampFor = await ledgerStamper(
    edit,
    drafts.map((draft) => draft.batch),
  );
  return drafts.map(({ batch, ...fields }) => ({
    ...fields,
    id: edit.newId(),
    batch_id: batch.id,
    at: stampFor(batch.id),
    deleted: false,
  }));
}

export async function saveEntries(edit: Edit, entries: readonly LedgerEntry[]): Promise<void> {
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
  drafts: readonly Draft<Omit<Adjustment, "to_batch_id"> & { to_batch_id?: string }>[],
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
