import type { Label } from "@kratje/schemas";
import { tidyText } from "./text";

const withoutSpaces = (text: string | null): string => (text ?? "").replace(/\s/g, "");

/** Whether two labels differ in nothing but spaces, which makes no contribution to the catalog. */
export function sameLabel(a: Label, b: Label): boolean {
  const texts = ["name", "brewery", "style"] as const;
  return (
    a.abv === b.abv && texts.every((field) => withoutSpaces(a[field]) === withoutSpaces(b[field]))
  );
}

/** The label alone, without whatever else its beer or entry holds. */
export function labelOf({ name, brewery, style, abv }: Label): Label {
  return { name, brewery, style, abv };
}

/** Without stray spaces. A name of nothing else ends up empty. */
export function tidyLabel({ name, brewery, style, abv }: Label): Label {
  const optional = (text: string | null): string | null => tidyText(text ?? "") || null;
  return { name: tidyText(name), brewery: optional(brewery), style: optional(style), abv };
}
