import { type Batch, type LedgerEntry, LIMITS } from "@kratje/schemas";
import { compareText } from "./arrays";

export function compareEntries(a: LedgerEntry, b: LedgerEntry): number {
  return compareText(a.at, b.at) || compareText(a.id, b.id);
}

/** The batch that a move goes to. */
export function targetOf(entry: LedgerEntry): string | null {
  return "kind" in entry ? entry.to_batch_id : null;
}

export function touches(entry: LedgerEntry, batchId: string): boolean {
  return entry.batch_id === batchId || targetOf(entry) === batchId;
}

/** One step of a replay. Entries must come in the order of `compareEntries`. */
export function applyEntry(counts: Map<string, number>, entry: LedgerEntry): void {
  if (entry.deleted) return;
  const hold = (batchId: string, count: number) =>
    counts.set(batchId, Math.min(Math.max(count, 0), LIMITS.count));

  const count = counts.get(entry.batch_id) ?? 0;
  if (!("kind" in entry)) hold(entry.batch_id, count - entry.quantity);
  else if (entry.kind === "set") hold(entry.batch_id, entry.quantity);
  else if (entry.kind === "delta") hold(entry.batch_id, count + entry.quantity);
  else if (entry.to_batch_id) {
    const target = counts.get(entry.to_batch_id) ?? 0;
    const carried = Math.min(entry.quantity, count, LIMITS.count - target);
    hold(entry.batch_id, count - carried);
    hold(entry.to_batch_id, target + carried);
  }
}

/** Each batch's count, from all the ledger entries of its beer. A batch without entries is absent. */
export function replayCounts(entries: readonly LedgerEntry[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const entry of [...entries].sort(compareEntries)) applyEntry(counts, entry);
  return counts;
}

/** The batches, each with its count from a replay. */
export function withCounts(
  batches: readonly Omit<Batch, "count">[],
  counts: ReadonlyMap<string, number>,
): Batch[] {
  return batches.map((batch) => ({ ...batch, count: counts.get(batch.id) ?? 0 }));
}

export function totalBottles(batches: readonly Pick<Batch, "count">[]): number {
  return batches.reduce((total, batch) => total + batch.count, 0);
}
