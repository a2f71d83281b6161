import { LIMITS, type ListName, LISTS, type Place, PLACES } from "@kratje/schemas";
import { typedBarcodeKey } from "../../barcodes";
import { foldedWords, tidyNote, tidyText } from "../../text";
import type { FieldValues } from "../fields";
import { type CellReader, NOTHING, orUnreadable, type Verdict } from "./verdict";

/** What programs and people put in a cell for which they have nothing. */
const PLACEHOLDER = /^(nan|null|none|undefined|#?n\/[ab]|n\.?a\.?|n\.?v\.?t\.?|nv|[-–—?]+)$/i;

export const isPlaceholder = (text: string): boolean => PLACEHOLDER.test(text);

function textCell(tidy: (text: string) => string, limit: number): CellReader<string> {
  return (text) => {
    const value = tidy(text);
    if (value === "") return NOTHING;
    // Tidied again, in case the cut fell inside an emoji.
    if (value.length > limit)
      return { value: tidy(value.slice(0, limit)), cause: "too_long", values: { limit } };
    return value.includes("\ufffd") ? { value, cause: "garbled" } : { value };
  };
}

export const nameCell = textCell(tidyText, LIMITS.nameLength);
export const noteCell = textCell(tidyNote, LIMITS.noteLength);

// Saved once more, 8.71234E+12 is 8712340000000, and one in ten of those has a valid check digit.
const ROUNDED = /^(\d[.,]?\d*e\+?\d+|\d{6}0{5,7})$/i;

export function barcodeCell(text: string): Verdict<string> {
  if (ROUNDED.test(text)) return { cause: "rounded_barcode" };
  const digits = text.replace(/^['="]+|"$|[.,]00?$|[.,]/g, "");
  // A spreadsheet takes a code for a number, and drops the zeros in front.
  const whole = /^(\d{7}|\d{10,11})$/.test(digits)
    ? digits.padStart(digits.length === 7 ? 8 : 12, "0")
    : digits;
  const reading = typedBarcodeKey(whole);
  return "key" in reading ? { value: reading.key } : { cause: "wrong_barcode" };
}

const LIST_WORDS: Record<ListName, RegExp> = {
  stock: /^((in)?stock|(op|in)?voorraad|have|owned|cellar|kelder)$/,
  wish: /^(wish(list)?|want(ed)?|wens(en)?(lijst)?|verlanglijst(je)?|gezocht)$/,
  done: /^(done|dr[ua]nk|finished|had|tasted|op|(op)?gedronken|gehad|geproefd|klaar)$/,
};

export function listCell(text: string): Verdict<ListName> {
  const word = foldedWords(text).join("");
  return orUnreadable(LISTS.find((list) => LIST_WORDS[list].test(word)));
}

const PLACE_WORDS: Record<Place, RegExp> = {
  fridge: /^(fridge|refrigerator|(bier)?koelkast|koeling|ijskast|frigo)$/,
  stash: /^(stash|cellar|basement|(bier)?kelder)$/,
  rest: /^(rest|other|elsewhere|overige?|elders)$/,
};

/** `Kelder` is a place, `Doos 3` is a shelf, and `Kelder, doos 3` is both. */
export function placeCell(text: string): Verdict<FieldValues["place"]> {
  const placeAmong = (words: string[]): Place | null =>
    PLACES.find((place) => words.some((word) => PLACE_WORDS[place].test(word))) ?? null;

  const [, lead = "", detail = ""] = /^([a-z]+)\.?\s*(?:[,:;/>–-](.*))?$/is.exec(text) ?? [];
  const leading = placeAmong([lead.toLowerCase()]);
  const { value: shelf = null, ...fault } = nameCell(leading ? detail : text);
  return { ...fault, value: { place: leading ?? placeAmong(foldedWords(text)), shelf } };
}
