import { accountOn } from "@kratje/client/account/account";
import { serverAt } from "@kratje/client/api/server";
import { createFakeBackend } from "@kratje/test/fake-backend/fake-backend";
import { memoryVault } from "@kratje/test/support/memory-vault";
import { stockedPhone } from "./stocked-phone";

export const EMAIL = "anna@example.com";

/** A stocked phone that can reach a fake backend. Hand its `services` to `launchApp`. */
export async function onlinePhone(backend = createFakeBackend()) {
  const phone = await stockedPhone();
  const vault = memoryVault();
  const serverAddress = { baseURL: backend.url, adapter: "fetch", env: { fetch: backend.fetch } };
  const account = accountOn({ cellar: phone.cellar, server: serverAt(serverAddress), vault });
  return {
    ...phone,
    backend,
    account,
    services: { openDatabase: phone.openDatabase, serverAddress, vault },
  };
}

export async function signedInPhone(backend?) {
  const phone = await onlinePhone(backend);
  await phone.account.signIn(await phone.backend.signIn(EMAIL), EMAIL, "keep");
  return phone;
}
