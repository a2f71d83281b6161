import { LIMITS } from "@kratje/schemas";
import { type UnzipFileInfo, unzipSync } from "fflate";
import { readXlsx } from "hucre/xlsx";
import { forEachPaced } from "../../pace";
import { FileRefusal } from "../problems";
import type { Sheet } from "./sheet";
import { cellText } from "./workbook-cell";

type Worksheet = Awaited<ReturnType<typeof readXlsx>>["sheets"][number];

const DEFLATE_BEST_RATIO = 1032;
const MOST_ROWS = 250_000;
// Not the whole sheet: one formatted cell on its last row would make a grid of millions.
const RANGE = `A1:XFD${2 * MOST_ROWS}`;

/** From the archive's index alone. */
function partsOf(bytes: Uint8Array): UnzipFileInfo[] {
  const parts: UnzipFileInfo[] = [];
  unzipSync(bytes, {
    filter(part) {
      parts.push(part);
      return false;
    },
  });
  return parts;
}

/** hucre holds a part to the size that the index gives, unless that is 0. */
function mostUnpacked({ size, originalSize }: UnzipFileInfo): number {
  return originalSize === 0 ? size * DEFLATE_BEST_RATIO : Math.max(size, originalSize);
}

/** hucre takes a chart on a tab of its own for a missing sheet, and only its error says which. */
async function worksheetsIn(
  bytes: Uint8Array,
  chartCount: number,
  charts: string[] = [],
): Promise<Worksheet[]> {
  const sheets = ({ name }: { name: string }): boolean => !charts.includes(name);
  try {
    return (await readXlsx(bytes, { sheets, range: RANGE, readStyles: true })).sheets;
  } catch (error) {
    const chart = /missing worksheet file for sheet "(.*)"/.exec(String(error))?.[1];
    if (!chart || charts.length === chartCount) throw error;
    return worksheetsIn(bytes, chartCount, [...charts, chart]);
  }
}

async function sheetOf({ name, rows, cells }: Worksheet): Promise<Sheet> {
  if (rows.length > MOST_ROWS) throw new FileRefusal("too_large");
  const sheet: Sheet = { name, rows: [] };
  await forEachPaced(rows, (values, row) => {
    const formatAt = (column: number) => cells?.get(`${row},${column}`)?.style?.numFmt;
    sheet.rows.push(values.map((value, column) => cellText(value, formatAt(column))));
  });
  return sheet;
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const parts = partsOf(bytes);
    if (!parts.some(({ name }) => name === "xl/workbook.xml")) throw new FileRefusal("not_a_table");
    const size = parts.reduce((total, part) => total + mostUnpacked(part), 0);
    if (size > LIMITS.fileBytes) throw new FileRefusal("too_large");
    const charts = parts.filter(({ name }) => /^xl\/chartsheets\/[^/]+\.xml$/.test(name));
    return await Promise.all((await worksheetsIn(bytes, charts.length)).map(sheetOf));
  } catch (error) {
    throw error instanceof FileRefusal ? error : new FileRefusal("damaged");
  }
}
