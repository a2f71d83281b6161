import { createAccount } from "@kratje/backend/controllers/account.controller";
import { mergeIntoCollection } from "@kratje/backend/controllers/collection.controller";
import { changeProfile } from "@kratje/backend/controllers/profile.controller";
import { shareGroup } from "@kratje/backend/controllers/sharing.controller";
import type { Services } from "@kratje/backend/services";
import { screenPush } from "@kratje/rules/screen-push";
import { buildCellar } from "./build-cellar";
import { contribute } from "./catalog";
import { DEMO_ACCOUNTS, type DemoAccount } from "./people";

async function addDemoAccount(services: Services, account: DemoAccount): Promise<void> {
  const { store, clock } = services;
  const cellar = buildCellar(account.plans, clock.now());
  const { accepted, rejected } = screenPush(cellar, clock.now());
  if (rejected.length > 0) throw new Error(`Invalid demo data: ${JSON.stringify(rejected)}`);
  const userId = await store.transaction(async (queries) => {
    const id = await createAccount(queries, account.email);
    await mergeIntoCollection(queries, id, accepted);
    return id;
  });

  for (const contribution of account.contributions)
    await contribute(services, userId, contribution);
  await changeProfile(services, userId, account.profile);
  const shared = cellar.groups.find(({ name }) => name === account.shares);
  if (shared) {
    await shareGroup(services, userId, shared.id, { invite: true, link: true, show_amounts: true });
  }
}

/** An account that exists is left as it is, so what you changed in it outlasts a restart. */
export async function addDemoAccounts(services: Services): Promise<void> {
  for (const account of DEMO_ACCOUNTS) {
    if (!(await services.store.users.idOf(account.email))) await addDemoAccount(services, account);
  }
}
