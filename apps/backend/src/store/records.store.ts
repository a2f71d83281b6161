import { inChunks } from "@kratje/rules/arrays";
import type { PageSize } from "@kratje/rules/cursor";
import { UNSHARED } from "@kratje/rules/merge";
import type { FiledRecord, Stored } from "@kratje/rules/stored-records";
import type { Group, TableName } from "@kratje/schemas";
import { sql } from "kysely";
import type { Database } from "../schema/tables";
import { anyOf } from "./any-of";
import { type Keys, recordQueries } from "./record-queries";
import { writeRecords } from "./write-records";

export interface RevisedRecord extends FiledRecord {
  revision: number;
}

export type ShareField = "invite_code" | "public_slug";

/** Each write takes the user's row lock, and gives every record the user's next revision. */
export interface RecordStore {
  find<T extends TableName>(userId: string, table: T, keys: Keys): Promise<Map<string, Stored[T]>>;
  countUndeleted(userId: string, table: TableName): Promise<number>;
  /** Among the groups of all users. */
  findShared(
    field: ShareField,
    key: string,
  ): Promise<{ ownerId: string; group: Group } | undefined>;
  /** In order of revision. */
  pageAfter(userId: string, revision: number, size: PageSize): Promise<RevisedRecord[]>;
  /** Overwrites without merging. Each key may occur once. */
  put(userId: string, records: readonly FiledRecord[]): Promise<void>;
  /** Writes the records whose key is new, unless the collection is full, and says how many. */
  addNew(userId: string, records: readonly FiledRecord[]): Promise<number>;
  /** For all users, and without new revisions, so it goes with a new epoch. */
  unshareAllGroups(): Promise<void>;
}

/** Keeps a large push from being held in memory a second time, as text. */
const RECORDS_PER_STATEMENT = 200;

export function recordStore(db: Database): RecordStore {
  const { ownedBy, within } = recordQueries(db);

  return {
    async find(userId, table, keys) {
      const rows = await within(userId, table)
        .where("key", "=", anyOf(keys))
        .select(["key", "data"])
        .execute();
      return new Map(rows.map(({ key, data }) => [key, data as Stored[typeof table]]));
    },
    async countUndeleted(userId, table) {
      const { count } = await within(userId, table)
        .where(sql<boolean>`data -> 'deleted' = 'false'`)
        .select(db.fn.countAll().as("count"))
        .executeTakeFirstOrThrow();
      return Number(count);
    },
    findShared: (field, key) =>
      db
        .selectFrom("records")
        .select(["user_id as ownerId", "data as group"])
        .where("table_name", "=", "groups")
        .where(sql`data ->> ${sql.lit(field)}`, "=", key)
        .$narrowType<{ group: Group }>()
        .executeTakeFirst(),
    pageAfter(userId, revision, size) {
      const candidates = ownedBy(userId)
        .where("revision", ">", String(revision))
        .select(["table_name", "key", "data", "revision"])
        .select(sql<number>`sum(bytes) over (order by revision) - bytes`.as("bytes_before"))
        .orderBy("revision")
        .limit(size.records);
      return db
        .selectFrom(candidates.as("candidates"))
        .where("bytes_before", "<", size.bytes)
        .select(["table_name as table", "key", "data as record"])
        .select(sql<number>`revision::float8`.as("revision"))
        .orderBy("candidates.revision")
        .execute();
    },
    async put(userId, records) {
      for (const chunk of inChunks(records, RECORDS_PER_STATEMENT)) {
        await writeRecords(db, userId, chunk, "overwrite");
      }
    },
    addNew: (userId, records) => writeRecords(db, userId, records, "add"),
    async unshareAllGroups() {
      const unshared = sql`${JSON.stringify(UNSHARED)}::jsonb`;
      await db
        .updateTable("records")
        .set({ data: sql`data || ${unshared}` })
        .where("table_name", "=", "groups")
        .where(sql<boolean>`not data @> ${unshared}`)
        .execute();
    },
  };
}
