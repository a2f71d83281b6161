import type { Field } from "./fields";

export type Cause =
  // Of one cell
  | "unreadable"
  | "too_low"
  | "too_high"
  | "too_long"
  | "garbled"
  | "rounded_barcode"
  | "wrong_barcode"
  | "disagrees"
  // Of a column, reported at the first row that shows it
  | "no_unit"
  | "abv_fraction"
  | "rating_scale"
  | "day_order"
  // Of a row
  | "no_name"
  | "no_count"
  | "extra_cells"
  | "beer_gone"
  | "take_outs";

/** What became of a cell that could not be used. */
export type Outcome = "left_empty" | "choice_used" | "no_batch";

export type Values = Record<string, string | number>;

/** Something in a row that the user should know. The app puts it into words. */
export interface ImportProblem {
  /** As a spreadsheet numbers it. */
  row: number;
  cause: Cause;
  beer?: string;
  field?: Field;
  values?: Values;
  outcome?: Outcome;
}

export type FileFault =
  | "not_a_table"
  | "empty"
  | "damaged"
  | "open_quote"
  | "old_excel"
  | "newer_export"
  | "too_large"
  | "too_many_beers"
  | "no_name_column";

/** A file that can't be imported at all. */
export class FileRefusal extends Error {
  readonly code: FileFault;
  readonly values: Values;

  constructor(code: FileFault, values: Values = {}) {
    super(code);
    this.name = "FileRefusal";
    this.code = code;
    this.values = values;
  }
}
