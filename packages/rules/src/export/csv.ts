import type { Collection, Language } from "@kratje/schemas";
import Papa from "papaparse";
import { inChunks } from "../arrays";
import { forEachPaced } from "../pace";
import { type ColumnKind, CSV_COLUMNS, type CsvColumn, type CsvRow } from "./csv-columns";
import { csvRows } from "./csv-rows";
import { guardText } from "./csv-text";

/** What a spreadsheet in each language expects of a file that is simply opened. */
const DIALECTS: Record<Language, { delimiter: string; decimalMark: string }> = {
  en: { delimiter: ",", decimalMark: "." },
  nl: { delimiter: ";", decimalMark: "," },
};

// Without it Excel reads UTF-8 as Windows-1252.
const BYTE_ORDER_MARK = "\ufeff";
const NEWLINE = "\r\n";
// Papa sets itself up anew for each call.
const ROWS_PER_PART = 10;

// Import dialogs tend to split on all of these at once.
const ANY_DELIMITER = /[,;\t]/;

function writeCell(value: string, kind: ColumnKind, decimalMark: string): string {
  switch (kind) {
    case "plain":
      return value;
    case "text":
      return guardText(value);
    case "barcode":
      return `'${value}`;
    case "number":
      return value.replace(".", decimalMark);
    case "cents": {
      const digits = value.padStart(3, "0");
      return digits.slice(0, -2) + decimalMark + digits.slice(-2);
    }
  }
}

/** The collection as one table for a spreadsheet. docs/export.md describes it. */
export async function exportCsv(collection: Collection, language: Language): Promise<string> {
  const { delimiter, decimalMark } = DIALECTS[language];
  const header = Object.keys(CSV_COLUMNS) as CsvColumn[];
  const cellsOf = (row: CsvRow): (string | null)[] =>
    header.map((column) => {
      const value = row[column];
      return value == null ? null : writeCell(String(value), CSV_COLUMNS[column], decimalMark);
    });
  const dialect = {
    delimiter,
    newline: NEWLINE,
    quotes: (cell: string) => ANY_DELIMITER.test(cell),
  };

  const parts = [BYTE_ORDER_MARK + Papa.unparse([header], dialect)];
  await forEachPaced(inChunks(csvRows(collection), ROWS_PER_PART), (rows) =>
    parts.push(Papa.unparse(rows.map(cellsOf), dialect)),
  );
  return parts.join(NEWLINE) + NEWLINE;
}
