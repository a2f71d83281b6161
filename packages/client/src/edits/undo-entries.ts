import { replayCounts, totalBottles, touches } from "@kratje/rules/counts";
import { type Adjustment, type LedgerEntry, Refusal } from "@kratje/schemas";
import type { Edit } from "../cellar/edit";
import { readBatchesOf, readById, readLedgerOf, readOrRefuse } from "../queries/records";
import { readTallies } from "../stock-take/stock-take";
import { undoRemovals } from "./batches";
import { strikeOut } from "./ledger";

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
  if (ofTarget.length === 0)
    await edit.revise("batches", await readById(edit.db, "batches", [targetId]), { deleted: true });
}

/** The deletion of a batch that was empty by then: a bottle that comes back needs that batch. */
function clearedAwayAfter(entry: LedgerEntry, others: LedgerEntry[]): Adjustment[] {
  const isRemoval = (other: LedgerEntry): other is Adjustment =>
    other.reason === "removed" && other.batch_id === entry.batch_id;
  const wasEmpty =
    replayCounts([entry, ...others.filter((other) => !isRemoval(other))]).get(entry.batch_id) === 0;
  return wasEmpty && !("kind" in entry) ? others.filter(isRemoval) : [];
}

async function undoEntry(edit: Edit, entry: LedgerEntry): Promise<void> {
  if (entry.reason === "traded") throw new Refusal("cannot_undo_trade");
  if (entry.reason === "removed") return undoRemovals(edit, [entry]);

  const beer = await readOrRefuse(
    edit.db,
    "beers",
    (await readOrRefuse(edit.db, "batches", entry.batch_id)).beer_id,
  );
  const batches = await readBatchesOf(edit.db, [beer.id]);
  const others = (await readLedgerOf(edit.db, batches)).filter(
    ({ id, deleted }) => !deleted && id !== entry.id,
  );
  if ("kind" in entry && entry.to_batch_id)
    await takeBackMove(edit, entry, entry.to_batch_id, others);

  const removals = clearedAwayAfter(entry, others);
  const remaining = others.filter((other) => !removals.some(({ id }) => id === other.id));

  // A beer that went to Done with its last bottle comes back to Stock with it.
  const refilled =
    totalBottles(batches) === 0 && [...replayCounts(remaining).values()].some((count) => count > 0);
  if (refilled && beer.list === "done") await edit.revise("beers", [beer], { list: "stock" });
  await undoRemovals(edit, removals);
  await strikeOut(edit, [entry]);
}

export async function undoEntries(edit: Edit, entries: readonly LedgerEntry[]): Promise<void> {
  for (const entry of entries) await undoEntry(edit, entry);
}
