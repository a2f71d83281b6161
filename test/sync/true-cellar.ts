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

  groupName = "";

  counts(): Counts {
    const counts: Counts = {};
    for (const happen of this.happenings) happen(counts);
    return counts;
  }
}
