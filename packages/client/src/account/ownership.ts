import { TABLES } from "@kratje/schemas";
import { FRESH_DEVICE, NO_ACCOUNT } from "../cellar/device-state";
import type { Edit } from "../cellar/edit";
import type { DeviceDatabase } from "../database/tables";
import { queueEverything, readQueueSize } from "../sync/outbox";

export async function holdsRecords(db: DeviceDatabase): Promise<boolean> {
  for (const table of TABLES) {
    if (await db.selectFrom(table).select("deleted").limit(1).executeTakeFirst()) return true;
  }
  return false;
}

/** The changes that exist on this device only. */
export async function countUnpushed(db: DeviceDatabase): Promise<number> {
  const { waiting, rejected } = await readQueueSize(db);
  return waiting + rejected;
}

/** Makes the collection a guest's again, so that all of it goes to the next account. */
export async function disownCollection(edit: Edit): Promise<void> {
  await queueEverything(edit);
  await edit.remember(NO_ACCOUNT);
}

/** Leaves nothing but the language and the theme. The cache goes too: it shows what was scanned. */
export async function eraseCollection(edit: Edit): Promise<void> {
  for (const { id } of await edit.db.selectFrom("listings").select("id").execute())
    edit.touched.beerIds.add(id);
  for (const table of TABLES) edit.touched.tables.add(table);
  for (const table of [...TABLES, "outbox", "tallies", "catalog_cache"] as const)
    await edit.db.deleteFrom(table).execute();

  const { language, theme, clockOffset } = edit.state;
  await edit.remember({ ...FRESH_DEVICE, language, theme, clockOffset });
  edit.wantsScrub = true;
}
