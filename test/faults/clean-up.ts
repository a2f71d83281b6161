import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

const steps: (() => unknown)[] = [];
let underWay: Promise<unknown> = Promise.resolve();

/** Runs when the scenario ends, also if it hangs or is interrupted. The latest goes first. */
export function atCleanUp(step: () => unknown): void {
  steps.unshift(step);
}

export async function cleanUp(): Promise<void> {
  for (const step of steps.splice(0)) underWay = underWay.then(() => step()).catch(console.error);
  await underWay;
}

export async function scratchFolder(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), "kratje-faults-"));
  atCleanUp(() => rm(folder, { recursive: true, maxRetries: 5 }));
  return folder;
}
