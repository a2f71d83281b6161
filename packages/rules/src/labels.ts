import type { Label } from "@kratje/schemas";

const withoutSpaces = (text: string | null): string => (text ?? "").replace(/\s/g, "");

/** Whether two labels differ in nothing but spaces, which makes no contribution to the catalog. */
export function sameLabel(a: Label, b: Label): boolean {
  const texts = ["name", "brewery", "style"] as const;
  return (
    a.abv === b.abv && texts.every((field) => withoutSpaces(a[field]) === withoutSpaces(b[field]))
  );
}
