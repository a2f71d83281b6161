import type { CatalogEntry, Label } from "@kratje/schemas";
import { type BarcodeProblem, typedBarcodeKey } from "../barcodes";
import { tidyLabel } from "../labels";
import { nextStamp } from "../stamps";

/** What the catalog is told: this barcode belongs to that label. */
export interface Product extends Label {
  barcode: string;
}

export interface FieldProblem {
  field: string;
  problem: string;
}

const BARCODE_PROBLEMS: Record<BarcodeProblem, string> = {
  digits: "Holds something other than digits",
  length: "Not 8, 12 or 13 digits long",
  check_digit: "The check digit is wrong",
};

/** With its barcode as a key and its label tidied, whether a user sent it or the operator. */
export function screenProduct(sent: Product): Product | FieldProblem {
  const typed = typedBarcodeKey(sent.barcode);
  if ("problem" in typed) return { field: "barcode", problem: BARCODE_PROBLEMS[typed.problem] };
  const label = tidyLabel(sent);
  return label.name ? { barcode: typed.key, ...label } : { field: "name", problem: "Empty" };
}

export function firstVersion(product: Product, now: number, id: string): CatalogEntry {
  return { id, ...product, version: 1, updated_at: nextStamp(now) };
}

export function nextVersion(current: CatalogEntry, label: Label, now: number): CatalogEntry {
  return {
    ...current,
    ...tidyLabel(label),
    version: current.version + 1,
    updated_at: nextStamp(now),
  };
}
