import type { Counter } from "@kratje/backend/store/counters.store";
import type { RevisedRecord } from "@kratje/backend/store/records.store";
import type { User } from "@kratje/backend/store/users.store";
import type { Contribution, StoredProfile } from "@kratje/rules/caps";
import type { CatalogVersion } from "@kratje/rules/catalog/history";
import type { PendingCode, Session } from "@kratje/rules/sign-in";
import type { Deal } from "@kratje/rules/trades/lifecycle";
import type { CatalogEntry } from "@kratje/schemas";
import { randomUUID } from "node:crypto";

/** A row is replaced and never edited, so a shallow copy is enough to roll back to. */
export interface MemoryTables {
  epoch: string;
  codes: Map<string, PendingCode>;
  counters: Map<string, Counter>;
  records: Map<string, RevisedRecord & { userId: string }>;
  sessions: Map<string, Session>;
  users: Map<string, User>;
  catalog: Map<string, CatalogEntry>;
  versions: Map<string, CatalogVersion>;
  contributions: Map<string, Contribution>;
  profiles: Map<string, StoredProfile>;
  trades: Map<string, Deal>;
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
    catalog: new Map(from?.catalog),
    versions: new Map(from?.versions),
    contributions: new Map(from?.contributions),
    profiles: new Map(from?.profiles),
    trades: new Map(from?.trades),
  };
}

export function removeWhere<T>(rows: Map<string, T>, matches: (row: T) => boolean): void {
  for (const [key, row] of rows) if (matches(row)) rows.delete(key);
}

/** Says how many rows it changed. */
export function changeWhere<T>(
  rows: Map<string, T>,
  matches: (row: T) => boolean,
  change: Partial<T>,
): number {
  const found = [...rows].filter(([, row]) => matches(row));
  for (const [key, row] of found) rows.set(key, { ...row, ...change });
  return found.length;
}
