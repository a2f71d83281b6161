import { z } from "zod";
import { LIMITS } from "./limits";

export const LISTS = ["stock", "wish", "done"] as const;
export type ListName = (typeof LISTS)[number];

export const PLACES = ["fridge", "stash", "rest"] as const;
export type Place = (typeof PLACES)[number];

export const USUAL_SIZE_ML = 330;

export const LANGUAGES = ["en", "nl"] as const;
export type Language = (typeof LANGUAGES)[number];

/** An optional field may be null or absent, and is null once parsed. */
export const orNull = <T extends z.ZodType>(schema: T) => schema.nullable().default(null);

// Neither database can store a NUL or half a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

const storableText = (maxLength: number) =>
  z
    .string()
    .max(maxLength)
    .refine((text) => !UNSTORABLE.test(text), "Holds a character that is not text");

export const nameField = storableText(LIMITS.nameLength).min(1);
export const noteField = storableText(LIMITS.noteLength);

// Ids and stamps have one spelling each, so that every device sorts them alike as plain text.
export const idField = z
  .string()
  .regex(/^[\da-fA-F]{8}(-[\da-fA-F]{4}){3}-[\da-fA-F]{12}$/, "Not a UUID")
  .toLowerCase();
export const stampField = z.iso.datetime({ precision: 3 }).regex(/^[1-9]/);

/** A calendar day, the same in every time zone. */
export const dayField = z.iso.date().regex(/^[1-9]/);
export const barcodeField = z.string().regex(/^(\d{8}|\d{13})$/);

// Three decimals come back exactly from every database and file.
const decimalUpTo = (max: number) =>
  z
    .number()
    .min(0)
    .max(max)
    .overwrite((value) => Math.round(value * 1000) / 1000);

export const abvField = decimalUpTo(LIMITS.abv);
export const ratingField = decimalUpTo(LIMITS.rating);
export const countField = z.int().min(0).max(LIMITS.count);
export const quantityField = z.int().min(1).max(LIMITS.count);
export const sizeField = z.int().min(1).max(LIMITS.sizeMl);
export const priceField = z.int().min(0).max(LIMITS.priceCents);
export const currencyField = z.string().regex(/^[A-Z]{3}$/);

/** An invite or trade code as someone typed it. */
export const typedCodeField = z.string().max(64);

/** The last year is handed in, because only the caller has a clock. */
export const yearField = (lastYear: number) => z.int().min(LIMITS.firstYear).max(lastYear);
