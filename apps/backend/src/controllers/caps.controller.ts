import { CAP_AFTER_MS } from "@kratje/rules/caps";
import type { Services } from "../services";
import type { Queries } from "../store/store";

/** Counts the contributions that have stood long enough. The caller holds the user's lock. */
export async function awardCaps(transaction: Queries, userId: string, now: number): Promise<void> {
  const earned = await transaction.contributions.promote(userId, now - CAP_AFTER_MS);
  if (earned > 0) await transaction.profiles.addCaps(userId, earned);
}

/** One user at a time, so that two backends at it neither count a Cap twice nor deadlock. */
export async function awardAllCaps({ store, clock }: Services): Promise<void> {
  const now = clock.now();
  for (const userId of await store.contributions.usersToPromote(now - CAP_AFTER_MS)) {
    await store.transaction(async (queries) => {
      if (await queries.users.lock(userId)) await awardCaps(queries, userId, now);
    });
  }
}
