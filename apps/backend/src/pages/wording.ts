import type { Language } from "@kratje/schemas";
import { type Noun, type PageTexts, TEXTS } from "./texts";

export interface Wording extends PageTexts {
  number(value: number): string;
  counted(count: number, noun: Noun): string;
  strength(abv: number): string;
  price(cents: number, currency: string | null): string;
}

/** The texts and number formats of one page. A format is slow to make, so each is made once. */
export function wordingIn(language: Language): Wording {
  const plain = new Intl.NumberFormat(language);
  const decimal = new Intl.NumberFormat(language, { minimumFractionDigits: 1 });
  const prices = new Map<string | null, Intl.NumberFormat>();
  const priceFormat = (currency: string | null): Intl.NumberFormat =>
    new Intl.NumberFormat(language, {
      minimumFractionDigits: 2,
      ...(currency && { style: "currency", currency }),
    });

  return {
    ...TEXTS[language],
    number: plain.format,
    counted: (count, [one, several]) => `${plain.format(count)} ${count === 1 ? one : several}`,
    strength: (abv) => `${decimal.format(abv)}%`,
    price(cents, currency) {
      const format = prices.get(currency) ?? priceFormat(currency);
      prices.set(currency, format);
      return format.format(cents / 100);
    },
  };
}
