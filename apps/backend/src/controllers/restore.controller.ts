import { randomUUID } from "node:crypto";
import type { Store } from "../store/store";
import { removeUser } from "./account.controller";

/**
 * Makes every device sync from scratch. Withdraws share codes and places on the Wall that may have
 * been given up since the backup, and trades that may have been decided.
 */
export function recoverFromRestore(store: Store): Promise<void> {
  return store.transaction(async ({ epoch, profiles, records, trades }) => {
    await epoch.replace(randomUUID());
    await records.unshareAllGroups();
    await profiles.optAllOut();
    await trades.cancelUndecided();
  });
}

/** Says how many of these accounts a backup had brought back. */
export async function deleteAgain(store: Store, userIds: readonly string[]): Promise<number> {
  let deleted = 0;
  for (const userId of userIds) {
    if (await store.transaction((queries) => removeUser(queries, userId))) deleted++;
  }
  return deleted;
}
