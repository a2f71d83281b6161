import { createAccount } from "@kratje/backend/controllers/account.controller";
import { mergeIntoCollection } from "@kratje/backend/controllers/collection.controller";
import type { Services } from "@kratje/backend/services";
import { screenPush } from "@kratje/rules/screen-push";
import { ANNAS_CELLAR } from "./anna";
import { BRAMS_CELLAR } from "./bram";
import { buildCellar } from "./build-cellar";

export const DEMO_ACCOUNTS = [
  { email: "anna@kratje.test", plans: ANNAS_CELLAR },
  { email: "bram@kratje.test", plans: BRAMS_CELLAR },
];

/** An account that exists is left as it is, so what you changed in it outlasts a restart. */
export async function addDemoAccounts({ store, clock }: Services): Promise<void> {
  for (const { email, plans } of DEMO_ACCOUNTS) {
    await store.transaction(async (queries) => {
      if (await queries.users.idOf(email)) return;
      const { accepted, rejected } = screenPush(buildCellar(plans, clock.now()), clock.now());
      if (rejected.length > 0) throw new Error(`Invalid demo data: ${JSON.stringify(rejected)}`);
      await mergeIntoCollection(queries, await createAccount(queries, email), accepted);
    });
  }
}
