import { buildApp } from "@kratje/backend/app";
import { connectDatabase } from "@kratje/backend/database";
import { scheduleJobs } from "@kratje/backend/jobs/schedule";
import { listen } from "@kratje/backend/listen";
import { smtpMailer } from "@kratje/backend/mail/smtp-mailer";
import { migrate } from "@kratje/backend/migrations/index";
import type { Services } from "@kratje/backend/services";
import { postgresStore } from "@kratje/backend/store/postgres-store";
import { takingTurns } from "@kratje/backend/turns";
import { RATE_LIMITS } from "@kratje/rules/rate-limits";
import { addDemoAccounts } from "../demo/accounts";
import { DEV_DATABASE_URL, ensureDevDatabase } from "./databases";
import { faultsOnly } from "./faults-only";
import { openInbox } from "./inbox";
import { inboxPage } from "./inbox-page";
import { codeIn } from "./mailed-code";

interface Addresses {
  host: string;
  port: number;
  publicUrl: string;
  inboxPort: number;
}

/** The backend with demo accounts, mailing to a local inbox. It runs until the process ends. */
export async function startDevBackend({
  host,
  port,
  publicUrl,
  inboxPort,
}: Addresses): Promise<Services> {
  await ensureDevDatabase();
  const db = connectDatabase(DEV_DATABASE_URL);
  await migrate(db);

  const inbox = await openInbox((mail) => console.log(`Code for ${mail.to}: ${codeIn(mail)}`));
  const services: Services = {
    store: postgresStore(db),
    mailer: smtpMailer(inbox.smtpUrl, "Kratje <code@kratje.test>"),
    clock: { now: Date.now },
    logger: faultsOnly,
    inTurn: takingTurns(),
    // Trying things out takes more sign-ins than real use does.
    rateLimits: { ...RATE_LIMITS, mailsPerAddress: RATE_LIMITS.mailsPerNetwork },
    authSecret: "a secret that only development uses",
    publicUrl,
    trustedProxies: 0,
  };
  await addDemoAccounts(services);
  await listen(buildApp(services), host, port);
  // Whoever reads the inbox can sign in, so it stays on loopback whatever the host is.
  await listen(inboxPage(inbox.mails), "127.0.0.1", inboxPort);
  scheduleJobs(services);
  return services;
}
