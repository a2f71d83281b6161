import { addDemoAccounts, DEMO_ACCOUNTS } from "@kratje/dev/demo/accounts";
import { buildCellar } from "@kratje/dev/demo/build-cellar";
import { expect, test } from "vitest";
import { syncer } from "../support/calls";
import { NOW } from "../support/wire-samples";
import { bothBackends } from "./both-backends";

test.each(await bothBackends())(
  "the %s backend takes the demo cellars once, with their planned counts",
  async (_, backend) => {
    await addDemoAccounts(backend.services);
    await addDemoAccounts(backend.services);
    const counts = ({ batches }) => batches.map(({ count }) => count);
    for (const { email, plans } of DEMO_ACCOUNTS) {
      const { changes } = await syncer(backend, await backend.signIn(email)).pull();
      expect(counts(changes)).toEqual(counts(buildCellar(plans, NOW)));
    }
  },
);
