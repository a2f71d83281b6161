import type { CatalogEntry, ErrorCode, ListName, Records, TableName } from "@kratje/schemas";
import type { Generated, Kysely } from "kysely";

/** One batch of a stock-take: what the app said, and what stood there at that moment. */
export interface Tally {
  batch_id: string;
  expected: number;
  counted: number;
  at: string;
}

export interface DeviceTables extends Records {
  /** One row for each beer that shows, derived from the records at every write. */
  listings: { id: string; list: ListName; sort_key: string; bottles: number };
  /** The records still to push. A record that changes again gets a new `seq`. */
  outbox: {
    seq: Generated<number>;
    table_name: TableName;
    record_key: string;
    rejection: ErrorCode | null;
  };
  tallies: Tally;
  catalog_cache: CatalogEntry;
  device_state: { key: string; json: string };
}

export type DeviceDatabase = Kysely<DeviceTables>;

/** SQLite stores these as 0 and 1. */
export const BOOLEAN_COLUMNS = ["deleted", "show_amounts"];
