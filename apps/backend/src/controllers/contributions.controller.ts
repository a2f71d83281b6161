import { closestMatch, lookupKeys } from "@kratje/rules/barcodes";
import { CAP_AFTER_MS } from "@kratje/rules/caps";
import { firstVersion, nextVersion, screenProduct } from "@kratje/rules/catalog/product";
import { sameLabel } from "@kratje/rules/labels";
import type { CatalogEntry, CatalogSubmission } from "@kratje/schemas";
import { randomUUID } from "node:crypto";
import type { Services } from "../services";
import type { Queries } from "../store/store";
import { allowance } from "./allowance";
import { lockUser } from "./lock-user";
import { CatalogConflict, InvalidField } from "./refusals";

async function openContribution(
  { contributions }: Queries,
  userId: string,
  { id: catalogId, version }: CatalogEntry,
  now: number,
): Promise<void> {
  // One that has stood its 30 days is left pending: it is a Cap, even if not yet counted.
  await contributions.supersede(catalogId, now - CAP_AFTER_MS);
  await contributions.add({
    id: randomUUID(),
    catalogId,
    userId,
    version,
    kind: version === 1 ? "add" : "fix",
    status: "pending",
    createdAt: now,
  });
}

export async function submitEntry(
  services: Services,
  userId: string,
  submission: CatalogSubmission,
): Promise<CatalogEntry> {
  const product = screenProduct(submission);
  if ("problem" in product) throw new InvalidField(product.field, product.problem);

  const result = await services.store.transaction(async (queries) => {
    const { catalog, versions } = queries;
    await lockUser(queries, userId);
    const current = closestMatch(product.barcode, await catalog.lock(lookupKeys(product.barcode)));
    if (current && sameLabel(current, product)) return current;
    if (current && current.version !== submission.base_version) throw new CatalogConflict(current);

    const now = services.clock.now();
    const entry = current
      ? nextVersion(current, product, now)
      : firstVersion(product, now, randomUUID());
    if (current) await catalog.replace(entry);
    else if ((await catalog.addNew([entry])).length === 0) return null;

    await allowance(services, "contributionsPerUser", userId, queries).spend();
    await versions.add([{ entry, updatedBy: userId, standing: true }]);
    const editsOwn = current && (await versions.authorOf(current)) === userId;
    if (!editsOwn) await openContribution(queries, userId, entry, now);
    return entry;
  });

  // Someone added the barcode at the same moment, so there is now an entry to judge it against.
  return result ?? submitEntry(services, userId, submission);
}
