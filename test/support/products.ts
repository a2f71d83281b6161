import { scannedBarcodeKey } from "@kratje/rules/barcodes";
import type { Product } from "@kratje/rules/catalog/product";
import type { CatalogEntry, Label, Profile } from "@kratje/schemas";
import type { User } from "./user";

let lastBarcode = 2_000_000_000_000;

/** An EAN-13 that no earlier call has given. */
export function newBarcode(): string {
  return scannedBarcodeKey("ean13", String(++lastBarcode)) ?? newBarcode();
}

export const aProduct = (fields?: Partial<Product>): Product => ({
  barcode: newBarcode(),
  name: "Test Tripel",
  brewery: "De Proef",
  style: "Tripel",
  abv: 8.5,
  ...fields,
});

export function fixEntry(
  user: User,
  entry: CatalogEntry,
  change: Partial<Label>,
): Promise<CatalogEntry> {
  return user.succeed("POST /catalog", { ...entry, ...change, base_version: entry.version });
}

export async function scoreOf(user: User): Promise<Pick<Profile, "caps" | "pending">> {
  const { caps, pending } = await user.succeed("GET /profile");
  return { caps, pending };
}
