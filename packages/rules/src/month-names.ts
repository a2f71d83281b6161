/** In English and Dutch, in full and as they are shortened. */
const NAMES = [
  "january januari jan",
  "february februari feb febr",
  "march maart mar mrt",
  "april apr",
  "may mei",
  "june juni jun",
  "july juli jul",
  "august augustus aug",
  "september sep sept",
  "october oktober oct okt",
  "november nov",
  "december dec",
];

const MONTHS = new Map(
  NAMES.flatMap((names, index) => names.split(" ").map((name) => [name, index + 1] as const)),
);

/** From 1 to 12, or null if the word is no month. */
export function monthNamed(word: string): number | null {
  return MONTHS.get(word.toLowerCase()) ?? null;
}
