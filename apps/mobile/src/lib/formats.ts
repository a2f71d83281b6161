import type { DayOrder } from "@kratje/rules/days";
import { type NumberFormats, numberFormats } from "@kratje/rules/display/number-formats";
import type { Language } from "@kratje/schemas";
import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { enUS } from "date-fns/locale/en-US";
import { nl } from "date-fns/locale/nl";
import { parseISO } from "date-fns/parseISO";

export interface Formats extends NumberFormats {
  language: Language;
  locale: string;
  dayOrder: DayOrder;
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

  return {
    ...numberFormats(locale.code),
    language,
    locale: locale.code,
    dayOrder: locale === enUS ? "month-first" : "day-first",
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
