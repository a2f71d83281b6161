/**
 * Reads numbers as people type them, with either decimal mark whatever the app's language.
 * Null means unreadable. A number out of range is returned, so that a form can say so.
 */

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
// Thousands are marked the same way throughout, and never follow a lone zero.
const WHOLE = /^(?:\d+|[1-9]\d{0,2}([.,'’\s])\d{3}(?:\1\d{3})*)$/;
// "3,-" is a whole amount.
const WITH_CENTS = /^(.*)([.,])(\d{0,2}|[-–—=]{1,2})$/;

const PERCENT = /%(\s*(vol\.?|abv))?$/i;
const MILLILITRES = /ml\.?$/i;
const CURRENCY_MARK = "(?:[€$£¥]|euro?|usd|gbp|chf|kr\\.?)";
const CURRENCY = new RegExp(`^([-−]?)${CURRENCY_MARK}|${CURRENCY_MARK}$`, "i");

function readSigned(text: string, readUnsigned: (text: string) => number | null): number | null {
  const signed = text.trim();
  const value = readUnsigned(signed.replace(/^[-−+]\s*/, ""));
  if (value === null || !Number.isFinite(value)) return null;
  return value !== 0 && /^[-−]/.test(signed) ? -value : value;
}

function unsignedDecimal(text: string): number | null {
  return DECIMAL.test(text) ? Number(text.replace(",", ".")) : null;
}

function unsignedWhole(text: string): number | null {
  return WHOLE.test(text) ? Number(text.replace(/\D/g, "")) : null;
}

function unsignedCents(text: string): number | null {
  // "1.500" is 1,500 to a Dutch reader and 1.50 to an English one.
  if (!/\d/.test(text) || /^\d*[.,]\d{3}$/.test(text)) return null;
  const [, whole = text, mark, fraction = ""] = WITH_CENTS.exec(text) ?? [];
  if (mark !== undefined && whole.includes(mark)) return null;
  const units = whole === "" ? 0 : unsignedWhole(whole);
  return units === null ? null : units * 100 + Number(fraction.replace(/\D/g, "").padEnd(2, "0"));
}

/** `8,5`, `8.5` and `8,5%` are 8.5. */
export function readDecimal(text: string): number | null {
  return readSigned(text.trim().replace(PERCENT, ""), unsignedDecimal);
}

/** `330 ml` is 330, and `1.500` and `1,500` are 1500. */
export function readWhole(text: string): number | null {
  return readSigned(text.trim().replace(MILLILITRES, ""), unsignedWhole);
}

/** `1,42` and `€ 1.42` are 142. The amount is never a float on the way. */
export function readCents(text: string): number | null {
  return readSigned(text.trim().replace(CURRENCY, "$1"), unsignedCents);
}
