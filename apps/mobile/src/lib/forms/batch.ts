import type { BatchDetails } from "@kratje/client/edits/batches";
import {
  countField,
  currencyField,
  PLACES,
  sizeField,
  USUAL_SIZE_ML,
  yearField,
} from "@kratje/schemas";
import type { TFunction } from "i18next";
import { z } from "zod";
import type { Formats } from "../formats";
import { asCents, asDay, asName, asNote, asWhole, optional, required } from "./inputs";

export const batchFormSchema = (t: TFunction, formats: Formats, thisYear: number) =>
  z
    .object({
      count: required(asWhole(t, countField)),
      size_ml: required(asWhole(t, sizeField)),
      place: z.enum(PLACES),
      year: optional(asWhole(t, yearField(thisYear))),
      best_before: optional(asDay(t, formats, "end")),
      price_cents: optional(asCents(t)),
      currency: currencyField,
      shelf: optional(asName(t)),
      drink_from: optional(asDay(t, formats, "start")),
      note: optional(asNote(t)),
    })
    .transform((batch): BatchDetails => ({
      ...batch,
      currency: batch.price_cents === null ? null : batch.currency,
    }));

type BatchTexts = z.input<ReturnType<typeof batchFormSchema>>;

export function batchTexts(
  batch: Partial<BatchDetails>,
  usual: Pick<BatchTexts, "place" | "currency">,
  formats: Formats,
): BatchTexts {
  return {
    count: String(batch.count ?? 1),
    size_ml: String(batch.size_ml ?? USUAL_SIZE_ML),
    place: batch.place ?? usual.place,
    year: String(batch.year ?? ""),
    best_before: formats.typed.day(batch.best_before ?? null),
    price_cents: formats.typed.cents(batch.price_cents ?? null),
    currency: batch.currency ?? usual.currency,
    shelf: batch.shelf ?? "",
    drink_from: formats.typed.day(batch.drink_from ?? null),
    note: batch.note ?? "",
  };
}
