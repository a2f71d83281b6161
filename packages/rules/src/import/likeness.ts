import type { Batch, Tasting } from "@kratje/schemas";
import { DAY_MS } from "../durations";
import type { DraftBatch, DraftTasting } from "./drafts";

type Likeness<Drafted, Held> = (drafted: Drafted, held: Held) => boolean;

/** Counts and places change as bottles are drunk and moved, so they never make a batch new. */
const sameBottling: Likeness<DraftBatch, Batch> = ({ details, sized }, held) =>
  (!sized || details.size_ml === held.size_ml) &&
  details.year === held.year &&
  (!details.best_before || !held.best_before || details.best_before === held.best_before);

const alsoIn =
  (...fields: (keyof DraftBatch["details"])[]): Likeness<DraftBatch, Batch> =>
  (drafted, held) =>
    sameBottling(drafted, held) && fields.every((field) => drafted.details[field] === held[field]);

/** Surest first, so that of two similar rows the right one is left over as new. */
export const BATCH_LIKENESSES: Likeness<DraftBatch, Batch>[] = [
  ({ formerId }, held) => formerId === held.id,
  alsoIn("best_before", "price_cents", "place", "shelf"),
  alsoIn("best_before", "price_cents"),
  sameBottling,
];

const sameVerdict: Likeness<DraftTasting, Tasting> = (drafted, held) =>
  drafted.rating === held.rating && drafted.note === held.note;

export const TASTING_LIKENESSES: Likeness<DraftTasting, Tasting>[] = [
  (drafted, held) => drafted.at === held.at && sameVerdict(drafted, held),
  // A time without a zone reads differently abroad, and a spreadsheet drops its seconds.
  (drafted, held) =>
    sameVerdict(drafted, held) &&
    (drafted.at === null || Math.abs(Date.parse(drafted.at) - Date.parse(held.at)) < DAY_MS / 2),
  // Its rating or note was edited since.
  (drafted, held) => drafted.at === held.at,
];

/**
 * Finds the drafts that are held already. Each takes its match out of `unmatched`, so that two
 * equal rows need two equal records.
 */
export function takeMatches<Drafted, Held>(
  drafts: readonly Drafted[],
  unmatched: Held[] | undefined,
  likenesses: readonly Likeness<Drafted, Held>[],
): Set<Drafted> {
  const matched = new Set<Drafted>();
  if (!unmatched) return matched;
  for (const alike of likenesses) {
    for (const drafted of drafts) {
      const position = matched.has(drafted)
        ? -1
        : unmatched.findIndex((held) => alike(drafted, held));
      if (position < 0) continue;
      unmatched.splice(position, 1);
      matched.add(drafted);
    }
  }
  return matched;
}
