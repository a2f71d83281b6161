import type { TableName } from "@kratje/schemas";
import type { SelectQueryBuilder } from "kysely";
import type { Database, Tables } from "../schema/tables";
import { anyOf } from "./any-of";

export type Keys = readonly string[];
type Records = SelectQueryBuilder<Tables, "records", object>;

/** Each narrows the records down along one of their indexes. */
interface RecordQueries {
  ownedBy(userId: string): Records;
  within(userId: string, table: TableName): Records;
  below(userId: string, table: TableName, parentIds: Keys): Records;
}

export function recordQueries(db: Database): RecordQueries {
  const ownedBy = (userId: string) => db.selectFrom("records").where("user_id", "=", userId);
  const within = (userId: string, table: TableName) =>
    ownedBy(userId).where("table_name", "=", table);
  const below = (userId: string, table: TableName, parentIds: Keys) =>
    within(userId, table).where("parent_id", "=", anyOf(parentIds));
  return { ownedBy, within, below };
}
