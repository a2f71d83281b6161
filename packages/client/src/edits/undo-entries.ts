import { replayCounts, totalBottles, touches } from "@kratje/rules/counts";
import { batchShows } from "@kratje/rules/visibility";
import { type Adjustment, type LedgerEntry, Refusal } from "@kratje/schemas";
import type { Edit } from "../cellar/edit";
import { readBatchesOf, readLedgerOf, readOrRefuse } from "../queries/records";
import { readTallies } from "../stock-take/stock-take";
import { undoRemovals } from "./batches";
import { strikeOut } from "./ledger";
import { reviseById } from "./revise-by-id";

/** Once moved bottles are drunk, or either side is counted, taking the move back would make or lose some. */
async function takeBackMove(
  edit: Edit,
  move: Adjustment,
  targetId: string,
  others: LedgerEntry[],
): Promise<void> {
  const ofTarget = others.filter((entry) => touches(entry, targetId));
  const recounts = others.filter(
    (entry) => "kind" in entry && entry.kind === "set" && entry.batch_id === move.batch_id,
  );
  const tallies = (await readTallies(edit.db)).filter(({ batch_id }) => touches(move, batch_id));
  if ([...ofTarget, ...recounts, ...tallies].some(({ at }) => at >= move.at))
    throw new Refusal("cannot_undo_move");
  // A batch that was made for this move goes with it.
  if (ofTarget.length === 0) await reviseById(edit, "batches", [targetId], { deleted: true });
}

async function undoEntry(edit: Edit, entry: LedgerEntry): Promise<void> {
  if (entry.reason === "traded") throw new Refusal("cannot_undo_trade");
  if (entry.reason === "removed") return undoRemovals(edit, [entry]);

  const batch = await readOrRefuse(edit.db, "batches", entry.batch_id);
  // Its deletion would swallow the bottles, and the Undo would be spent for nothing.
  if (!batchShows(batch)) throw new Refusal("cannot_undo_deleted");
  const beer = await readOrRefuse(edit.db, "beers", batch.beer_id);
  const batches = await readBatchesOf(edit.db, [beer.id]);
  const others = (await readLedgerOf(edit.db, batches)).filter(
    ({ id, deleted }) => !deleted && id !== entry.id,
  );
  if ("kind" in entry && entry.to_batch_id)
    await takeBackMove(edit, entry, entry.to_batch_id, others);

  // A beer that went to Done with its last bottle comes back to Stock with it.
  const refilled =
    totalBottles(batches) === 0 && [...replayCounts(others).values()].some((count) => count > 0);
  if (refilled && beer.list === "done") await edit.revise("beers", [beer], { list: "stock" });
  await strikeOut(edit, [entry]);
}

export async function undoEntries(edit: Edit, entries: readonly LedgerEntry[]): Promise<void> {
  for (const entry of entries) await undoEntry(edit, entry);
}
