import { Kysely, PostgresDialect } from "kysely";
import { userInfo } from "node:os";
import pg from "pg";
import type { Database } from "./schema/tables";

/** Like psql, falls back on the system's user name. `pg` only looks at `USER`, which may be unset. */
function withUser(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (url.username || url.searchParams.has("user") || process.env.PGUSER) return databaseUrl;
  url.searchParams.set("user", userInfo().username);
  return url.href;
}

export function connectDatabase(databaseUrl: string, poolSize?: number): Database {
  const pool = new pg.Pool({
    connectionString: withUser(databaseUrl),
    max: poolSize,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    // A frozen process must not keep a user's row locked.
    idle_in_transaction_session_timeout: 30_000,
  });

  // A cut connection fails its query and is replaced. Unheard, its event would end the process.
  const carryOn = (): void => undefined;
  pool.on("error", carryOn);
  pool.on("connect", (client) => client.on("error", carryOn));

  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
