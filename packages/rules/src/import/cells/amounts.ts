import {
  abvField,
  countField,
  currencyField,
  LIMITS,
  priceField,
  ratingField,
  sizeField,
} from "@kratje/schemas";
import { readCents, readDecimal, readWhole } from "../../numbers";
import type { FieldValues } from "../fields";
import { currencyIn } from "./currency-names";
import { orUnreadable, UNREADABLE, type Verdict, within } from "./verdict";
import { MILLILITRES_IN, readVolume, type VolumeUnit } from "./volumes";

/** Rounded as it will be stored, so that a second import finds it equal. */
function decimalFor(field: typeof abvField, value: number | null): Verdict<number> {
  const verdict = within(value, field);
  return verdict.cause ? verdict : { value: field.parse(value) };
}

export function abvCell(text: string): Verdict<number> {
  return decimalFor(abvField, readDecimal(text.replace(/alc\.?|abv|vol\.?|°/gi, "")));
}

/** `4,25`, `8/10` or `★★★★☆`. A plain number is out of `scale`. */
export function ratingCell(text: string, scale: number): Verdict<number> {
  if (/^[★⭐]/.test(text)) {
    const stars = text.replace(/[^★⭐]/g, "").length;
    return decimalFor(ratingField, stars + (text.includes("½") ? 0.5 : 0));
  }
  const [score = null, outOf = scale, ...more] = text.split("/").map(readDecimal);
  if (score === null || !outOf || more.length > 0) return UNREADABLE;
  const verdict = decimalFor(ratingField, (score * LIMITS.rating) / outOf);
  return verdict.cause === "too_high" ? { ...verdict, values: { limit: outOf } } : verdict;
}

const COUNTED_THINGS =
  /^[x×]|([x×]|bottles?|btls?|cans?|pcs|fles(sen|jes?)?|fl|blik(ken|jes?)?|stuks?|st)\.?$/i;

export function countCell(text: string): Verdict<number> {
  const digits = text.replace(COUNTED_THINGS, "");
  const count = readWhole(digits) ?? readDecimal(digits);
  return Number.isInteger(count) ? within(count, countField) : UNREADABLE;
}

const USUAL_OUNCES = [7, 8, 11.2, 12, 12.7, 16, 16.9, 19.2, 22, 24, 25.4, 32, 64];

/** No bottle holds 0.75 ml or 33 ml, so the number itself hints at its unit. */
function likelyUnit(amount: number): VolumeUnit {
  if (USUAL_OUNCES.includes(amount)) return "oz";
  if (amount < 10) return "l";
  return amount < 100 ? "cl" : "ml";
}

export function sizeCell(text: string, headerUnit: VolumeUnit | null): Verdict<number> {
  const volume = readVolume(text, headerUnit);
  if (!volume) return UNREADABLE;
  const unit = volume.unit ?? likelyUnit(volume.amount);
  const size = Math.round(volume.amount * MILLILITRES_IN[unit]);
  const verdict = within(size, sizeField);
  const guessed = volume.unit === null && unit !== "ml" && !verdict.cause;
  return guessed ? { ...verdict, cause: "no_unit", values: { size } } : verdict;
}

const CURRENCY_CODE = /^[A-Z]{3}(?![A-Za-z])|\b[A-Z]{3}$/;
/** What is left of a crate's price once a formula has divided it. */
const LONG_FRACTION = /[.,]\d{4,}$/;

export function priceCell(text: string, usualCurrency: string): Verdict<FieldValues["price"]> {
  const amount = text.replace(CURRENCY_CODE, "").trim();
  const exact = LONG_FRACTION.test(amount) ? readDecimal(amount) : null;
  const { value: cents, ...fault } = within(
    exact === null ? readCents(amount) : Math.round(exact * 100),
    priceField,
  );
  if (cents === undefined) return fault;
  return {
    value: { cents, currency: CURRENCY_CODE.exec(text)?.[0] ?? currencyIn(text, usualCurrency) },
  };
}

export function currencyCell(text: string, usualCurrency: string): Verdict<string> {
  return orUnreadable(
    currencyIn(text, usualCurrency) ?? currencyField.safeParse(text.toUpperCase()).data,
  );
}
