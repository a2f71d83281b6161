import assert from "node:assert/strict";
import type { User } from "../../support/user";
import type { Report } from "../scenario";
import type { Site } from "./site";

/** As long as the app waits. The report has the real times, which depend on the machine. */
const PATIENCE_MS = 10_000;

type Refused = (what: string, expected: RegExp, attempt: () => Promise<string>) => Promise<void>;

/** Gives the check that an attempt is refused in time, by name, and changes no collection. */
export function refusalsAt({ db }: Site, report: Report): Refused {
  const revisions = db.selectFrom("users").select(["revision", "bytes"]).orderBy("id");
  return async (what, expected, attempt) => {
    const before = await revisions.execute();
    const start = Date.now();
    const refusal = await attempt();
    const ms = Date.now() - start;
    report(`${what.padEnd(32)} ${String(ms).padStart(5)} ms  ${refusal}`);
    assert.match(refusal, expected);
    assert(ms < PATIENCE_MS, "The refusal took too long.");
    assert.deepEqual(await revisions.execute(), before);
  };
}

/** The code for the whole push, or else for its first rejected record. */
export async function verdictOn(user: User, changes: object): Promise<string> {
  const { outcome, body } = await user.ask("POST /sync", { changes });
  return body.rejected?.[0]?.code ?? outcome;
}
