import { sql } from "kysely";
import type { Database } from "../schema/tables";

export interface Counter {
  count: number;
  expiresAt: number;
}

export interface CounterStore {
  /** Adds the step's count to a running counter, or else starts over as the step. */
  add(key: string, step: Counter, now: number): Promise<Counter>;
  findRunning(key: string, now: number): Promise<Counter | undefined>;
  remove(key: string): Promise<void>;
  removeExpired(now: number): Promise<void>;
}

export function counterStore(db: Database): CounterStore {
  return {
    async add(key, step, now) {
      const running = sql`counters.expires_at > ${new Date(now)}`;
      const row = await db
        .insertInto("counters")
        .values({ key, count: step.count, expires_at: new Date(step.expiresAt) })
        .onConflict((conflict) =>
          conflict.column("key").doUpdateSet({
            count: sql`excluded.count + case when ${running} then counters.count else 0 end`,
            expires_at: sql`case when ${running} then counters.expires_at else excluded.expires_at end`,
          }),
        )
        .returningAll()
        .executeTakeFirstOrThrow();
      return { count: row.count, expiresAt: row.expires_at.getTime() };
    },
    async findRunning(key, now) {
      const row = await db
        .selectFrom("counters")
        .selectAll()
        .where("key", "=", key)
        .where("expires_at", ">", new Date(now))
        .executeTakeFirst();
      return row && { count: row.count, expiresAt: row.expires_at.getTime() };
    },
    async remove(key) {
      await db.deleteFrom("counters").where("key", "=", key).execute();
    },
    async removeExpired(now) {
      await db.deleteFrom("counters").where("expires_at", "<=", new Date(now)).execute();
    },
  };
}
