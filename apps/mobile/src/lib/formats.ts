import type { DayOrder } from "@kratje/rules/days";
import type { Language } from "@kratje/schemas";
import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { enUS } from "date-fns/locale/en-US";
import { nl } from "date-fns/locale/nl";
import { parseISO } from "date-fns/parseISO";

export interface Formats {
  language: Language;
  locale: string;
  dayOrder: DayOrder;
  number(value: number): string;
  abv(value: number): string;
  size(millilitres: number): string;
  money(cents: number, currency: string | null): string;
  /** A calendar day or a stamp, as a date. */
  day(iso: string): string;
  moment(stamp: string): string;
  month(month: string): string;
  shortMonth(month: string): string;
  /** Values as a form field holds them, which its reader reads back unchanged. */
  typed: {
    decimal(value: number | null): string;
    cents(cents: number | null): string;
    day(day: string | null): string;
  };
}

export function formatsFor(language: Language, region: string | null): Formats {
  const locale = language === "nl" ? nl : region === "US" ? enUS : enGB;
  const withSeparator = (digits: string): string =>
    language === "nl" ? digits.replace(".", ",") : digits;

  // Making a formatter costs far more than using one, and on Android it crosses into Java.
  const formatters = new Map<string, Intl.NumberFormat>();
  const formatted = (value: number, key: string, options?: Intl.NumberFormatOptions): string => {
    const formatter = formatters.get(key) ?? new Intl.NumberFormat(locale.code, options);
    formatters.set(key, formatter);
    return formatter.format(value);
  };

  return {
    language,
    locale: locale.code,
    dayOrder: locale === enUS ? "month-first" : "day-first",
    number: (value) => formatted(value, "plain"),
    abv: (value) =>
      `${formatted(value, "abv", { minimumFractionDigits: 1, maximumFractionDigits: 2 })}%`,
    size: (millilitres) => `${formatted(millilitres, "plain")} ml`,
    money: (cents, currency) =>
      currency
        ? formatted(cents / 100, currency, {
            style: "currency",
            currency,
            minimumFractionDigits: 2,
            maximumFractionDigits: 2,
          })
        : formatted(cents / 100, "amount", { minimumFractionDigits: 2 }),
    day: (iso) => format(parseISO(iso), "PP", { locale }),
    moment: (stamp) => format(parseISO(stamp), "PPp", { locale }),
    month: (month) => format(parseISO(month), "LLLL y", { locale }),
    shortMonth: (month) => format(parseISO(month), "LLL", { locale }),
    typed: {
      decimal: (value) => (value === null ? "" : withSeparator(String(value))),
      cents: (cents) => (cents === null ? "" : withSeparator((cents / 100).toFixed(2))),
      day: (day) => (day === null ? "" : format(parseISO(day), "P", { locale })),
    },
  };
}
