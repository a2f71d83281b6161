import type { Field } from "./fields";
import { fieldAt } from "./headers";
import { bodyStart, headersOf } from "./layout";
import type { Table } from "./open-file";

export interface ColumnSample {
  position: number;
  /** As a spreadsheet names it. */
  letter: string;
  header: string;
  examples: string[];
  field: Field | null;
}

const ROWS_SAMPLED = 200;
const EXAMPLES = 3;

function letterOf(position: number): string {
  const last = String.fromCharCode("A".charCodeAt(0) + (position % 26));
  return position < 26 ? last : letterOf(Math.floor(position / 26) - 1) + last;
}

/** The columns that hold anything, with enough of each for the user to say what it is. */
export function sampleColumns({ sheet, layout }: Table): ColumnSample[] {
  const headers = headersOf(sheet, layout);
  const rows = sheet.rows.slice(bodyStart(layout), bodyStart(layout) + ROWS_SAMPLED);
  const width = Math.max(headers.length, ...rows.map((cells) => cells.length));
  return Array.from({ length: width }, (_, position) => ({
    position,
    letter: letterOf(position),
    header: headers[position]?.trim() ?? "",
    examples: [...new Set(rows.flatMap((cells) => cells[position]?.trim() || []))].slice(
      0,
      EXAMPLES,
    ),
    field: fieldAt(layout.columns, position) ?? null,
  })).filter(({ header, examples }) => header !== "" || examples.length > 0);
}
