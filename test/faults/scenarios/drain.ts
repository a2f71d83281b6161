import assert from "node:assert/strict";
import { newUser } from "../../support/user";
import { aBeer } from "../../support/wire-samples";
import { times } from "../repeat";
import type { Scenario } from "../scenario";
import { openSite, POOL_SIZE } from "../server/site";
import { until } from "../waiting";

export const drain: Scenario = async (report) => {
  const site = await openSite();
  const backend = await site.startBackend();
  const user = await newUser(backend);

  const { pushes, exitCode } = await site.holdingWrites("records", async () => {
    const pushes = times(POOL_SIZE, () =>
      user.outcome("POST /sync", { changes: { beers: [aBeer()] } }).catch(() => "dropped"),
    );
    await site.untilHeldUp(POOL_SIZE);
    const exitCode = backend.stop("SIGTERM");
    await until("it was draining", () => backend.lastLog().msg === "draining");
    return { pushes, exitCode };
  });

  for (const push of pushes) assert.equal(await push, "200");
  assert.equal(await exitCode, 0);
  assert.equal(await site.store.records.countUndeleted(user.user_id, "beers"), POOL_SIZE);
  report(
    `After SIGTERM it stored and answered the ${POOL_SIZE} pushes under way, and ended with 0.`,
  );
};
