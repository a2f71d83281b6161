import { EXPORT_FORMAT, LIMITS } from "@kratje/schemas";
import { groupBy } from "../arrays";
import { giveWay } from "../pace";
import { type Backup, readBackup } from "./files/backup";
import { decodeText } from "./files/decode";
import { readDelimited } from "./files/delimited";
import { isObject, jsonTable } from "./files/json-table";
import { isFilled, type Sheet } from "./files/sheet";
import { readWorkbook } from "./files/workbook";
import { columnCount, findLayout, type Layout } from "./layout";
import { FileRefusal } from "./problems";

export interface PickedFile {
  name: string;
  size: number;
  /** The file's first `length` bytes. */
  read(length: number): Promise<Uint8Array>;
}

export interface Table {
  sheet: Sheet;
  layout: Layout;
}

/** The table that looks most like a list of beers comes first. */
export type Tables = [Table, ...Table[]];
export type OpenedFile = { backup: Backup } | { tables: Tables };

const ZIP = [0x50, 0x4b, 0x03, 0x04];
/** Of an .xls, and of an .xlsx with a password. */
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];

const HEAD_LENGTH = 1024;
const OWN_EXPORT = new RegExp(`^\\s*\\{\\s*"format":\\s*"${EXPORT_FORMAT}"|^record[,;]name[,;]`);
const JSON_START = /^\s*(\{\s*["}]|\[\s*[[\]{"\d])/;
const DOCUMENT_START = /^\s*(<[!?a-z]|%PDF|\{\\rtf)/i;
// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\x00-\x08\x0e-\x1a]/g;
/** Text can hold a stray one, but a picture is full of them. */
const MOST_CONTROL_CHARACTERS = 4;

const startsWith = (bytes: Uint8Array, signature: number[]): boolean =>
  signature.every((byte, position) => bytes[position] === byte);

/** Without a known header, what tells a table from prose is that its rows are equally wide. */
function isTabular({ sheet, layout }: Table): boolean {
  if (layout.headerAt !== null) return true;
  const rows = sheet.rows.filter(isFilled);
  const byWidth = groupBy(rows, (cells) => cells.length);
  return [...byWidth.values()].some((alike) => alike.length >= 0.8 * rows.length);
}

function tablesOf(sheets: Sheet[]): OpenedFile {
  const filled = sheets.filter(({ rows }) => rows.some(isFilled));
  if (filled.length === 0) throw new FileRefusal("empty");
  const [likeliest, ...others] = filled
    .map((sheet) => ({ sheet, layout: findLayout(sheet) }))
    .filter(isTabular)
    .sort((a, b) => columnCount(b.layout) - columnCount(a.layout));
  if (!likeliest) throw new FileRefusal("not_a_table");
  return { tables: [likeliest, ...others] };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new FileRefusal("damaged");
  }
}

async function openText(text: string): Promise<OpenedFile> {
  const head = text.slice(0, HEAD_LENGTH);
  const binary = (head.match(CONTROL_CHARACTERS) ?? []).length > MOST_CONTROL_CHARACTERS;
  if (binary || DOCUMENT_START.test(head)) throw new FileRefusal("not_a_table");
  await giveWay();
  if (!JSON_START.test(head)) return tablesOf([await readDelimited(text)]);

  const json = parseJson(text);
  return isObject(json) && json.format === EXPORT_FORMAT
    ? { backup: await readBackup(json) }
    : tablesOf([jsonTable(json)]);
}

/** Goes by what is in a file, not by its name. Rejects with a `FileRefusal` if it is of no use. */
export async function openFile(file: PickedFile): Promise<OpenedFile> {
  if (file.size === 0) throw new FileRefusal("empty");
  if (file.size > LIMITS.fileBytes && !OWN_EXPORT.test(decodeText(await file.read(HEAD_LENGTH)))) {
    throw new FileRefusal("too_large");
  }
  const bytes = await file.read(file.size);
  if (startsWith(bytes, COMPOUND_FILE)) throw new FileRefusal("old_excel");
  return startsWith(bytes, ZIP) ? tablesOf(await readWorkbook(bytes)) : openText(decodeText(bytes));
}
