import { isRefusal } from "@kratje/schemas";
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";
import { buildBackend } from "../../support/backend-process";
import { call } from "../../support/calls";
import { dumpDatabase } from "../../support/dump-database";
import { shareBeers } from "../../support/shared-group";
import { openTrade } from "../../support/trading";
import { newUser } from "../../support/user";
import { scratchFolder } from "../clean-up";
import { audit } from "../crowd/audit";
import { Crowd } from "../crowd/crowd";
import type { Person } from "../crowd/person";
import type { Scenario } from "../scenario";
import { Balancer } from "../server/balancer";
import { openSite, type Site } from "../server/site";

const PEOPLE = 20;
const WORK_MS = 2000;
const run = promisify(execFile);

async function countRecords({ db }: Site): Promise<number> {
  return (await db.selectFrom("records").select("key").execute()).length;
}

/** The operator's steps, as docs/deployment.md gives them. */
async function restoreInto({ databaseUrl }: Site, backup: string, log: string[]): Promise<void> {
  const logFile = `${backup}.log`;
  await writeFile(logFile, log.join("\n"));
  await run("pg_restore", ["--single-transaction", "--no-owner", "--dbname", databaseUrl, backup]);
  const command = join(await buildBackend(), "commands/after-restore.mjs");
  await run(process.execPath, [command, logFile], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

async function signUpAgain({ email, devices }: Person): Promise<void> {
  for (const device of devices) {
    await assert.rejects(device.sync(), (error) => isRefusal(error, "signed_out"));
    await device.signIn(email, "keep");
  }
}

export const restore: Scenario = async (report) => {
  const [lost, restored] = [await openSite(), await openSite()];
  let live = lost;
  const before = await lost.startBackend();
  const balancer = new Balancer([before]);
  const crowd = new Crowd(balancer, (email) => live.codeFor(email));
  await crowd.welcome(PEOPLE);
  await crowd.workDuring(() => sleep(WORK_MS));

  const [owner, leaver] = [await newUser(before), await newUser(before)];
  await leaver.stock();
  const { beer, pick } = await owner.stock();
  const group = await shareBeers(owner, [beer]);
  const trade = await openTrade(owner, [pick(1)]);

  const backup = join(await scratchFolder(), "kratje.dump");
  await crowd.workDuring(async () => {
    await sleep(WORK_MS / 2);
    await run("pg_dump", ["--format=custom", "--file", backup, lost.databaseUrl]);
  });
  await owner.succeed(group.share, { link: false });
  await leaver.ask("DELETE /account");
  await crowd.welcome(1);
  await crowd.workDuring(() => sleep(WORK_MS));

  await balancer.stop(before, "SIGTERM");
  await restoreInto(restored, backup, lost.log);
  const [all, backedUp] = [await countRecords(lost), await countRecords(restored)];
  assert(backedUp < all, "The backup lacked nothing, so this proves nothing.");

  live = restored;
  const after = await restored.startBackend();
  balancer.backends.push(after);
  for (const latecomer of crowd.people.slice(PEOPLE)) await signUpAgain(latecomer);
  await crowd.syncAll();
  assert.equal(await countRecords(restored), all);
  report(`The devices put back the ${all - backedUp} records that the backup lacked.`);
  await audit(after, crowd.people, report);

  assert.equal((await call(after, group.page)).outcome, "404");
  assert.equal((await call(after, trade.read, owner)).body.state, "cancelled");
  assert(!(await dumpDatabase(restored.db)).includes(leaver.user_id), "A deleted account is back.");
  report("A revoked link and a deleted account stay gone, and an open trade is cancelled.");
};
