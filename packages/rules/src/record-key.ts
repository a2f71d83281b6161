import type { Records, TableName } from "@kratje/schemas";

/** What identifies a record within its table. A group member has no id of its own. */
export function recordKey(record: Records[TableName]): string {
  return "id" in record ? record.id : `${record.group_id}:${record.beer_id}`;
}
