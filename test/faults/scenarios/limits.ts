import { LIMITS } from "@kratje/schemas";
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { call } from "../../support/calls";
import { aProduct } from "../../support/products";
import { newAddress } from "../../support/quick-sign-in";
import { newUser } from "../../support/user";
import { aBeer } from "../../support/wire-samples";
import { scratchFolder } from "../clean-up";
import { atOnce, times } from "../repeat";
import type { Report, Scenario } from "../scenario";
import { refusalsAt, verdictOn } from "../server/refusals";
import { openSite, type RunningBackend, type Site, SMALL_HEAP } from "../server/site";

const FULL_PUSHES = 8;
/** About as many as fit in one push. */
const WORDY_BEERS = 480;
const EMPTY_OBJECTS = 1_660_000;

const wordyBeers = (length: number) =>
  times(length, () => aBeer({ notes: "€".padEnd(LIMITS.noteLength, "x") }));

/** The importer's refusal, up to its advice. */
function previewRefusal(file: string): Promise<string> {
  const env = { ...process.env, ...SMALL_HEAP };
  return new Promise((resolve) => {
    execFile("npm", ["run", "--silent", "import:preview", "--", file], { env }, (_, __, cause) =>
      resolve(cause.split(",")[0] ?? ""),
    );
  });
}

async function signInLimits(site: Site, backend: RunningBackend, report: Report): Promise<void> {
  const refused = refusalsAt(site, report);
  const email = newAddress();
  const post = async (step: string, code?: string) =>
    (await call(backend, `POST /auth/${step}`, { body: { email, code, sign_up: true } })).outcome;
  const tryRight = () => post("verify", site.codeFor(email));
  async function wasteACode(): Promise<void> {
    await post("request-code");
    await atOnce(5, () =>
      post("verify", site.codeFor(email) === "00000000" ? "11111111" : "00000000"),
    );
  }

  await wasteACode();
  await refused("A 6th try at a code", /wrong_code/, tryRight);
  await wasteACode();
  await refused("A try after 10 wrong ones", /too_many_requests/, tryRight);
  await atOnce(3, () => post("request-code"));
  await refused("A 6th mail", /too_many_requests/, () => post("request-code"));
}

async function fullPushes(backend: RunningBackend, report: Report): Promise<void> {
  // No JSON takes more memory for its size than empty objects do.
  const padding = times(EMPTY_OBJECTS, () => ({}));
  for (const beers of [wordyBeers(WORDY_BEERS), [{ ...aBeer(), padding }]]) {
    await atOnce(FULL_PUSHES, async () => {
      const user = await newUser(backend);
      assert.equal(await verdictOn(user, { beers }), "200");
      assert.equal((await user.held("beers")).length, beers.length);
    });
  }
  report(
    `It stored ${FULL_PUSHES} pushes of 5 MB at once: of long notes, and again of empty objects.`,
  );
}

export const limits: Scenario = async (report) => {
  const site = await openSite();
  const backend = await site.startBackend();
  const user = await newUser(backend);
  const refused = refusalsAt(site, report);
  const pushing = (beers: object[]) => () => verdictOn(user, { beers });

  await refused(
    "A name of 201 characters",
    /invalid_record/,
    pushing([aBeer({ name: "x".repeat(201) })]),
  );
  await refused(
    "A note of 10,001 characters",
    /invalid_record/,
    pushing([aBeer({ notes: "x".repeat(10_001) })]),
  );
  await refused("A push of 2,001 records", /too_many_records/, pushing(times(2001, aBeer)));
  await refused(
    "A push of 1,660,000 records",
    /too_many_records/,
    pushing(times(EMPTY_OBJECTS, () => ({}))),
  );
  await refused("A push of over 5 MB", /too_large/, pushing(wordyBeers(500)));

  const contribute = () => user.outcome("POST /catalog", aProduct());
  for (let made = 0; made < 500; made++) assert.equal(await contribute(), "200");
  await refused("A 501st contribution", /too_many_contributions/, contribute);

  const guess = () => user.outcome("POST /groups/join", { code: "AAAAAAAA" });
  await atOnce(30, guess);
  await refused("A 31st wrong invite code", /too_many_requests/, guess);
  await signInLimits(site, backend, report);

  const file = join(await scratchFolder(), "cellar.csv");
  await writeFile(file, "name,count\n".padEnd(50_000_001, "Orval,1\n"));
  await refused("A file of over 50 MB", /50 MB/, () => previewRefusal(file));

  await fullPushes(backend, report);
};
