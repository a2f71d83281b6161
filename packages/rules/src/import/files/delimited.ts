import Papa from "papaparse";
import { giveWay } from "../../pace";
import { findLayout } from "../layout";
import { FileRefusal } from "../problems";
import type { Sheet } from "./sheet";

const CHARACTERS_PER_TURN = 250_000;
// Papa cuts each chunk off the text, and on Hermes that copies all the rest.
const MOST_TURNS = 12;
// Excel hides a first line of "sep=;", and does not number it.
const EXCEL_HINT = { comments: "sep=" };

const TOP_LINES = 100;

/** The header shows the separator best. A title above it, or decimal commas below, mislead Papa. */
function headerLine(text: string): string | undefined {
  const lines = text.split("\n", TOP_LINES);
  return lines[
    findLayout({ name: "", rows: lines.map((line) => line.split(/[,;|\t]/)) }).headerAt ?? -1
  ];
}

/** CSV or TSV. */
export function readDelimited(saved: string): Promise<Sheet> {
  const text = saved.replace(/\r\n?/g, "\n");
  // Empty lines would sway Papa's choice of separator, but the rows need them for their numbers.
  const { delimiter } = Papa.parse(headerLine(text) ?? text, {
    ...EXCEL_HINT,
    preview: 1,
    skipEmptyLines: "greedy",
  }).meta;
  const rows: string[][] = [];

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      ...EXCEL_HINT,
      delimiter,
      newline: "\n",
      chunkSize: Math.max(CHARACTERS_PER_TURN, Math.ceil(text.length / MOST_TURNS)),
      chunk({ data, errors }: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        // A stray quote swallows the rows after it. One in the unfinished last row may yet close.
        const stray = errors.find(({ type, row = 0 }) => type === "Quotes" && row < data.length);
        if (stray) {
          return reject(new FileRefusal("open_quote", { row: rows.length + (stray.row ?? 0) + 1 }));
        }
        for (const cells of data) rows.push(cells);
        giveWay()
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve({ name: "", rows }),
    });
  });
}
