import type { Cellar } from "@kratje/client/cellar/cellar";
import { readListing, readListTotals } from "@kratje/client/queries/listing";
import type { ListedBeer } from "@kratje/rules/listing";
import { LISTS } from "@kratje/schemas";
import type { KratjeStore } from ".";
import { deviceStateStored } from "./device";
import { listingChanged, listingCompleted, listingOpened } from "./listing";

const SCREENFUL = 20;
const PAGE = 500;

/** Loads what the first screen shows, and keeps the store in step with every write from then on. */
export async function followCellar(cellar: Cellar, { dispatch }: KratjeStore): Promise<void> {
  await cellar.read(async (db) => {
    const rows: ListedBeer[] = [];
    for (const list of LISTS) rows.push(...(await readListing(db, { list, limit: SCREENFUL })));
    dispatch(listingOpened({ rows, totals: await readListTotals(db) }));
  });
  dispatch(deviceStateStored(cellar.state()));

  cellar.subscribe(({ listed, unlisted }) => {
    if (listed.length + unlisted.length > 0) dispatch(listingChanged({ listed, unlisted }));
    dispatch(deviceStateStored(cellar.state()));
  });
}

/** Reads the rest a page at a time, so that taps and writes get their turn in between. */
export async function completeListing(cellar: Cellar, { dispatch }: KratjeStore): Promise<void> {
  for (const list of LISTS) {
    let page: ListedBeer[] = [];
    do {
      const after = page.at(-1);
      page = await cellar.read(async (db) => {
        const listed = await readListing(db, { list, after, limit: PAGE });
        dispatch(listingChanged({ listed, unlisted: [] }));
        return listed;
      });
    } while (page.length === PAGE);
  }
  dispatch(listingCompleted());
}
