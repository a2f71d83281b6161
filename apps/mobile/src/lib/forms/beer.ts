import { abvField, type Beer, LISTS } from "@kratje/schemas";
import type { TFunction } from "i18next";
import { z } from "zod";
import type { Formats } from "../formats";
import { asBarcode, asDecimal, asName, asNote, optional, required } from "./inputs";

export const beerFormSchema = (t: TFunction) =>
  z.object({
    name: required(asName(t)),
    brewery: optional(asName(t)),
    style: optional(asName(t)),
    abv: optional(asDecimal(t, abvField)),
    barcode: optional(asBarcode(t)),
    list: z.enum(LISTS),
    notes: optional(asNote(t)),
  });

type Schema = ReturnType<typeof beerFormSchema>;
export type BeerTexts = z.input<Schema>;
export type BeerValues = z.output<Schema>;

export function beerTexts(beer: Partial<Beer>, formats: Formats): BeerTexts {
  return {
    name: beer.name ?? "",
    brewery: beer.brewery ?? "",
    style: beer.style ?? "",
    abv: formats.typed.decimal(beer.abv ?? null),
    barcode: beer.barcode ?? "",
    list: beer.list ?? "stock",
    notes: beer.notes ?? "",
  };
}
