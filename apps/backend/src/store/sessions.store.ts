import type { Session } from "@kratje/rules/sign-in";
import DataLoader from "dataloader";
import type { Database } from "../schema/tables";
import { anyOf } from "./any-of";

export interface SessionStore {
  add(tokenHash: string, session: Session): Promise<void>;
  find(tokenHash: string): Promise<Session | undefined>;
  extend(tokenHash: string, expiresAt: number): Promise<void>;
  remove(tokenHash: string): Promise<void>;
  removeExpired(now: number): Promise<void>;
}

async function findEach(db: Database, hashes: readonly string[]): Promise<(Session | undefined)[]> {
  const rows = await db
    .selectFrom("sessions")
    .selectAll()
    .where("token_hash", "=", anyOf(hashes))
    .execute();
  const byHash = new Map(rows.map((row) => [row.token_hash, row]));
  return hashes.map((hash) => {
    const row = byHash.get(hash);
    return row && { userId: row.user_id, expiresAt: row.expires_at.getTime() };
  });
}

export function sessionStore(db: Database): SessionStore {
  // Requests that arrive together share one query. Nothing is cached, so signing out is immediate.
  const lookups = new DataLoader((hashes: readonly string[]) => findEach(db, hashes), {
    cache: false,
    batchScheduleFn: setImmediate,
  });

  return {
    async add(tokenHash, { userId, expiresAt }) {
      await db
        .insertInto("sessions")
        .values({ token_hash: tokenHash, user_id: userId, expires_at: new Date(expiresAt) })
        .execute();
    },
    find: (tokenHash) => lookups.load(tokenHash),
    async extend(tokenHash, expiresAt) {
      await db
        .updateTable("sessions")
        .set({ expires_at: new Date(expiresAt) })
        .where("token_hash", "=", tokenHash)
        .execute();
    },
    async remove(tokenHash) {
      await db.deleteFrom("sessions").where("token_hash", "=", tokenHash).execute();
    },
    async removeExpired(now) {
      await db.deleteFrom("sessions").where("expires_at", "<=", new Date(now)).execute();
    },
  };
}
