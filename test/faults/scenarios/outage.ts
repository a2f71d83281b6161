import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";
import { audit } from "../crowd/audit";
import { Crowd } from "../crowd/crowd";
import type { Scenario } from "../scenario";
import { Balancer } from "../server/balancer";
import { openSite, POOL_SIZE } from "../server/site";

const PEOPLE = 100;
const ROUNDS = ["records", "trades", "records", "trades"] as const;

export const outage: Scenario = async (report) => {
  const site = await openSite();
  const survivor = await site.startBackend();
  let victim = await site.startBackend();
  const balancer = new Balancer([survivor, victim]);
  const crowd = new Crowd(balancer, site.codeFor);
  await crowd.welcome(PEOPLE);

  balancer.loss = 0.05;
  await crowd.workDuring(async () => {
    for (const table of ROUNDS) {
      for (const disturb of [site.cutConnections, () => balancer.stop(victim, "SIGKILL")]) {
        await sleep(500);
        // More than one pool holds, so both processes are in mid-write.
        await site.holdingWrites(table, () => site.untilHeldUp(POOL_SIZE + 1).then(disturb));
      }
      victim = await site.startBackend();
      balancer.backends.push(victim);
    }
    balancer.loss = 0;
  });

  report(
    `${2 * PEOPLE} devices made ${crowd.changes} changes and ${crowd.trades} trades on two processes.`,
  );
  report(
    `In mid-write, one was killed and all database connections were cut, ${ROUNDS.length} times each.`,
  );
  report(
    `That broke ${balancer.broken} of ${balancer.requests} requests, and ${balancer.lost} more lost their answer.`,
  );
  assert(balancer.broken > 0, "No request met a fault, so this proves nothing.");
  await audit(survivor, crowd.people, report);
};
