import { inChunks } from "@kratje/rules/arrays";
import { lookupKeys } from "@kratje/rules/barcodes";
import {
  contributionsAfter,
  everythingBy,
  latestContribution,
  type RevertChoice,
} from "@kratje/rules/catalog/history";
import { firstVersion, nextVersion, type Product } from "@kratje/rules/catalog/product";
import type { CatalogEntry } from "@kratje/schemas";
import { randomUUID } from "node:crypto";
import type { Queries, Store } from "../store/store";
import { findEntry } from "./catalog.controller";

const PRODUCTS_PER_TRANSACTION = 1000;

async function addUnknown(transaction: Queries, products: Product[], now: number): Promise<number> {
  const { catalog, versions } = transaction;
  const found = await catalog.find(products.flatMap(({ barcode }) => lookupKeys(barcode)));
  const known = new Set(found.map(({ barcode }) => barcode));
  const added = await catalog.addNew(
    products
      .filter(({ barcode }) => !lookupKeys(barcode).some((key) => known.has(key)))
      .map((product) => firstVersion(product, now, randomUUID())),
  );
  await versions.add(added.map((entry) => ({ entry, updatedBy: null, standing: true })));
  return added.length;
}

/** Adds the products that the catalog lacks, as nobody's contribution, and says how many. */
export async function loadProducts(
  store: Store,
  products: Product[],
  now: number,
): Promise<number> {
  let added = 0;
  for (const chunk of inChunks(products, PRODUCTS_PER_TRANSACTION)) {
    added += await store.transaction((queries) => addUnknown(queries, chunk, now));
  }
  return added;
}

export interface Reverted {
  before: CatalogEntry;
  /** Null if no version was left to go back to, so that the entry is gone. */
  after: CatalogEntry | null;
  authorId: string | null;
}

/** Undefined if the entry stays as it is, because someone else has corrected it since. */
async function revert(
  { catalog, versions, contributions }: Queries,
  barcode: string,
  choose: RevertChoice,
  now: number,
): Promise<Reverted | undefined> {
  const [before] = await catalog.lock([barcode]);
  if (!before) return undefined;
  const standing = await versions.standingOf(before.id);
  const choice = choose(standing);

  const undone = choice.undone.map(({ entry }) => entry.version);
  await versions.markUndone(before.id, undone);
  const changed = contributionsAfter(choice, await contributions.lockAllOf(before.id), now);
  for (const { id, status } of changed) await contributions.setStatus(id, status);

  const [restored] = choice.kept;
  if (restored === standing[0]) return undefined;
  const authorId = await versions.authorOf(before);
  if (!restored) {
    await catalog.remove(before.id);
    return { before, after: null, authorId };
  }

  // Under a new number, so that a fix of the undone version meets a conflict.
  const after = nextVersion(before, restored.entry, now);
  await catalog.replace(after);
  await versions.add([{ entry: after, updatedBy: restored.updatedBy, standing: false }]);
  return { before, after, authorId };
}

export async function revertEntry(store: Store, barcode: string, now: number): Promise<Reverted> {
  const entry = await findEntry(store, barcode);
  const reverted =
    entry &&
    (await store.transaction((queries) => revert(queries, entry.barcode, latestContribution, now)));
  if (!reverted) throw new Error("The catalog has no such barcode.");
  return reverted;
}

export async function revertAccount(
  store: Store,
  userId: string,
  now: number,
): Promise<Reverted[]> {
  const all: Reverted[] = [];
  const choice = everythingBy(userId);
  for (const barcode of await store.versions.barcodesBy(userId)) {
    const reverted = await store.transaction((queries) => revert(queries, barcode, choice, now));
    if (reverted) all.push(reverted);
  }
  return all;
}
