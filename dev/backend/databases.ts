import { connectDatabase } from "@kratje/backend/database";
import { causeOf } from "@kratje/backend/exit-with";
import { type RawBuilder, sql } from "kysely";
import { randomBytes } from "node:crypto";

const LOCAL_SERVER = "postgres://localhost:5432";
const NO_SUCH_DATABASE = "3D000";

export const DEV_DATABASE_URL: string = process.env.DATABASE_URL || `${LOCAL_SERVER}/kratje_dev`;

function siblingUrl(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function runOn(url: string, statement: RawBuilder<unknown>): Promise<void> {
  const db = connectDatabase(url);
  await statement.execute(db).finally(() => db.destroy());
}

function explain(error: unknown): never {
  const advice = "Start it, or set DATABASE_URL=postgres://user:password@host:5432/kratje_dev";
  throw new Error(`PostgreSQL can't be used (${causeOf(error)}). ${advice}`);
}

const runOnServer = (statement: RawBuilder<unknown>): Promise<void> =>
  runOn(siblingUrl("postgres"), statement).catch(explain);

// A server set up without a locale would default to SQL_ASCII.
const createDatabase = (name: string): Promise<void> =>
  runOnServer(sql`create database ${sql.id(name)} template template0 encoding 'UTF8'`);

export async function ensureDevDatabase(): Promise<void> {
  await runOn(DEV_DATABASE_URL, sql`select`).catch(async (error) => {
    if (error.code !== NO_SUCH_DATABASE) explain(error);
    const name = decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1));
    await createDatabase(name);
  });
}

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database on the same server as the one for development, which it leaves alone. */
export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const name = `kratje_tmp_${randomBytes(6).toString("hex")}`;
  await createDatabase(name);
  return {
    url: siblingUrl(name),
    drop: () => runOnServer(sql`drop database if exists ${sql.id(name)} with (force)`),
  };
}
