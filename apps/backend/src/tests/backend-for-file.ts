import { startRealBackend } from "@kratje/test/support/real-backend";
import { NOW } from "@kratje/test/support/wire-samples";
import { sql } from "kysely";
import { afterAll, beforeEach, vi } from "vitest";

/** A real backend for the tests of one file. Each starts with the clock at `NOW`. */
export async function backendForFile(overrides?) {
  const backend = await startRealBackend(overrides);
  beforeEach(() => backend.clock.set(NOW));
  afterAll(() => backend.stop());
  return backend;
}

export function untilAQueryWaitsForALock(db, besides = 0) {
  const waiting = sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  return vi.waitUntil(async () => (await waiting.execute(db)).rows.length > besides, 30_000);
}

/** Forces a race: holds a lock until the calls, in this order, are all stuck. Gives their results. */
export async function queueBehind({ services, db }, takeLock, calls, meanwhile?) {
  const started = [];
  await services.store.transaction(async (queries) => {
    await takeLock(queries);
    for (const [stuck, start] of calls.entries()) {
      started.push(start());
      await untilAQueryWaitsForALock(db, stuck);
    }
    meanwhile?.();
  });
  return Promise.all(started);
}
