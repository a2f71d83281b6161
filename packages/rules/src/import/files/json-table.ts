import { FileRefusal } from "../problems";
import type { Sheet } from "./sheet";

/** Records that each bring keys of their own are no table, and would make an enormous one. */
const MOST_COLUMNS = 500;

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null;

const cellText = (value: unknown): string =>
  isObject(value) ? cellText(value.name) : String(value ?? "");

/** A list of records, as Untappd exports, laid out under a header as its CSV would be. */
export function jsonTable(json: unknown): Sheet {
  const records = [json, ...Object.values(json ?? {})].find(Array.isArray) as unknown[] | undefined;
  if (!records?.every(isObject)) throw new FileRefusal("not_a_table");
  if (records.every(Array.isArray)) {
    return { name: "", rows: records.map((cells) => Object.values(cells).map(cellText)) };
  }

  const keys = new Set<string>();
  for (const record of records) for (const key of Object.keys(record)) keys.add(key);
  if (keys.size > MOST_COLUMNS) throw new FileRefusal("not_a_table");
  const headers = [...keys];
  const body = records.map((record) => headers.map((key) => cellText(record[key])));
  return { name: "", rows: [headers, ...body] };
}
