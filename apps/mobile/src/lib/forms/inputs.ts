import { typedBarcodeKey } from "@kratje/rules/barcodes";
import { type PeriodEdge, readDay } from "@kratje/rules/days";
import { readCents, readDecimal, readWhole } from "@kratje/rules/numbers";
import { CODE_LENGTHS, type CodeKind, readShareCode } from "@kratje/rules/share-codes";
import { tidyNote, tidyText } from "@kratje/rules/text";
import { dayField, LIMITS, nameField, noteField, priceField } from "@kratje/schemas";
import type { TFunction } from "i18next";
import { z } from "zod";
import type { Formats } from "../formats";

/** Turns what was typed into a record's field, or into a message in the user's language. */
type Input<T> = z.ZodType<T, string>;

type Verdict<T> = { value: T } | { message: string };
export type Reader<T> = (text: string) => Verdict<T>;

export function required<T>(read: Reader<T>): Input<T> {
  return z.string().transform((text, context) => {
    const verdict = read(text);
    if ("value" in verdict) return verdict.value;
    context.addIssue(verdict.message);
    return z.NEVER;
  });
}

export function optional<T>(read: Reader<T>): Input<T | null> {
  return required<T | null>((text) => (tidyText(text) === "" ? { value: null } : read(text)));
}

export function checked<T>(value: unknown, field: z.ZodType<T>, message: string): Verdict<T> {
  const result = field.safeParse(value);
  return result.success ? { value: result.data } : { message };
}

const range = (field: z.ZodNumber) => ({ min: field.minValue, max: field.maxValue });

export const asName =
  (t: TFunction): Reader<string> =>
  (text) => {
    const name = tidyText(text);
    return checked(
      name,
      nameField,
      name ? t("form.tooLong", { max: LIMITS.nameLength }) : t("form.nameMissing"),
    );
  };

export const asNote =
  (t: TFunction): Reader<string> =>
  (text) =>
    checked(tidyNote(text), noteField, t("form.tooLong", { max: LIMITS.noteLength }));

export const asWhole =
  (t: TFunction, field: z.ZodNumber): Reader<number> =>
  (text) =>
    checked(readWhole(text), field, t("form.wholeNumber", range(field)));

export const asDecimal =
  (t: TFunction, field: z.ZodNumber): Reader<number> =>
  (text) =>
    checked(readDecimal(text), field, t("form.number", range(field)));

export const asCents =
  (t: TFunction): Reader<number> =>
  (text) => {
    const cents = readCents(text);
    return checked(cents, priceField, t(cents && cents > 0 ? "form.priceTooHigh" : "form.price"));
  };

export const asDay =
  (t: TFunction, formats: Formats, edge: PeriodEdge): Reader<string> =>
  (text) =>
    checked(
      readDay(text, formats.dayOrder, edge),
      dayField,
      t("form.day", { example: formats.typed.day("2030-12-31") }),
    );

export const asShareCode =
  (t: TFunction, kind: CodeKind): Reader<string> =>
  (text) =>
    checked(
      readShareCode(kind, text),
      z.string(),
      t("form.shareCode", { length: CODE_LENGTHS[kind] }),
    );

export const asBarcode =
  (t: TFunction): Reader<string> =>
  (text) => {
    const reading = typedBarcodeKey(text);
    return "key" in reading
      ? { value: reading.key }
      : { message: t(`form.barcode.${reading.problem}`) };
  };
