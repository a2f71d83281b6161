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

export const MILLILITRES_IN = { ml: 1, cl: 10, dl: 100, l: 1000, oz: 29.5735 } as const;
export type VolumeUnit = keyof typeof MILLILITRES_IN;

const UNIT_NAMES: [VolumeUnit, RegExp][] = [
  ["ml", /^(ml|cc|millilit(er|re)s?)$/],
  ["cl", /^(cl|centilit(er|re)s?)$/],
  ["dl", /^dl$/],
  ["l", /^(l|ltr?|lit(er|re)s?)$/],
  ["oz", /^((fl)?oz|ounces?)$/],
];

/** The unit that a text names, as in `22 fl. oz.` or `Inhoud (cl)`. */
export function volumeUnitIn(text: string): VolumeUnit | null {
  const words = text.toLowerCase().split(/[^a-z]+/);
  return UNIT_NAMES.find(([, name]) => words.some((word) => name.test(word)))?.[0] ?? null;
}

/** The one amount in `37,5 cl` or `can of 440`, with its unit if the text or `implied` gives one. */
export function readVolume(
  text: string,
  implied: VolumeUnit | null,
): { amount: number; unit: VolumeUnit | null } | null {
  const [digits, another] = text.match(/[-−]?[.,]?\d+(?:[.,'’\s]\d+)*/g) ?? [];
  if (!digits || another) return null;
  const named = volumeUnitIn(text);
  // "1 pint" must not pass for one of whatever the column holds.
  if (!named && !text.trim().endsWith(digits)) return null;
  const unit = named ?? implied;
  // "1.500" is a magnum in litres and in millilitres alike.
  const amount = (unit === "ml" || unit === null ? readWhole(digits) : null) ?? readDecimal(digits);
  return amount === null ? null : { amount, unit };
}

const CURRENCY_NAMES: [RegExp, ...string[]][] = [
  [/€|(^|[^a-z])euro?(?![a-z])/i, "EUR"],
  [/£|gbp/i, "GBP"],
  [/usd/i, "USD"],
  [/chf/i, "CHF"],
  [/¥/, "JPY", "CNY"],
  [/\$/, "USD", "ARS", "AUD", "CAD", "CLP", "HKD", "MXN", "NZD", "SGD"],
];

/** The currency that a text names. A sign that several share stands for `usual`, if it can. */
export function currencyIn(text: string, usual: string): string | null {
  const [, ...codes] = CURRENCY_NAMES.find(([name]) => name.test(text)) ?? [];
  return codes.find((code) => code === usual) ?? codes[0] ?? null;
}
