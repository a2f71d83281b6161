import type { Collection, Language } from "@kratje/schemas";
import Papa from "papaparse";
import { type ColumnKind, CSV_COLUMNS, type CsvColumn } from "./csv-columns";
import { csvRows } from "./csv-rows";

/** What a spreadsheet in each language expects of a file that is simply opened. */
const DIALECTS: Record<Language, { delimiter: string; decimalMark: string }> = {
  en: { delimiter: ",", decimalMark: "." },
  nl: { delimiter: ";", decimalMark: "," },
};

// Without it Excel reads UTF-8 as Windows-1252.
const BYTE_ORDER_MARK = "\ufeff";
const NEWLINE = "\r\n";

const FORMULA_LIKE = /^([\t\r\n]|\s*[=+\-@＝＋－＠])/;
// A spreadsheet rewrites "007", "1/2" and "8.10", but shows "1664" as it is.
const NUMBER_LIKE = /^(?![1-9]\d{0,9}$)[\s.,(€$£]*\d[\d\s.,:/%)€e+-]*$/i;
// Import dialogs tend to split on all of these at once.
const ANY_DELIMITER = /[,;\t]/;

/** Text that starts with an apostrophe gets one too, so that dropping the first always undoes this. */
function keepAsText(text: string): string {
  const atRisk = text.startsWith("'") || FORMULA_LIKE.test(text) || NUMBER_LIKE.test(text);
  return atRisk ? `'${text}` : text;
}

function writeCell(value: string, kind: ColumnKind, decimalMark: string): string {
  switch (kind) {
    case "plain":
      return value;
    case "text":
      return keepAsText(value);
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
