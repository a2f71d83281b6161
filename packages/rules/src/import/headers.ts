import { foldedWords } from "../text";
import { currencyIn } from "./cells/currency-names";
import { volumeUnitIn } from "./cells/volumes";
import { type Field, FIELDS, HEADERS } from "./fields";

/** For each field, the position of its column. */
export type Columns = Partial<Record<Field, number>>;

interface Meaning {
  field: Field;
  /** Lower is surer. */
  rank: number;
}

/** The same for `Best before`, `BEST_BEFORE` and `bestBefore`. */
export const headerKey = (header: string): string => foldedWords(header).join("");

const MEANINGS = new Map<string, Meaning>(
  FIELDS.flatMap((field) =>
    HEADERS[field].split(",").map((header, rank) => [headerKey(header), { field, rank }] as const),
  ),
);

const isUnit = (word: string): boolean =>
  word === "in" || volumeUnitIn(word) !== null || currencyIn(word, "") !== null;

function meaningOf(header: string): Meaning | undefined {
  const words = foldedWords(header.replace(/[([].*/s, ""));
  const bare = words.filter((word) => !isUnit(word)).join("");
  const named = MEANINGS.get(headerKey(header)) ?? MEANINGS.get(bare);
  if (named) return named;

  // A unit alone is a header too.
  if (bare !== "" && bare !== "vol") return undefined;
  if (header.includes("%")) return { field: "abv", rank: Infinity };
  if (volumeUnitIn(header)) return { field: "size", rank: Infinity };
  return /[€$£]/.test(header) ? { field: "price", rank: Infinity } : undefined;
}

export function recogniseColumns(headers: readonly string[]): Columns {
  const columns: Columns = {};
  const ranks = new Map<Field, number>();
  headers.forEach((header, position) => {
    const meaning = meaningOf(header);
    if (!meaning) return;
    const rival = ranks.get(meaning.field);
    if (rival !== undefined && rival <= meaning.rank) return;
    columns[meaning.field] = position;
    ranks.set(meaning.field, meaning.rank);
  });
  return columns;
}

export const fieldAt = (columns: Columns, position: number): Field | undefined =>
  FIELDS.find((field) => columns[field] === position);

/** Gives a column another meaning, or none. The column that had this meaning loses it. */
export function assignColumn(columns: Columns, position: number, field: Field | null): Columns {
  const others = Object.entries(columns).filter(([, held]) => held !== position);
  return Object.fromEntries(field ? [...others, [field, position]] : others);
}
