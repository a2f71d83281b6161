import { dotted } from "@kratje/rules/display/dotted";
import type { SharedBatch } from "@kratje/rules/shared-view";
import type { Batch, Label, Place } from "@kratje/schemas";
import type { TFunction } from "i18next";
import type { Formats } from "./formats";

export function styleAndAbv({ style, abv }: Label, formats: Formats): string {
  return dotted(style, abv !== null && formats.abv(abv));
}

export function breweryAndStyle(label: Label, formats: Formats): string {
  return dotted(label.brewery, styleAndAbv(label, formats));
}

export function wholeLabel(label: Label, formats: Formats): string {
  return dotted(label.name, breweryAndStyle(label, formats));
}

export function priceOf(
  { price_cents, currency }: Pick<Batch, "price_cents" | "currency">,
  formats: Formats,
): string | null {
  return price_cents === null ? null : formats.money(price_cents, currency);
}

export function sizeAndYear(batch: Pick<Batch, "size_ml" | "year">, formats: Formats): string {
  return dotted(formats.size(batch.size_ml), batch.year);
}

export function amountAndPrice(batch: SharedBatch, formats: Formats): string {
  const amount = `${formats.number(batch.count)} × ${sizeAndYear(batch, formats)}`;
  return dotted(amount, priceOf(batch, formats));
}

export function placeAndShelf(
  batch: { place: Place; shelf?: string | null },
  t: TFunction,
): string {
  return dotted(t(`batch.places.${batch.place}`), batch.shelf);
}

export function sizeAndSpot(batch: Batch, formats: Formats, t: TFunction): string {
  return dotted(sizeAndYear(batch, formats), placeAndShelf(batch, t));
}

export function bestBefore(
  { best_before }: Pick<Batch, "best_before">,
  formats: Formats,
  t: TFunction,
): string | null {
  return best_before && t("batch.bestBeforeDay", { day: formats.day(best_before) });
}
