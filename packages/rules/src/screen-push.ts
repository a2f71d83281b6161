import {
  barcodeField,
  type ErrorCode,
  LIMITS,
  type Push,
  RECORD_SCHEMAS,
  type Records,
  Refusal,
  type Rejection,
  type TableName,
  TABLES,
} from "@kratje/schemas";
import { typedBarcodeKey } from "./barcodes";
import { HOUR_MS } from "./durations";
import { stampOf } from "./merge";
import { type FiledRecord, fileRecord } from "./stored-records";

/** The new year starts first at UTC+14. */
const EARLIEST_ZONE_MS = 14 * HOUR_MS;
const ECHOED_ID_LENGTH = 100;

function objectionTo(record: Records[TableName], now: number): ErrorCode | null {
  const lastYear = new Date(now + EARLIEST_ZONE_MS).getUTCFullYear();
  if ("year" in record && record.year !== null && record.year > lastYear) return "invalid_record";
  return Date.parse(stampOf(record)) > now + LIMITS.stampAheadMs ? "stamp_in_future" : null;
}

/** The key that a record gives itself, however malformed it is. */
function claimedKey(table: TableName, sent: unknown): string {
  const fields: Record<string, unknown> = Object(sent);
  const parts = table === "group_members" ? [fields.group_id, fields.beer_id] : [fields.id];
  return parts.map((id) => (typeof id === "string" ? id.slice(0, ECHOED_ID_LENGTH) : "")).join(":");
}

function asBarcodeKey(sent: string): string {
  if (barcodeField.safeParse(sent).success) return sent;
  const typed = typedBarcodeKey(sent);
  return "key" in typed ? typed.key : sent;
}

/** Null counts as absent, also where a field has a default, and a barcode may come as printed. */
function readRecord(table: TableName, sent: unknown): Records[TableName] | undefined {
  const schema = RECORD_SCHEMAS[table];
  const fields: Record<string, unknown> = {};
  for (const name in schema.shape) fields[name] = Object(sent)[name] ?? undefined;
  if (typeof fields.barcode === "string") fields.barcode = asBarcodeKey(fields.barcode);
  return schema.safeParse(fields).data;
}

/** Judges each record of a push by itself. */
export function screenPush(
  changes: Push["changes"],
  now: number,
): { accepted: FiledRecord[]; rejected: Rejection[] } {
  const size = TABLES.reduce((total, table) => total + (changes[table]?.length ?? 0), 0);
  if (size > LIMITS.pushRecords) throw new Refusal("too_many_records");

  const accepted: FiledRecord[] = [];
  const rejected: Rejection[] = [];
  for (const table of TABLES) {
    for (const sent of changes[table] ?? []) {
      const record = readRecord(table, sent);
      const code = record ? objectionTo(record, now) : "invalid_record";
      if (code) rejected.push({ table, id: claimedKey(table, sent), code });
      else if (record) accepted.push(fileRecord(table, record));
    }
  }
  return { accepted, rejected };
}
