import { createThrowawayDatabase } from "@kratje/dev/backend/databases";
import { openInbox } from "@kratje/dev/backend/inbox";
import { latestCode } from "@kratje/dev/backend/mailed-code";
import { buildBackend, startBackendProcess } from "@kratje/test/support/backend-process";
import { call, overHttp, syncer } from "@kratje/test/support/calls";
import { aProduct } from "@kratje/test/support/products";
import { newAddress, quickSignIn } from "@kratje/test/support/quick-sign-in";
import { aBeer } from "@kratje/test/support/wire-samples";
import iconv from "iconv-lite";
import { sql } from "kysely";
import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { connectDatabase } from "../database";
import { postgresStore } from "../store/postgres-store";
import { untilAQueryWaitsForALock } from "./backend-for-file";

let database, db, store, inbox;
beforeEach(async () => {
  [database, inbox] = await Promise.all([createThrowawayDatabase(), openInbox()]);
  db = connectDatabase(database.url);
  store = postgresStore(db);
});
afterEach(() => Promise.all([db.destroy(), inbox.close()]).then(database.drop));

const changes = { beers: [aBeer({ updated_at: new Date().toISOString() })] };

async function start(settings = {}, onLog?) {
  const server = await startBackendProcess(
    {
      DATABASE_URL: database.url,
      SMTP_URL: inbox.smtpUrl,
      PGAPPNAME: "backend",
      ...settings,
    },
    onLog,
  );
  onTestFinished(() => server.stop("SIGKILL"));
  return { ...server, ...overHttp(server.url) };
}

async function operate(command, ...args) {
  const script = `${await buildBackend()}/commands/${command}.mjs`;
  const env = { ...process.env, DATABASE_URL: database.url };
  return (await promisify(execFile)(process.execPath, [script, ...args], { env })).stdout;
}

async function fileWith(content) {
  const folder = await mkdtemp(join(tmpdir(), "kratje-operator-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  const file = join(folder, "input");
  await writeFile(file, content);
  return file;
}

/** Does something while a push is stuck behind the user's lock. */
async function duringAPush(server, disturb) {
  const account = await quickSignIn(store, Date.now());
  const { answer } = await store.transaction(async ({ users }) => {
    await users.lock(account.user_id);
    const answer = call(server, "POST /sync", { ...account, body: { changes } });
    await untilAQueryWaitsForALock(db);
    await disturb();
    return { answer };
  });
  return { account, outcome: (await answer).outcome };
}

test("two processes start at once on an empty database, and serve one user in turn", async () => {
  const [one, two] = await Promise.all([start(), start()]);
  const email = newAddress();
  await call(one, "POST /auth/request-code", { body: { email } });
  const body = { email, code: latestCode(inbox.mails, email), sign_up: true };
  const grant = (await call(two, "POST /auth/verify", { body })).body;
  await syncer(one, grant).push(changes);
  expect((await syncer(two, grant).pull()).changes).toEqual(changes);
});

test("it does not start without a secret or a database, and says why in one line", async () => {
  await expect(start({ AUTH_SECRET: "" })).rejects.toThrow(
    /with 1\. .*AUTH_SECRET must be set.*\n$/,
  );
  await database.drop();
  await expect(start()).rejects.toThrow(/with 1\. .*DATABASE_URL can't be used.*\n$/);
});

test("on SIGTERM it answers the push under way, and then ends", async () => {
  const server = await start();
  let exitCode;
  const { outcome } = await duringAPush(server, async () => {
    exitCode = server.stop("SIGTERM");
    await vi.waitUntil(() => server.lastLog().msg === "draining", 30_000);
  });
  expect(outcome).toBe("200");
  expect(await exitCode).toBe(0);
  expect(server.lastLog().msg).toBe("stopped");
});

test("it outlives the cutting of its database connections, busy and idle", async () => {
  const server = await start();
  const { account, outcome } = await duringAPush(server, async () => {
    await call(server, "GET /health");
    await sql`select pg_terminate_backend(pid, 30000) from pg_stat_activity
      where datname = current_database() and application_name = 'backend'`.execute(db);
  });
  expect(outcome).toBe("500 server_error");
  expect(await syncer(server, account).push(changes)).toEqual([]);
});

test("it names a mail server or a database that has gone", async () => {
  const server = await start();
  await inbox.close();
  const body = { email: newAddress() };
  expect((await call(server, "POST /auth/request-code", { body })).outcome).toBe("502 mail_failed");
  expect((await call(server, "GET /health")).outcome).toBe("200");
  await database.drop();
  expect((await call(server, "GET /health")).outcome).toBe("503 server_error");
});

test("the after-restore command makes a running backend reset its devices", async () => {
  const device = syncer(await start(), await quickSignIn(store, Date.now()));
  const { cursor } = await device.pull();
  await operate("after-restore");
  expect((await device.pull(cursor)).reset).toBe(true);
});

test("the after-restore command deletes again the accounts that the log names", async () => {
  const log = [];
  const server = await start({}, (line) => log.push(JSON.stringify({ wrapped: line })));
  const [leaver, stayer] = [
    await quickSignIn(store, Date.now()),
    await quickSignIn(store, Date.now()),
  ];
  await call(server, "DELETE /account", leaver);
  await server.stop();
  expect(log.join()).not.toContain(leaver.email);

  await store.users.add(leaver.user_id, leaver.email);
  expect(await operate("after-restore", await fileWith(log.join("\n")))).toMatch(/again .*: 1\./);
  expect(await db.selectFrom("users").select("id").execute()).toEqual([{ id: stayer.user_id }]);
  await expect(operate("after-restore", "no-such.log")).rejects.toThrow("no-such.log");
});

test("the delete command removes one account, and logs it for after a restore", async () => {
  const server = await start();
  const [leaver, stayer] = [
    await quickSignIn(store, Date.now()),
    await quickSignIn(store, Date.now()),
  ];
  await syncer(server, leaver).push(changes);
  const log = await fileWith("");
  await expect(operate("account-delete", leaver.email)).rejects.toThrow("Usage");
  await expect(operate("account-delete", leaver.email, `${log}/below`)).rejects.toThrow("ENOTDIR");
  expect((await call(server, "GET /sync", leaver)).outcome).toBe("200");

  await operate("account-delete", leaver.email, log);
  expect((await call(server, "GET /sync", leaver)).outcome).toBe("401 signed_out");
  expect((await call(server, "GET /sync", stayer)).outcome).toBe("200");
  expect(await db.selectFrom("records").selectAll().execute()).toEqual([]);

  await store.users.add(leaver.user_id, leaver.email);
  expect(await operate("after-restore", log)).toMatch(/again .*: 1\./);
});

test.each(["utf-8", "utf-16le", "windows-1252"])(
  "the load command fills a new database from a file in %s, and reports its invalid rows",
  async (encoding) => {
    const text = "barcode;name\r\n01810622;Cœur d’Été\r\n123;Short\r\n";
    const file = await fileWith(iconv.encode(text, encoding, { addBOM: true }));

    expect(await operate("catalog-load", file)).toBe(
      "Row 3, barcode: Not 8, 12 or 13 digits long\n1 added, 0 already in the catalog, 1 invalid.\n",
    );
    expect(await store.catalog.find(["01810622"])).toMatchObject([{ name: "Cœur d’Été" }]);
  },
);

test("the revert command names an entry's author, and takes an account by id or address", async () => {
  const server = await start();
  const account = await quickSignIn(store, Date.now());
  const body = aProduct();
  for (const args of [
    ["--barcode", body.barcode],
    ["--account", account.user_id],
    ["--account", account.email.toUpperCase()],
  ]) {
    await call(server, "POST /catalog", { ...account, body });
    expect(await operate("catalog-revert", ...args)).toContain(`by ${account.user_id} is removed`);
  }
  await expect(operate("catalog-revert", "--account", "nobody")).rejects.toThrow("no such account");
  await expect(operate("catalog-revert")).rejects.toThrow("Usage");
});
