import { CAP_AFTER_MS } from "@kratje/rules/caps";
import { dumpDatabase } from "@kratje/test/support/dump-database";
import { aProduct, fixEntry, scoreOf } from "@kratje/test/support/products";
import { newUsers } from "@kratje/test/support/user";
import { beforeEach, expect, onTestFinished, test } from "vitest";
import { awardAllCaps } from "../controllers/caps.controller";
import { connectDatabase } from "../database";
import { postgresStore } from "../store/postgres-store";
import { backendForFile, queueBehind } from "./backend-for-file";

const backend = await backendForFile();

let anna, bram, entry;
beforeEach(async () => {
  [anna, bram] = await newUsers(backend, 2);
  await anna.succeed("POST /catalog", aProduct());
  entry = await anna.succeed("POST /catalog", aProduct());
  backend.clock.advance(CAP_AFTER_MS);
});

const job = () => awardAllCaps(backend.services);
const together = (calls) =>
  queueBehind(backend, ({ contributions }) => contributions.lockAllOf(entry.id), calls);

test("two backends that run the job while the user looks count each Cap once", async () => {
  const db = connectDatabase(backend.databaseUrl);
  onTestFinished(() => db.destroy());
  const jobElsewhere = () => awardAllCaps({ ...backend.services, store: postgresStore(db) });
  await together([job, jobElsewhere, () => scoreOf(anna)]);
  expect(await scoreOf(anna)).toEqual({ caps: 2, pending: 0 });
});

test.each(["before", "after"])(
  "an account deleted just %s the job leaves its entries, and no trace",
  async (when) => {
    const calls = [() => anna.outcome("DELETE /account"), job];
    expect(await together(when === "before" ? calls : calls.reverse())).toContain("204");
    expect(await dumpDatabase(backend.db)).not.toContain(anna.user_id);
    expect(await fixEntry(bram, entry, { abv: 9 })).toMatchObject({ id: entry.id, version: 2 });
  },
);
