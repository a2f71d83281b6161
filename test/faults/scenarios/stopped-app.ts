import assert from "node:assert/strict";
import type { Collector } from "../../browser/support/collector";
import { type Contents, inspect } from "../app/inspect";
import { killAt, type Moment } from "../app/kill-at";
import { finishImport, IMPORTED_BEERS, startImport, withImport } from "../app/large-import";
import { newPhone } from "../app/phone";
import type { Scenario } from "../scenario";

async function takeOneOut(app: Collector): Promise<void> {
  await app.page.goto("/");
  await app.row("Test Tripel").tap();
  await app.tap("Take out", "Take out 1 bottle");
}

export const stoppedApp: Scenario = async (report) => {
  const phone = await newPhone();
  let launch = await phone.launch();

  async function reopen(): Promise<Contents> {
    launch = await phone.launch();
    return inspect(phone, launch);
  }
  async function afterKill(
    moment: Moment,
    use: (app: Collector) => Promise<unknown>,
  ): Promise<Contents> {
    await killAt(launch, moment, () => use(launch.app));
    return reopen();
  }

  const migration = { statements: ["create table beers", "create table listings"] };
  assert.deepEqual(await afterKill(migration, (app) => app.page.goto("/")), {
    beers: 0,
    bottles: 0,
  });
  report("Killed in mid-migration, it opens whole.");

  await launch.app.stock("Test Tripel", 6);
  const write = { statements: ['insert into "consumptions"', "update batches"] };
  assert.deepEqual(await afterKill(write, takeOneOut), { beers: 1, bottles: 6 });
  report("Killed between a take-out and its new count, it has neither.");

  await takeOneOut(launch.app);
  await launch.app.stockTotal.getByText("5 bottles").waitFor();
  await launch.kill();
  const before = await reopen();
  assert.deepEqual(before, { beers: 1, bottles: 5 });
  report("Killed as soon as it shows a take-out, it has it.");

  const halfway = { statements: Array<string>(3).fill('insert into "batches"') };
  assert.deepEqual(await afterKill(halfway, startImport), before);
  report(`Killed halfway through an import of ${IMPORTED_BEERS} beers, it has none of them.`);

  const commit = { statements: ['insert into "batches"', "^commit"], runningMs: 20 };
  const found = await afterKill(commit, startImport);
  const committed = found.beers > before.beers;
  if (!committed) {
    assert.deepEqual(found, before);
    await finishImport(launch.app);
  }
  assert.deepEqual(await inspect(phone, launch), withImport(before));
  report(
    `Killed as the import commits, it has ${committed ? "all" : "none, and all after another try"}.`,
  );
};
