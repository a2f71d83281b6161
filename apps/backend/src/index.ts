import { RATE_LIMITS } from "@kratje/rules/rate-limits";
import pino from "pino";
import { buildApp } from "./app";
import { connectDatabase } from "./database";
import { exitWith } from "./exit-with";
import { scheduleJobs } from "./jobs/schedule";
import { listen } from "./listen";
import { smtpMailer } from "./mail/smtp-mailer";
import { migrate } from "./migrations";
import type { Services } from "./services";
import { readSettings, serverSettings } from "./settings";
import { postgresStore } from "./store/postgres-store";
import { takingTurns } from "./turns";

try {
  const settings = readSettings(serverSettings, process.env);
  const db = connectDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  // Buffered, since a write for each request costs as much as a query. Exiting flushes it.
  const output = pino.destination({ minLength: 4096, periodicFlush: 200 });
  const logger = pino({ level: settings.LOG_LEVEL }, output);
  const services: Services = {
    store: postgresStore(db),
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    clock: { now: Date.now },
    logger,
    inTurn: takingTurns(),
    rateLimits: RATE_LIMITS,
    authSecret: settings.AUTH_SECRET,
    publicUrl: settings.PUBLIC_URL,
    trustedProxies: settings.TRUSTED_PROXIES,
  };

  await migrate(db).catch((error) => exitWith("The database at DATABASE_URL can't be used", error));
  const server = await listen(buildApp(services), settings.HOST, settings.PORT);
  const stopJobs = scheduleJobs(services);
  const stopSignal = new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
  logger.info({ url: server.url }, "listening");

  logger.info({ signal: await stopSignal }, "draining");
  stopJobs();
  await server.drain();
  await db.destroy();
  logger.info({ peak_mib: Math.ceil(process.resourceUsage().maxRSS / 1024) }, "stopped");
} catch (error) {
  exitWith("The backend can't run", error);
}
