import type { Records, TableName } from "@kratje/schemas";
import { mergeRecord } from "./merge";
import type { FiledRecord, Stored } from "./stored-records";

export interface MergedRecord extends FiledRecord {
  /** The server's copy before the push. */
  held?: Stored[TableName];
}

const placeOf = ({ table, key }: FiledRecord): string => `${table}/${key}`;

// Merging never looks at the count that a stored batch lacks.
const asRecord = (stored: Stored[TableName]): Records[TableName] => stored as Records[TableName];

/** What the server holds after a push: one record for each pushed key, whichever copy won. */
export function mergePush(
  pushed: readonly FiledRecord[],
  held: readonly FiledRecord[],
): MergedRecord[] {
  const before = new Map(held.map((filed) => [placeOf(filed), filed]));
  const after = new Map<string, FiledRecord>();
  for (const filed of pushed) {
    const place = placeOf(filed);
    const rival = after.get(place) ?? before.get(place);
    const record = rival
      ? mergeRecord(asRecord(filed.record), asRecord(rival.record))
      : filed.record;
    after.set(place, { ...filed, record });
  }
  return Array.from(after, ([place, filed]) => ({ ...filed, held: before.get(place)?.record }));
}
