import { unguardText } from "../export/csv-text";
import type { Verdict } from "./cells/verdict";
import { isPlaceholder } from "./cells/words";
import type { Choices } from "./choices";
import { COLUMN_READERS } from "./column-readers";
import { type Field, FIELDS, type FieldValues } from "./fields";
import { bodyStart, headersOf } from "./layout";
import type { Table } from "./open-file";
import type { ImportProblem, Outcome } from "./problems";

export type RowFault = Omit<ImportProblem, "row" | "beer">;

export interface ReadRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: readonly string[];
  values: Partial<FieldValues>;
  faults: RowFault[];
}

/** No number, date or keyword is longer, and patterns are slow on what is. */
const LONGEST_VALUE = 60;
const FREE_TEXT: Field[] = [
  "name",
  "brewery",
  "style",
  "notes",
  "place",
  "shelf",
  "batch_note",
  "tasting_note",
  "group",
];

/** Full-width digits and signs as plain ones. */
const narrowed = (text: string): string =>
  text.replace(/[\uff01-\uff5e]+/g, (wide) => wide.normalize("NFKC"));

export function foreignText(cell = ""): string {
  const text = cell.trim();
  return isPlaceholder(text) ? "" : text;
}

/** In Kratje's own export, a beer called "NaN" really is. */
const ownText = (cell = ""): string => unguardText(cell).trim();

function outcomeOf(field: Field, { value, cause }: Verdict<unknown>): Outcome | undefined {
  if (value !== undefined) return undefined;
  if (field === "size") return cause === "unreadable" ? "choice_used" : "no_batch";
  if (field === "count") return "no_batch";
  return field === "list" || field === "currency" ? "choice_used" : "left_empty";
}

/** Makes the function that turns a row of this table into values. */
export function rowReader(
  { sheet, layout }: Table,
  choices: Choices,
  thisYear: number,
): (cells: readonly string[], number: number) => ReadRow {
  const { source } = layout;
  const textOf = source === "kratje" ? ownText : foreignText;

  function readerOf(field: Field, position: number): (text: string) => Verdict<unknown> {
    const header = headersOf(sheet, layout)[position] ?? "";
    const texts = (): string[] =>
      sheet.rows
        .slice(bodyStart(layout))
        .map((cells) => narrowed(textOf(cells[position])))
        .filter(Boolean);
    const read = COLUMN_READERS[field]({ header, texts, source, choices, thisYear });
    if (FREE_TEXT.includes(field)) return read;

    // Sizes, years and prices repeat all the way down.
    const known = new Map<string, Verdict<unknown>>();
    return (text) => {
      if (text.length > LONGEST_VALUE) return { cause: "unreadable" };
      const verdict = known.get(text) ?? read(narrowed(text));
      known.set(text, verdict);
      return verdict;
    };
  }

  const columns = FIELDS.flatMap((field) => {
    const position = layout.columns[field];
    return position === undefined ? [] : { field, position, read: readerOf(field, position) };
  });

  return (cells, number) => {
    const values: Partial<Record<Field, unknown>> = {};
    const faults: RowFault[] = [];
    for (const { field, position, read } of columns) {
      const text = textOf(cells[position]);
      if (text === "") continue;
      const verdict = read(text);
      values[field] = verdict.value;
      if (!verdict.cause) continue;
      const outcome = outcomeOf(field, verdict);
      faults.push({ cause: verdict.cause, field, values: { ...verdict.values, text }, outcome });
    }
    return { number, cells, values: values as ReadRow["values"], faults };
  };
}
