import type { Session } from "@kratje/rules/sign-in";
import type { Database } from "../schema/tables";

export interface SessionStore {
  add(tokenHash: string, session: Session): Promise<void>;
  find(tokenHash: string): Promise<Session | undefined>;
  extend(tokenHash: string, expiresAt: number): Promise<void>;
  remove(tokenHash: string): Promise<void>;
  removeExpired(now: number): Promise<void>;
}

export function sessionStore(db: Database): SessionStore {
  return {
    async add(tokenHash, { userId, expiresAt }) {
      await db
        .insertInto("sessions")
        .values({ token_hash: tokenHash, user_id: userId, expires_at: new Date(expiresAt) })
        .execute();
    },
    async find(tokenHash) {
      const row = await db
        .selectFrom("sessions")
        .select(["user_id", "expires_at"])
        .where("token_hash", "=", tokenHash)
        .executeTakeFirst();
      return row && { userId: row.user_id, expiresAt: row.expires_at.getTime() };
    },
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
