import type { Contribution } from "@kratje/rules/caps";
import type { Stored } from "@kratje/rules/stored-records";
import type { Deal, Lot } from "@kratje/rules/trades/lifecycle";
import type { CatalogEntry, TableName } from "@kratje/schemas";
import type { ColumnType, Generated, JSONColumnType, Kysely } from "kysely";

/** `pg` reads a bigint as text. */
type Revision = ColumnType<string, never, never>;

export type EntryRow = Omit<CatalogEntry, "updated_at"> & { updated_at: Date };

export interface Tables {
  sync_epoch: { epoch: string };
  users: { id: string; email: string; revision: Revision; bytes: Generated<number> };
  sessions: { token_hash: string; user_id: string; expires_at: Date };
  sign_in_codes: { address_hash: string; code_hash: string; wrong_tries: number; expires_at: Date };
  counters: { key: string; count: number; expires_at: Date };
  records: {
    user_id: string;
    table_name: TableName;
    key: string;
    parent_id: string | null;
    revision: Revision;
    data: Stored[TableName];
    bytes: Generated<number>;
  };
  catalog_entries: EntryRow & { phrase: string; words: string };
  catalog_versions: EntryRow & { updated_by: string | null; standing: boolean };
  contributions: {
    id: string;
    catalog_id: string;
    user_id: string | null;
    version: number;
    kind: Contribution["kind"];
    status: Contribution["status"];
    created_at: Date;
  };
  profiles: {
    user_id: string;
    display_name: string | null;
    name_key: string | null;
    on_wall: Generated<boolean>;
    caps: Generated<number>;
  };
  trades: {
    id: string;
    code: string;
    state: Deal["state"];
    from_user: string | null;
    to_user: string | null;
    offered: JSONColumnType<Lot[]>;
    returned: JSONColumnType<Lot[]>;
    check_number: string | null;
    stock_short: boolean;
    expires_at: Date;
  };
}

export type Database = Kysely<Tables>;
