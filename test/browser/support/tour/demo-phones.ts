import { addDemoAccounts } from "@kratje/dev/demo/accounts";
import type { TradePick } from "@kratje/schemas";
import { TestDevice } from "../../../support/test-device";
import { replaceDatabase } from "../replace-database";
import type { Guide } from "./guide";

export const ANNA = "anna@kratje.test";
export const BRAM = "bram@kratje.test";

/** A demo account's phone, outside the browser. */
export async function phoneOf({ backend }: Guide, email: string): Promise<TestDevice> {
  await addDemoAccounts(backend.services);
  return TestDevice.signedIn(backend, email);
}

/** Restarts the app in the browser with all that this phone holds. */
export async function pickUp({ page }: Guide, phone: TestDevice, path = "/"): Promise<void> {
  await replaceDatabase(page, phone.sqlite);
  await page.evaluate(
    (token) => localStorage.setItem("kratje-session-token", token ?? ""),
    await phone.vault.read(),
  );
  await page.goto(path);
}

export async function beAnna(guide: Guide, path?: string): Promise<void> {
  await pickUp(guide, await phoneOf(guide, ANNA), path);
}

export async function twoBottlesOf(phone: TestDevice): Promise<TradePick[]> {
  const { batches } = await phone.records();
  const fullest = batches.reduce((most, batch) => (batch.count > most.count ? batch : most));
  return [{ batch_id: fullest.id, quantity: 2 }];
}
