import { abvField, type Beer, type Label, LISTS } from "@kratje/schemas";
import type { TFunction } from "i18next";
import { z } from "zod";
import type { Formats } from "../formats";
import { asBarcode, asDecimal, asName, asNote, optional, required } from "./inputs";

export const labelFormSchema = (t: TFunction) =>
  z.object({
    name: required(asName(t)),
    brewery: optional(asName(t)),
    style: optional(asName(t)),
    abv: optional(asDecimal(t, abvField)),
  });

export const beerFormSchema = (t: TFunction) =>
  labelFormSchema(t).extend({
    barcode: optional(asBarcode(t)),
    list: z.enum(LISTS),
    notes: optional(asNote(t)),
  });

type Schema = ReturnType<typeof beerFormSchema>;
export type BeerTexts = z.input<Schema>;
export type BeerValues = z.output<Schema>;

export function labelTexts(label: Partial<Label>, formats: Formats): Record<keyof Label, string> {
  return {
    name: label.name ?? "",
    brewery: label.brewery ?? "",
    style: label.style ?? "",
    abv: formats.typed.decimal(label.abv ?? null),
  };
}

export function beerTexts(beer: Partial<Beer>, formats: Formats): BeerTexts {
  return {
    ...labelTexts(beer, formats),
    barcode: beer.barcode ?? "",
    list: beer.list ?? "stock",
    notes: beer.notes ?? "",
  };
}
