import { addDemoAccounts } from "@kratje/dev/demo/accounts";
import { buildCellar } from "@kratje/dev/demo/build-cellar";
import { DEMO_ACCOUNTS } from "@kratje/dev/demo/people";
import { thingsToTry } from "@kratje/dev/demo/things-to-try";
import { expect, test } from "vitest";
import { syncer } from "../support/calls";
import { newUser } from "../support/user";
import { NOW } from "../support/wire-samples";
import { bothBackends } from "./both-backends";

const backends = await bothBackends();

test.each(backends)(
  "the %s backend takes the demo cellars once, with their planned counts",
  async (_, backend) => {
    await addDemoAccounts(backend.services);
    await addDemoAccounts(backend.services);
    const counts = ({ batches = [] }) => batches.map(({ count }) => count);
    for (const { email, plans } of DEMO_ACCOUNTS) {
      const { changes } = await syncer(backend, await backend.signIn(email)).pull();
      expect(counts(changes)).toEqual(counts(buildCellar(plans, NOW)));
    }
  },
);

test.each(backends)("the %s backend knows what the demo says to try", async (_, backend) => {
  await addDemoAccounts(backend.services);
  const printed = await thingsToTry(backend.services);
  const visitor = await newUser(backend);

  for (const barcode of printed.match(/\b\d{13}\b/g)) {
    expect(await visitor.outcome(`GET /catalog/${barcode}`)).toBe("200");
  }
  const code = /Invite code +(\S+)/.exec(printed)[1];
  expect(await visitor.succeed("POST /groups/join", { code })).toMatchObject({ name: "Trappists" });
  expect(await visitor.outcome(`GET ${/https:\S+/.exec(printed)}`)).toBe("200");
  const { entries } = await visitor.succeed("GET /wall");
  expect(entries.map(({ caps }) => caps)).toEqual([3, 2, 1]);
});
