import { readDecimal, readWhole } from "../../numbers";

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
