import { submitEntry } from "@kratje/backend/controllers/contributions.controller";
import type { Services } from "@kratje/backend/services";
import type { Product } from "@kratje/rules/catalog/product";
import { DAY_MS } from "@kratje/rules/durations";

export interface DemoContribution extends Product {
  daysAgo: number;
}

export function contributed(
  daysAgo: number,
  barcode: string,
  name: string,
  brewery: string,
  style: string,
  abv: number,
): DemoContribution {
  return { daysAgo, barcode, name, brewery, style, abv };
}

/** Submitted in the past, so that the older ones are Caps by the ordinary rule. */
export async function contribute(
  services: Services,
  userId: string,
  { daysAgo, ...product }: DemoContribution,
): Promise<void> {
  if ((await services.store.catalog.find([product.barcode])).length > 0) return;
  const clock = { now: () => services.clock.now() - daysAgo * DAY_MS };
  await submitEntry({ ...services, clock }, userId, { ...product, base_version: null });
}
