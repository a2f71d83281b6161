import type { Adjustment, Batch, Beer } from "@kratje/schemas";
import type { Edit } from "../cellar/edit";
import { readRows, upsertRows } from "../database/bulk";
import type { DeviceDatabase, Tally } from "../database/tables";
import { ledgerStamper, saveEntries } from "../edits/ledger";
import { withBottles } from "../queries/with-bottles";
import { readOrRefuse } from "../queries/records";

export function readTallies(db: DeviceDatabase): Promise<Tally[]> {
  return readRows(
    db,
    ["batch_id", "expected", "counted", "at"],
    db.selectFrom("tallies").selectAll(),
  );
}

export async function readDifferences(
  db: DeviceDatabase,
): Promise<{ item: Tally; batch: Batch; beer: Beer }[]> {
  return withBottles(
    db,
    (await readTallies(db)).filter(({ expected, counted }) => expected !== counted),
  );
}

/** Notes what stands on the shelf now. Null takes the note back. No count changes until it is applied. */
export async function tally(edit: Edit, batchId: string, counted: number | null): Promise<void> {
  edit.touched.tables.add("tallies");
  await edit.db.deleteFrom("tallies").where("batch_id", "=", batchId).execute();
  if (counted === null) return;

  const batch = await readOrRefuse(edit.db, "batches", batchId);
  const stampFor = await ledgerStamper(edit, [batch]);
  await upsertRows(edit.db, "tallies", [
    { batch_id: batchId, expected: batch.count, counted, at: stampFor(batchId) },
  ]);
}

export async function endStockTake(edit: Edit): Promise<void> {
  edit.touched.tables.add("tallies");
  await edit.db.deleteFrom("tallies").execute();
  await edit.remember({ stockTake: null });
}

/** Each count enters the ledger at the moment it was made, so a bottle taken out since stays out. */
export async function applyStockTake(edit: Edit): Promise<void> {
  const entries = (await readTallies(edit.db)).map(({ batch_id, counted, at }): Adjustment => ({
    id: edit.newId(),
    batch_id,
    kind: "set",
    to_batch_id: null,
    quantity: counted,
    reason: "counted",
    at,
    deleted: false,
  }));
  await saveEntries(edit, entries);
  await endStockTake(edit);
}
