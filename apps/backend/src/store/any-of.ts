import { type RawBuilder, sql } from "kysely";

/** One parameter, however long the list is. */
export function anyOf<T>(values: readonly T[]): RawBuilder<T> {
  return sql`any(${values})`;
}
