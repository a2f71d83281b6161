import { connectDatabase } from "@kratje/backend/database";
import { listen } from "@kratje/backend/listen";
import { smtpMailer } from "@kratje/backend/mail/smtp-mailer";
import { migrate } from "@kratje/backend/migrations/index";
import type { Database } from "@kratje/backend/schema/tables";
import { postgresStore } from "@kratje/backend/store/postgres-store";
import { createThrowawayDatabase } from "@kratje/dev/backend/databases";
import { openInbox } from "@kratje/dev/backend/inbox";
import { inboxPage } from "@kratje/dev/backend/inbox-page";
import { sql } from "kysely";
import { assembleBackend, type Overrides, type TestBackend } from "./test-backend";

export interface RealBackend extends TestBackend {
  db: Database;
  databaseUrl: string;
  /** Another process reads a code at `${inboxUrl}/code/${email}`. */
  inboxUrl: string;
  stop(): Promise<void>;
}

/** The backend on a free loopback port, with a database and an SMTP inbox of its own. */
export async function startRealBackend(
  overrides: Overrides = {},
  dump?: string,
): Promise<RealBackend> {
  const database = await createThrowawayDatabase();
  const db = connectDatabase(database.url);
  if (dump) await sql.raw(dump).execute(db);
  await migrate(db);

  const inbox = await openInbox();
  const mailer = smtpMailer(inbox.smtpUrl, "Kratje <code@kratje.test>");
  const backend = assembleBackend({ store: postgresStore(db), mailer, ...overrides }, inbox.mails);
  const server = await listen(backend.app, "127.0.0.1", 0);
  const page = await listen(inboxPage(inbox.mails), "127.0.0.1", 0);

  return {
    ...backend,
    url: server.url,
    db,
    databaseUrl: database.url,
    inboxUrl: page.url,
    async stop() {
      await Promise.all([server.drain(), page.drain()]);
      await Promise.all([inbox.close(), db.destroy()]);
      await database.drop();
    },
  };
}
