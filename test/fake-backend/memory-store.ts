import type { Queries, Store } from "@kratje/backend/store/store";
import { takingTurns } from "@kratje/backend/turns";
import { memoryCodes, memoryCounters, memorySessions, memoryUsers } from "./memory-accounts";
import { memoryContributions, memoryProfiles } from "./memory-caps";
import { memoryCatalog, memoryVersions } from "./memory-catalog";
import { memoryHoldings } from "./memory-holdings";
import { memoryEpoch, memoryRecords } from "./memory-records";
import { type MemoryTables, memoryTables } from "./memory-tables";
import { memoryTrades } from "./memory-trades";

function queriesOn(tables: MemoryTables): Queries {
  return {
    catalog: memoryCatalog(tables),
    codes: memoryCodes(tables),
    contributions: memoryContributions(tables),
    counters: memoryCounters(tables),
    epoch: memoryEpoch(tables),
    holdings: memoryHoldings(tables),
    profiles: memoryProfiles(tables),
    records: memoryRecords(tables),
    sessions: memorySessions(tables),
    trades: memoryTrades(tables),
    users: memoryUsers(tables),
    versions: memoryVersions(tables),
  };
}

function withEachKey<T extends object>(shape: T, make: (key: keyof T) => unknown): T {
  return Object.fromEntries(Object.keys(shape).map((key) => [key, make(key as keyof T)])) as T;
}

/** Runs one query or transaction at a time, which is why it needs no locks. */
export function memoryStore(): Store {
  let tables = memoryTables();
  const turns = takingTurns();
  const inTurn = <T>(work: () => Promise<T>): Promise<T> => turns("tables", work);
  const alone: Store["snapshot"] = (work) => inTurn(() => work(queriesOn(tables)));
  const shape = queriesOn(tables);
  const singleQueries = withEachKey(shape, (subject) =>
    withEachKey(shape[subject], (name) => {
      return (...args: unknown[]) =>
        alone(async (all) => Reflect.apply(all[subject][name], null, args));
    }),
  );

  return {
    ...singleQueries,
    snapshot: alone,
    transaction: (work) =>
      inTurn(async () => {
        const draft = memoryTables(tables);
        const result = await work(queriesOn(draft));
        tables = draft;
        return result;
      }),
  };
}
