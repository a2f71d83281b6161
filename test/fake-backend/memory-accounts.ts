import type { CodeStore } from "@kratje/backend/store/codes.store";
import type { Counter, CounterStore } from "@kratje/backend/store/counters.store";
import type { SessionStore } from "@kratje/backend/store/sessions.store";
import type { UserStore } from "@kratje/backend/store/users.store";
import { changeWhere, type MemoryTables, removeWhere } from "./memory-tables";

function removals(
  rows: Map<string, { expiresAt: number }>,
): Pick<CodeStore, "remove" | "removeExpired"> {
  return {
    remove: async (key) => void rows.delete(key),
    removeExpired: async (now) => removeWhere(rows, ({ expiresAt }) => expiresAt <= now),
  };
}

export function memoryUsers(tables: MemoryTables): UserStore {
  const { users, sessions, records, profiles, versions, contributions } = tables;
  return {
    add: async (id, email) => void users.set(id, { id, email, revision: 0, bytes: 0 }),
    find: async (id) => users.get(id),
    idOf: async (email) => [...users.values()].find((user) => user.email === email)?.id,
    lock: async (id) => users.get(id),
    async remove(id) {
      users.delete(id);
      removeWhere(sessions, ({ userId }) => userId === id);
      removeWhere(records, ({ userId }) => userId === id);
      profiles.delete(id);
      changeWhere(versions, ({ updatedBy }) => updatedBy === id, { updatedBy: null });
      changeWhere(contributions, ({ userId }) => userId === id, { userId: null });
    },
  };
}

export function memorySessions({ sessions }: MemoryTables): SessionStore {
  return {
    add: async (tokenHash, session) => void sessions.set(tokenHash, session),
    find: async (tokenHash) => sessions.get(tokenHash),
    async extend(tokenHash, expiresAt) {
      const session = sessions.get(tokenHash);
      if (session) sessions.set(tokenHash, { ...session, expiresAt });
    },
    ...removals(sessions),
  };
}

export function memoryCodes({ codes }: MemoryTables): CodeStore {
  return {
    put: async (addressHash, code) => void codes.set(addressHash, code),
    lock: async (addressHash) => codes.get(addressHash),
    ...removals(codes),
  };
}

export function memoryCounters({ counters }: MemoryTables): CounterStore {
  const running = (key: string, now: number): Counter | undefined => {
    const counter = counters.get(key);
    return counter && counter.expiresAt > now ? counter : undefined;
  };
  return {
    async add(key, step, now) {
      const before = running(key, now);
      const after = before ? { ...before, count: before.count + step.count } : step;
      counters.set(key, after);
      return after;
    },
    findRunning: async (key, now) => running(key, now),
    ...removals(counters),
  };
}
