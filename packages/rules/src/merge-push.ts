import { LIMITS, type Records, type Rejection, type TableName } from "@kratje/schemas";
import { mergeRecord } from "./merge";
import type { FiledRecord, Stored } from "./stored-records";

export interface MergedRecord extends FiledRecord {
  /** What keeping it does to the number of beers: 1, 0 or -1. */
  beersAdded: number;
}

const placeOf = ({ table, key }: FiledRecord): string => `${table}/${key}`;
const beersIn = (filed?: FiledRecord): number =>
  Number(filed?.table === "beers" && !filed.record.deleted);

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
  return Array.from(after, ([place, filed]) => ({
    ...filed,
    beersAdded: beersIn(filed) - beersIn(before.get(place)),
  }));
}

/** Turns away the new beers that don't fit. Beers deleted in the same push make room. */
export function withinBeerLimit(
  merged: readonly MergedRecord[],
  beersHeld: number,
): { kept: FiledRecord[]; rejected: Rejection[] } {
  const freed = merged.filter(({ beersAdded }) => beersAdded < 0).length;
  const room = Math.max(LIMITS.beers - beersHeld + freed, 0);
  const surplus = new Set(merged.filter(({ beersAdded }) => beersAdded > 0).slice(room));
  return {
    kept: merged.filter((filed) => !surplus.has(filed)),
    rejected: Array.from(surplus, ({ table, key }) => ({ table, id: key, code: "too_many_beers" })),
  };
}
