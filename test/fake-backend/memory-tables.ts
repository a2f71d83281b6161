import type { Counter } from "@kratje/backend/store/counters.store";
import type { RevisedRecord } from "@kratje/backend/store/records.store";
import type { User } from "@kratje/backend/store/users.store";
import type { PendingCode, Session } from "@kratje/rules/sign-in";
import { randomUUID } from "node:crypto";

/** A row is replaced and never edited, so a shallow copy is enough to roll back to. */
export interface MemoryTables {
  epoch: string;
  codes: Map<string, PendingCode>;
  counters: Map<string, Counter>;
  records: Map<string, RevisedRecord & { userId: string }>;
  sessions: Map<string, Session>;
  users: Map<string, User>;
}

/** Empty tables, or a copy of the given ones. */
export function memoryTables(from?: MemoryTables): MemoryTables {
  return {
    epoch: from?.epoch ?? randomUUID(),
    codes: new Map(from?.codes),
    counters: new Map(from?.counters),
    records: new Map(from?.records),
    sessions: new Map(from?.sessions),
    users: new Map(from?.users),
  };
}

export function removeWhere<T>(rows: Map<string, T>, matches: (row: T) => boolean): void {
  for (const [key, row] of rows) if (matches(row)) rows.delete(key);
}
