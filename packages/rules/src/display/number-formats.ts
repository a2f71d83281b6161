export interface NumberFormats {
  number(value: number): string;
  abv(value: number): string;
  size(millilitres: number): string;
  money(cents: number, currency: string | null): string;
}

const TWO_DECIMALS = { minimumFractionDigits: 2, maximumFractionDigits: 2 };

export function numberFormats(locale: string): NumberFormats {
  // Making a formatter costs far more than using one, and on Android it crosses into Java.
  const formatters = new Map<string, Intl.NumberFormat>();
  function formatted(value: number, key: string, options?: Intl.NumberFormatOptions): string {
    const formatter = formatters.get(key) ?? new Intl.NumberFormat(locale, options);
    formatters.set(key, formatter);
    return formatter.format(value);
  }

  return {
    number: (value) => formatted(value, "plain"),
    abv: (value) => `${formatted(value, "abv", { ...TWO_DECIMALS, minimumFractionDigits: 1 })}%`,
    size: (millilitres) => `${formatted(millilitres, "plain")} ml`,
    money: (cents, currency) =>
      formatted(cents / 100, currency ?? "amount", {
        ...TWO_DECIMALS,
        ...(currency && { style: "currency", currency }),
      }),
  };
}
