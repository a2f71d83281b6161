import { connectDatabase } from "@kratje/backend/database";
import type { Database, Tables } from "@kratje/backend/schema/tables";
import { postgresStore } from "@kratje/backend/store/postgres-store";
import type { Store } from "@kratje/backend/store/store";
import { createThrowawayDatabase } from "@kratje/dev/backend/databases";
import { openInbox } from "@kratje/dev/backend/inbox";
import { latestCode } from "@kratje/dev/backend/mailed-code";
import { sql } from "kysely";
import { type BackendProcess, startBackendProcess } from "../../support/backend-process";
import { overHttp } from "../../support/calls";
import { quickSignIn } from "../../support/quick-sign-in";
import type { TestBackend } from "../../support/test-backend";
import { atCleanUp } from "../clean-up";
import { until } from "../waiting";

export const SMALL_HEAP = { NODE_OPTIONS: "--max-old-space-size=256" };
export const POOL_SIZE = 5;

export type RunningBackend = BackendProcess & Pick<TestBackend, "fetch" | "signIn">;

/** An empty database and an inbox, on which to run the production build. */
export interface Site {
  db: Database;
  store: Store;
  databaseUrl: string;
  /** Of all its processes. */
  log: string[];
  codeFor(email: string): string;
  startBackend(): Promise<RunningBackend>;
  cutConnections(): Promise<void>;
  /** Holds up all writes to a table, halfway through their transactions, during `meanwhile`. */
  holdingWrites<T>(table: keyof Tables, meanwhile: () => Promise<T>): Promise<T>;
  untilHeldUp(connections: number): Promise<void>;
}

const ITS_CONNECTIONS = sql`pg_stat_activity
  where datname = current_database() and application_name = 'backend'`;

export async function openSite(): Promise<Site> {
  const database = await createThrowawayDatabase();
  atCleanUp(database.drop);
  const db = connectDatabase(database.url, 2);
  const inbox = await openInbox();
  atCleanUp(() => Promise.all([db.destroy(), inbox.close()]));
  const store = postgresStore(db);
  const log: string[] = [];
  const settings = {
    ...SMALL_HEAP,
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: String(POOL_SIZE),
    SMTP_URL: inbox.smtpUrl,
    PGAPPNAME: "backend",
  };

  return {
    db,
    store,
    log,
    databaseUrl: database.url,
    codeFor: (email) => latestCode(inbox.mails, email),
    async startBackend() {
      const backend = await startBackendProcess(settings, (line) => log.push(line));
      atCleanUp(() => backend.stop("SIGKILL"));
      return {
        ...backend,
        ...overHttp(backend.url),
        signIn: (email) => quickSignIn(store, Date.now(), email),
      };
    },
    async cutConnections() {
      await sql`select pg_terminate_backend(pid) from ${ITS_CONNECTIONS}`.execute(db);
    },
    holdingWrites: (table, meanwhile) =>
      db.transaction().execute(async (transaction) => {
        await sql`lock table ${sql.table(table)} in share mode`.execute(transaction);
        return meanwhile();
      }),
    untilHeldUp: (connections) =>
      until(`${connections} connections were held up`, async () => {
        const waiting = sql`select from ${ITS_CONNECTIONS} and wait_event_type = 'Lock'`;
        return (await waiting.execute(db)).rows.length >= connections;
      }),
  };
}
