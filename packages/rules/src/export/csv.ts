import type { Collection, Language } from "@kratje/schemas";
import Papa from "papaparse";
import { type ColumnKind, CSV_COLUMNS, type CsvColumn } from "./csv-columns";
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
export function exportCsv(collection: Collection, language: Language): string {
  const { delimiter, decimalMark } = DIALECTS[language];
  const header = Object.keys(CSV_COLUMNS) as CsvColumn[];
  const rows = csvRows(collection).map((row) =>
    header.map((column) => {
      const value = row[column];
      return value == null ? null : writeCell(String(value), CSV_COLUMNS[column], decimalMark);
    }),
  );
  const table = Papa.unparse([header, ...rows], {
    delimiter,
    newline: NEWLINE,
    quotes: (cell: string) => ANY_DELIMITER.test(cell),
  });
  return BYTE_ORDER_MARK + table + NEWLINE;
}
