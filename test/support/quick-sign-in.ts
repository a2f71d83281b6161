import { createAccount } from "@kratje/backend/controllers/account.controller";
import { openSession } from "@kratje/backend/controllers/sessions.controller";
import type { Store } from "@kratje/backend/store/store";
import type { Grant } from "@kratje/schemas";
import { randomUUID } from "node:crypto";

export interface TestAccount extends Grant {
  email: string;
}

export const newAddress = (): string => `${randomUUID()}@kratje.test`;

/** A session without the mail, for a new user unless the address has an account. */
export async function quickSignIn(
  store: Store,
  now: number,
  email: string = newAddress(),
): Promise<TestAccount> {
  const userId = (await store.users.idOf(email)) ?? (await createAccount(store, email));
  return { email, ...(await openSession(store, userId, now)) };
}
