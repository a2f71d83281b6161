import type { Batch, Beer } from "@kratje/schemas";

/** A beer that shows in a collection, with its counted batches. */
export interface Holding {
  beer: Beer;
  batches: Batch[];
  /** The stamp of the beer's latest ledger entry, which a new entry must follow. */
  lastEntryAt: string | null;
}
