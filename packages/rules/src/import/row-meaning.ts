import { LIMITS, type ListName } from "@kratje/schemas";
import { tidyText } from "../text";
import type { Choices } from "./choices";
import type { DraftBatch, DraftTasting } from "./drafts";
import type { Source } from "./layout";
import type { ReadRow } from "./rows";

/** Gives the user's choice, and notes that it was needed. */
export type Ask = <Choice extends keyof Choices>(choice: Choice) => Choices[Choice];

export interface Placing {
  list: ListName;
  batch: DraftBatch | null;
}

function batchOf({ values }: ReadRow, ask: Ask): DraftBatch {
  const { price, place } = values;
  const shelf = [place?.shelf, values.shelf].filter(Boolean).join(", ");
  return {
    sized: values.size !== undefined,
    details: {
      size_ml: values.size ?? ask("size_ml"),
      year: values.year ?? null,
      price_cents: price?.cents ?? null,
      currency: price ? (values.currency ?? price.currency ?? ask("currency")) : null,
      best_before: values.best_before ?? null,
      drink_from: values.drink_from ?? null,
      place: place?.place ?? ask("place"),
      shelf: shelf ? tidyText(shelf.slice(0, LIMITS.nameLength)) : null,
      note: values.batch_note ?? null,
      count: values.count ?? 1,
    },
  };
}

/** The list that a row puts its beer on, and the bottles that it brings. */
export function placingOf(row: ReadRow, source: Source, ask: Ask): Placing {
  if (source === "untappd_checkins") return { list: "done", batch: null };
  // Untappd gives a wish a quantity too.
  if (source === "untappd_list" && ask("list") === "wish") return { list: "wish", batch: null };

  const { count } = row.values;
  const implied = count === 0 ? "done" : source === "cellarhq" ? "stock" : null;
  const list = row.values.list ?? implied ?? ask("list");
  const spoilt = row.faults.some(({ outcome }) => outcome === "no_batch");
  const hasBottles = count !== undefined || list === "stock";
  return { list, batch: hasBottles && !spoilt ? batchOf(row, ask) : null };
}

export function tastingOf({ values }: ReadRow): DraftTasting | null {
  const { rating = null, tasting_note: note = null, tasted_at: at = null } = values;
  return rating === null && note === null && at === null ? null : { rating, note, at };
}
