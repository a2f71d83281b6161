import { withoutParty } from "@kratje/rules/trades/lifecycle";
import { randomUUID } from "node:crypto";
import { keyedHash } from "../secrets";
import type { Services } from "../services";
import type { Queries } from "../store/store";
import { allowance } from "./allowance";

export async function createAccount(queries: Queries, email: string): Promise<string> {
  const userId = randomUUID();
  await queries.users.add(userId, email);
  return userId;
}

export function deleteAccount(services: Services, userId: string): Promise<void> {
  return services.store.transaction(async (queries) => {
    const user = await queries.users.find(userId);
    if (!user) return;

    // Code, counters, user: the order in which signing in locks them, so the two can't deadlock.
    await queries.codes.remove(keyedHash(services.authSecret, user.email));
    await allowance(services, "wrongCodesPerAddress", user.email, queries).forget();
    await allowance(services, "mailsPerAddress", user.email, queries).forget();

    // User, then trades, as in accepting and confirming. No new trade can slip in after this.
    await queries.users.lock(userId);
    for (const deal of await queries.trades.lockAllOf(userId)) {
      await queries.trades.replace(withoutParty(deal, userId));
    }
    await allowance(services, "contributionsPerUser", userId, queries).forget();
    await allowance(services, "wrongGuessesPerUser", userId, queries).forget();
    await queries.users.remove(userId);
  });
}
