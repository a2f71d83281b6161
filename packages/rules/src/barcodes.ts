/**
 * One bottle has one key on every phone: an EAN-8 keeps its eight digits, and every other code
 * becomes the thirteen digits of its EAN-13.
 */

export const SYMBOLOGIES = ["ean13", "ean8", "upc_a", "upc_e"] as const;

export type BarcodeProblem = "digits" | "length" | "check_digit";

const DIGITS = /^\d*$/;

export function checkDigitFor(digits: string): string {
  let sum = 0;
  for (let index = 0; index < digits.length; index++) {
    sum += Number(digits[index]) * ((digits.length - index) % 2 === 1 ? 3 : 1);
  }
  return String((10 - (sum % 10)) % 10);
}

function checkDigitHolds(code: string): boolean {
  return code.endsWith(checkDigitFor(code.slice(0, -1)));
}

function ean8Key(code: string): string | null {
  return code.length === 8 && checkDigitHolds(code) ? code : null;
}

function ean13Key(code: string): string | null {
  const fits = code.length === 12 || code.length === 13;
  return fits && checkDigitHolds(code) ? code.padStart(13, "0") : null;
}

/** The last of a UPC-E's six middle digits says where zeros were left out. */
function restoreZeros(middle: string): string {
  const last = middle.slice(5);
  if (last <= "2") return `${middle.slice(0, 2)}${last}0000${middle.slice(2, 5)}`;
  if (last === "3") return `${middle.slice(0, 3)}00000${middle.slice(3, 5)}`;
  if (last === "4") return `${middle.slice(0, 4)}00000${middle.slice(4, 5)}`;
  return `${middle.slice(0, 5)}0000${last}`;
}

function upcEKey(code: string): string | null {
  if (!/^[01]\d{7}$/.test(code)) return null;
  return ean13Key(code.slice(0, 1) + restoreZeros(code.slice(1, 7)) + code.slice(7));
}

/** Every UPC-E that expands to this key. A code with many zeros has more than one. */
function upcESpellings(key: string): string[] {
  if (!/^0[01]\d{3,5}0000/.test(key)) return [];
  const middles = new Set([
    key.slice(2, 4) + key.slice(9, 12) + key.slice(4, 5),
    `${key.slice(2, 5)}${key.slice(10, 12)}3`,
    `${key.slice(2, 6)}${key.slice(11, 12)}4`,
    key.slice(2, 7) + key.slice(11, 12),
  ]);
  return [...middles]
    .map((middle) => key.slice(1, 2) + middle + key.slice(12))
    .filter((code) => upcEKey(code) === key);
}

/** The key of a code as expo-camera reports it, or null if it is no valid product code. */
export function scannedBarcodeKey(type: string, data: string): string | null {
  if (!DIGITS.test(data)) return null;
  switch (type) {
    case "ean8":
      return ean8Key(data);
    // A UPC-A is an `ean13` of 12 digits on iOS, one of 13 in a browser, and a `upc_a` on Android.
    case "ean13":
    case "upc_a":
      return ean13Key(data);
    // Phones report the eight printed digits, and a browser their expansion.
    case "upc_e":
      return upcEKey(data) ?? ean13Key(data);
    default:
      return null;
  }
}

function unlabelledKey(code: string): string | null {
  // Scanners also read a UPC-E that starts with 1, but a typed one is far more likely a slip.
  if (code.length === 8) return ean8Key(code) ?? (code.startsWith("0") ? upcEKey(code) : null);
  if (code.length < 14) return ean13Key(code);
  return code.startsWith("000000") ? ean8Key(code.slice(6)) : ean13Key(code.slice(1));
}

/** The key of a typed code. Eight digits that are valid both ways count as an EAN-8. */
export function typedBarcodeKey(text: string): { key: string } | { problem: BarcodeProblem } {
  const code = text.replace(/[\s\u2010-\u2015-]/g, "");
  if (!DIGITS.test(code)) return { problem: "digits" };
  // A GTIN-14 that starts with another digit than 0 names a case, not a bottle.
  if (!/^(\d{8}|\d{12}|0?\d{13})$/.test(code)) return { problem: "length" };
  const key = unlabelledKey(code);
  return key === null ? { problem: "check_digit" } : { key };
}

/** The key, then each other run of digits that may be printed on the same bottle. */
export function barcodeSpellings(key: string): string[] {
  if (key.length !== 8) return [key, ...upcESpellings(key)];
  const expanded = upcEKey(key);
  return expanded === null ? [key] : [key, expanded];
}

/** The key, then its other reading: a typed EAN-8 may be a scanned UPC-E, and the reverse. */
export function lookupKeys(key: string): string[] {
  return barcodeSpellings(key).filter((code) => code === key || checkDigitHolds(code));
}

/** Of what was found under a key's `lookupKeys`, that under the key itself goes first. */
export function closestMatch<T extends { barcode: string }>(
  key: string,
  found: readonly T[],
): T | undefined {
  return found.find(({ barcode }) => barcode === key) ?? found[0];
}
