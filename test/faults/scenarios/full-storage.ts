import assert from "node:assert/strict";
import { inspect } from "../app/inspect";
import { finishImport, startImport, withImport } from "../app/large-import";
import { newPhone } from "../app/phone";
import type { Scenario } from "../scenario";

/** Enough to begin writing the import, and too little to finish. */
const BYTES_LEFT = 1_000_000;

export const fullStorage: Scenario = async (report) => {
  const phone = await newPhone();
  const cramped = await phone.launch();
  const { app } = cramped;
  await app.page.goto("/");
  await app.stock("Test Tripel", 6);
  const before = { beers: 1, bottles: 6 };

  const { origin } = phone;
  const devtools = await app.page.context().newCDPSession(app.page);
  const { usage } = await devtools.send("Storage.getUsageAndQuota", { origin });
  await devtools.send("Storage.overrideQuotaForOrigin", { origin, quotaSize: usage + BYTES_LEFT });
  await startImport(app);
  await app.text(/free storage/).waitFor();
  assert.deepEqual(await inspect(phone, cramped), before);
  report("Out of storage in mid-import, it says so, and opens with all that it had.");

  await cramped.kill();
  const roomy = await phone.launch();
  await finishImport(roomy.app);
  assert.deepEqual(await inspect(phone, roomy), withImport(before));
  report("With room again, the same import goes through.");
};
