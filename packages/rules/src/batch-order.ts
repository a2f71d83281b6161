import { type Batch, PLACES } from "@kratje/schemas";
import { compareText } from "./arrays";

const NEVER = "9999";

/** The order in which someone reaches for bottles: the fridge first, then what is due first. */
export function compareBatches(a: Batch, b: Batch): number {
  return (
    PLACES.indexOf(a.place) - PLACES.indexOf(b.place) ||
    Number(a.count === 0) - Number(b.count === 0) ||
    compareText(a.best_before ?? NEVER, b.best_before ?? NEVER) ||
    compareText(String(a.year ?? NEVER), String(b.year ?? NEVER)) ||
    a.size_ml - b.size_ml ||
    compareText(a.id, b.id)
  );
}
