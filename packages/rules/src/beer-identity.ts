import type { Label } from "@kratje/schemas";
import { foldText, tidyText } from "./text";

/** Equal for two beers of the same name and brewery, whatever their case, accents or spacing. */
export function beerIdentity({ name, brewery }: Pick<Label, "name" | "brewery">): string {
  return `${foldText(tidyText(name))}\n${foldText(tidyText(brewery ?? ""))}`;
}
