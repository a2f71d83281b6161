import { type NumberFormats, numberFormats } from "@kratje/rules/display/number-formats";
import type { Language } from "@kratje/schemas";
import { type Noun, type PageTexts, TEXTS } from "./texts";

export interface Wording extends PageTexts, NumberFormats {
  counted(count: number, noun: Noun): string;
}

export function wordingIn(language: Language): Wording {
  const formats = numberFormats(language);
  return {
    ...TEXTS[language],
    ...formats,
    counted: (count, [one, several]) => `${formats.number(count)} ${count === 1 ? one : several}`,
  };
}
