import { setTimeout as sleep } from "node:timers/promises";
import { buildWebApp } from "../browser/support/web-app";
import { buildBackend } from "../support/backend-process";
import { cleanUp } from "./clean-up";
import type { Scenario } from "./scenario";
import { drain } from "./scenarios/drain";
import { fullStorage } from "./scenarios/full-storage";
import { largestAccount } from "./scenarios/largest-account";
import { limits } from "./scenarios/limits";
import { outage } from "./scenarios/outage";
import { restore } from "./scenarios/restore";
import { stoppedApp } from "./scenarios/stopped-app";

const ON_THE_SERVER = { outage, restore, drain, limits, "largest-account": largestAccount };
const IN_THE_APP = { "stopped-app": stoppedApp, "full-storage": fullStorage };
const SCENARIOS: Record<string, Scenario> = { ...ON_THE_SERVER, ...IN_THE_APP };

/** Several times what the longest scenario needs. */
const DEADLINE_S = 180;

async function deadline(): Promise<never> {
  await sleep(DEADLINE_S * 1000);
  throw new Error(`Not done after ${DEADLINE_S} s.`);
}

async function passes(name: string, scenario: Scenario): Promise<boolean> {
  console.log(`\n${name}`);
  const start = Date.now();
  try {
    await Promise.race([scenario((finding) => console.log(`  ${finding}`)), deadline()]);
    console.log(`  ok, ${Math.round((Date.now() - start) / 1000)} s`);
    return true;
  } catch (error) {
    console.log("  FAILED:", error instanceof Error ? error.stack : error);
    return false;
  } finally {
    await cleanUp();
  }
}

const wanted = process.argv.slice(2);
if (wanted.some((name) => !Object.hasOwn(SCENARIOS, name))) {
  console.error(`Usage: npm run faults -- [${Object.keys(SCENARIOS).join("] [")}]`);
  process.exit(2);
}
const chosen = Object.entries(SCENARIOS).filter(
  ([name]) => wanted.length === 0 || wanted.includes(name),
);

for (const signal of ["SIGINT", "SIGTERM"]) {
  process.on(signal, () => void cleanUp().then(() => process.exit(1)));
}

await buildBackend();
if (chosen.some(([name]) => name in IN_THE_APP)) await buildWebApp();

let failed = 0;
for (const [name, scenario] of chosen) if (!(await passes(name, scenario))) failed++;
console.log(`\n${chosen.length - failed} passed, ${failed} failed`);
// A scenario that failed may have left its devices at work.
process.exit(failed > 0 ? 1 : 0);
