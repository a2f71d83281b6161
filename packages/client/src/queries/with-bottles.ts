import { byId } from "@kratje/rules/arrays";
import type { Batch, Beer } from "@kratje/schemas";
import type { DeviceDatabase } from "../database/tables";
import { readById } from "./records";

/** Each item with its batch and beer. One whose parents have not arrived yet is left out. */
export async function withBottles<T extends { batch_id: string }>(
  db: DeviceDatabase,
  items: T[],
): Promise<{ item: T; batch: Batch; beer: Beer }[]> {
  const batches = byId(
    await readById(
      db,
      "batches",
      items.map((item) => item.batch_id),
    ),
  );
  const beers = byId(
    await readById(
      db,
      "beers",
      [...batches.values()].map((batch) => batch.beer_id),
    ),
  );
  return items.flatMap((item) => {
    const batch = batches.get(item.batch_id);
    const beer = batch && beers.get(batch.beer_id);
    return beer ? { item, batch, beer } : [];
  });
}
