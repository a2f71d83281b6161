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
