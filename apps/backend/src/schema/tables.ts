import type { Stored } from "@kratje/rules/stored-records";
import type { TableName } from "@kratje/schemas";
import type { ColumnType, Generated, Kysely } from "kysely";

/** `pg` reads a bigint as text. */
type Revision = ColumnType<string, never, never>;

export interface Tables {
  sync_epoch: { epoch: string };
  users: { id: string; email: string; revision: Revision };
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
}

export type Database = Kysely<Tables>;
