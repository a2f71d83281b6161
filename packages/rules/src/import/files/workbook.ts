import { LIMITS } from "@kratje/schemas";
import { strFromU8, strToU8, type Unzipped, unzipSync, zipSync } from "fflate";
import readXlsxFile from "read-excel-file/universal";
import { giveWay } from "../pace";
import { FileRefusal } from "../problems";
import { markPercentCells, percentStyles } from "./percent-cells";
import type { Sheet } from "./sheet";

const isXml = ({ name }: { name: string }): boolean => /\.(xml|rels)$/.test(name);

/** From the archive's index alone. fflate never unpacks more than the index says. */
function unpackedSize(bytes: Uint8Array): number {
  let total = 0;
  unzipSync(bytes, {
    filter(part) {
      if (isXml(part)) total += Math.max(part.size, part.originalSize);
      return false;
    },
  });
  return total;
}

function unpack(bytes: Uint8Array): Unzipped {
  if (unpackedSize(bytes) > LIMITS.fileBytes) throw new FileRefusal("too_large");
  const parts = unzipSync(bytes, { filter: isXml });
  if (!parts["xl/workbook.xml"]) throw new FileRefusal("not_a_table");

  const styles = percentStyles(strFromU8(parts["xl/styles.xml"] ?? new Uint8Array()));
  for (const [path, xml] of Object.entries(parts)) {
    if (styles.size > 0 && path.startsWith("xl/worksheets/"))
      parts[path] = strToU8(markPercentCells(strFromU8(xml), styles));
  }
  return parts;
}

/** With the 15 digits that a spreadsheet shows, so that 8.300000000000001 is 8.3 again. */
function numberAsShown(stored: string): string {
  const sign = stored.endsWith("%") ? "%" : "";
  return Number((parseFloat(stored) * (sign ? 100 : 1)).toPrecision(15)) + sign;
}

function cellText(cell: unknown): string {
  if (!(cell instanceof Date)) return String(cell ?? "");
  // A workbook's times have no zone. The library hands them over as if they were UTC.
  const toTheSecond = new Date(Math.round(cell.getTime() / 1000) * 1000);
  return Number.isNaN(toTheSecond.getTime()) ? "#####" : toTheSecond.toISOString().slice(0, 19);
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const parts = unpack(bytes);
    await giveWay();
    // The library inflates a large part in a Worker, which Hermes lacks. So it gets them inflated.
    const inflated = zipSync(parts, { level: 0 });
    await giveWay();
    const sheets = await readXlsxFile(inflated, { parseNumber: numberAsShown });
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((cells) => cells.map(cellText)),
    }));
  } catch (error) {
    throw error instanceof FileRefusal ? error : new FileRefusal("damaged");
  }
}
