import type { Stored } from "@kratje/rules/stored-records";
import type { Beer, LedgerEntry, TableName } from "@kratje/schemas";
import { type NotNull, sql } from "kysely";
import type { Database } from "../schema/tables";
import { type Keys, recordQueries } from "./record-queries";
import { scan, type Visit } from "./scan";

/** Reads across a collection's records. What only the collection's size bounds is scanned. */
export interface HoldingStore {
  /** By beer. A beer without batches is absent. */
  countBatches(userId: string, beerIds: Keys): Promise<Map<string, number>>;
  batchIds(userId: string, beerIds: Keys): Promise<string[]>;
  batchesWithoutNotes(userId: string, beerIds: Keys): Promise<Stored["batches"][]>;
  /** In the order of a replay. */
  scanLedger(userId: string, batchIds: Keys, visit: Visit<LedgerEntry>): Promise<void>;
  /** Of all the user's beers, deleted ones too. */
  scanBeerNames(userId: string, visit: Visit<Pick<Beer, "id" | "name" | "brewery">>): Promise<void>;
  scanMembers(
    userId: string,
    groupId: string,
    visit: Visit<Stored["group_members"]>,
  ): Promise<void>;
}

export function holdingStore(db: Database): HoldingStore {
  const { within, below } = recordQueries(db);
  const recordsIn = <T>(rows: { data: unknown }[]): T[] => rows.map(({ data }) => data as T);

  return {
    async countBatches(userId, beerIds) {
      if (beerIds.length === 0) return new Map();
      const rows = await below(userId, "batches", beerIds)
        .select(["parent_id", db.fn.countAll().as("count")])
        .groupBy("parent_id")
        .$narrowType<{ parent_id: NotNull }>()
        .execute();
      return new Map(rows.map(({ parent_id, count }) => [parent_id, Number(count)]));
    },
    async batchIds(userId, beerIds) {
      const rows = await below(userId, "batches", beerIds).select("key").execute();
      return rows.map(({ key }) => key);
    },
    async batchesWithoutNotes(userId, beerIds) {
      const withoutNote = sql`data || '{"note": null}'`.as("data");
      return recordsIn(await below(userId, "batches", beerIds).select(withoutNote).execute());
    },
    scanLedger(userId, batchIds, visit) {
      const entries = (table: TableName) => below(userId, table, batchIds).select(["key", "data"]);
      const ledger = db
        .selectFrom(entries("consumptions").unionAll(entries("adjustments")).as("ledger"))
        .select("data")
        .orderBy(sql`(data ->> 'at') collate "C"`)
        .orderBy("key");
      return scan(db, ledger, (rows) => visit(recordsIn(rows)));
    },
    scanBeerNames(userId, visit) {
      const names = within(userId, "beers").select([
        "key as id",
        sql<string>`data ->> 'name'`.as("name"),
        sql<string | null>`data ->> 'brewery'`.as("brewery"),
      ]);
      return scan(db, names, visit);
    },
    scanMembers(userId, groupId, visit) {
      const members = below(userId, "group_members", [groupId]).select("data");
      return scan(db, members, (rows) => visit(recordsIn(rows)));
    },
  };
}
