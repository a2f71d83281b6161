type Counts = Record<string, number>;
type Happening = (counts: Counts) => void;

/** What really stands on the shelves: things happen in the order they happen, with no stamps. */
export class TrueCellar {
  private readonly happenings = new Set<Happening>();

  /** Returns the way to make it never have happened. */
  private record(happening: Happening): () => void {
    this.happenings.add(happening);
    return () => void this.happenings.delete(happening);
  }

  set(batchIds: string[], count: number): () => void {
    return this.record((counts) => batchIds.forEach((id) => (counts[id] = count)));
  }

  change(batchId: string, by: number): () => void {
    return this.record((counts) => (counts[batchId] = Math.max(0, (counts[batchId] ?? 0) + by)));
  }

  move(fromId: string, toId: string, quantity: number): () => void {
    return this.record((counts) => {
      const carried = Math.min(quantity, counts[fromId] ?? 0);
      counts[fromId] = (counts[fromId] ?? 0) - carried;
      counts[toId] = (counts[toId] ?? 0) + carried;
    });
  }

  /** A count made now, which matters only once the returned function applies it. */
  tally(batchId: string, count: number): () => void {
    let applied = false;
    this.record((counts) => applied && (counts[batchId] = count));
    return () => void (applied = true);
  }

  /** The way to forget each removal, by the id of its ledger entry. */
  readonly removals = new Map<string, () => void>();

  groupName = "";

  counts(): Counts {
    const counts: Counts = {};
    for (const happen of this.happenings) happen(counts);
    return counts;
  }
}
