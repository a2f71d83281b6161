import { DAY_MS } from "@kratje/rules/durations";
import { call, syncer } from "@kratje/test/support/calls";
import { dumpDatabase } from "@kratje/test/support/dump-database";
import { newAddress } from "@kratje/test/support/quick-sign-in";
import { aBeer, aCollection } from "@kratje/test/support/wire-samples";
import { sql } from "kysely";
import pino from "pino";
import { expect, test, vi } from "vitest";
import { removeExpired } from "../controllers/upkeep.controller";
import { backendForFile } from "./backend-for-file";

let log = "";
const backend = await backendForFile({ logger: pino({}, { write: (line) => (log += line) }) });

const askCode = (email) => call(backend, "POST /auth/request-code", { body: { email } });

async function signUp() {
  const email = newAddress();
  await askCode(email);
  const code = backend.codeFor(email);
  const { body } = await call(backend, "POST /auth/verify", {
    body: { email, code, sign_up: true },
  });
  return { email, code, ...body };
}

test("the log tells of requests and faults, but holds no address, code, token, slug or beer", async () => {
  const account = await signUp();
  const device = syncer(backend, account);
  const beers = [aBeer({ name: "Secret Stout" })];
  await call(backend, "GET /g/secret-slug?secret-query");
  await call(backend, "GET /trades/secret-code", account);
  await call(backend, "GET /catalog?q=secret-search", account);
  await call(backend, "POST /groups/join", { ...account, body: { code: "secret-invite" } });

  // This makes PostgreSQL quote the beer's name in its error.
  await sql`alter table records add constraint trap check ((data ->> 'name')::int > 0) not valid`.execute(
    backend.db,
  );
  await expect(device.push({ beers })).rejects.toThrow("500 server_error");
  await sql`alter table records drop constraint trap`.execute(backend.db);
  await device.push({ beers });
  await device.pull();

  const bounce = new Error(`550 No such user\n    at ${account.email}`);
  vi.spyOn(backend.services.mailer, "send").mockRejectedValueOnce(bounce);
  await askCode(account.email);

  expect(log).toContain('"method":"POST","route":"/sync","status":500');
  expect(log).toContain('"code":"22P02"');
  expect(log).toContain("mail failed");
  expect(log).not.toMatch(/secret[ -]/i);
  for (const secret of [...Object.values(account), beers[0].id]) expect(log).not.toContain(secret);
});

test("the database holds no code or token, and no address without an account", async () => {
  const { token } = await signUp();
  const visitor = newAddress();
  await askCode(visitor);
  const dump = await dumpDatabase(backend.db);
  expect(dump).toContain("sign_in_codes");
  for (const secret of [token, visitor, backend.codeFor(visitor), "127.0.0.1"]) {
    expect(dump).not.toContain(secret);
  }
});

test("deleting an account leaves no row of it in any table", async () => {
  const rows = async () => (await dumpDatabase(backend.db)).replace(/^(counters [^,]+).*/gm, "$1");
  await call(backend, "GET /trades/wrong", await signUp());
  const before = await rows();

  const account = await signUp();
  await syncer(backend, account).push(aCollection());
  await call(backend, "PATCH /profile", { ...account, body: { display_name: "Leaver" } });
  await call(backend, "GET /trades/wrong", account);
  await call(backend, "POST /auth/verify", { body: account });
  await askCode(account.email);
  expect(await rows()).toContain(account.email);

  await call(backend, "DELETE /account", account);
  expect(await rows()).toBe(before);
});

test("codes, counters and sessions are removed once they have expired, and no sooner", async () => {
  const leftAfter = async (ms) => {
    backend.clock.advance(ms);
    await removeExpired(backend.services);
    const dump = await dumpDatabase(backend.db);
    return ["sign_in_codes", "counters", "sessions"].filter((table) => dump.includes(`${table} (`));
  };
  await askCode((await signUp()).email);
  expect(await leftAfter(0)).toEqual(["sign_in_codes", "counters", "sessions"]);
  expect(await leftAfter(DAY_MS)).toEqual(["sessions"]);
  expect(await leftAfter(179 * DAY_MS)).toEqual([]);
});
