import { withoutParty } from "@kratje/rules/trades/lifecycle";
import { randomUUID } from "node:crypto";
import { emailField, idField } from "@kratje/schemas";
import { logDeletion } from "../deletion-log";
import { keyedHash } from "../secrets";
import type { Services } from "../services";
import type { Queries } from "../store/store";
import { allowance } from "./allowance";

const TRADES_PER_READ = 50;

export async function createAccount(queries: Queries, email: string): Promise<string> {
  const userId = randomUUID();
  await queries.users.add(userId, email);
  return userId;
}

/** The account that an operator names by its id or its address. */
export async function accountId({ users }: Queries, account: string): Promise<string> {
  const id = idField.safeParse(account).success
    ? (await users.find(account))?.id
    : await users.idOf(emailField.catch("").parse(account));
  if (!id) throw new Error("There is no such account.");
  return id;
}

/** False if there is no such user. */
export async function removeUser({ users, trades }: Queries, userId: string): Promise<boolean> {
  // User, then trades, as in accepting and confirming. No new trade can slip in after this.
  if (!(await users.lock(userId))) return false;
  for (let more = true; more;) {
    const deals = await trades.lockSomeOf(userId, TRADES_PER_READ);
    for (const deal of deals) await trades.replace(withoutParty(deal, userId));
    more = deals.length === TRADES_PER_READ;
  }
  await users.remove(userId);
  return true;
}

export async function deleteAccount(services: Services, userId: string): Promise<void> {
  await services.store.transaction(async (queries) => {
    const user = await queries.users.find(userId);
    if (!user) return;

    // Code, counters, user: the order in which signing in locks them, so the two can't deadlock.
    await queries.codes.remove(keyedHash(services.authSecret, user.email));
    await allowance(services, "wrongCodesPerAddress", user.email, queries).forget();
    await allowance(services, "mailsPerAddress", user.email, queries).forget();

    await removeUser(queries, userId);
    for (const name of ["contributionsPerUser", "offersPerUser", "wrongGuessesPerUser"] as const) {
      await allowance(services, name, userId, queries).forget();
    }
  });
  logDeletion(services.logger, userId);
}
