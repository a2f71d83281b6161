import { formatISO } from "date-fns/formatISO";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { parseISO } from "date-fns/parseISO";
import { monthNamed } from "./month-names";

export type DayOrder = "day-first" | "month-first";

/** Which day a bare month or year stands for. "Best before 2030" lasts to the end of it. */
export type PeriodEdge = "start" | "end";

/** The calendar day on which a moment falls here. */
export function dayOf(moment: Date | number): string {
  return formatISO(moment, { representation: "date" });
}

function calendarDay(year: string, month: number, day: number | PeriodEdge): string | null {
  const fullYear = year.length === 2 ? `20${year}` : year;
  if (!/^(19|2\d)\d\d$/.test(fullYear) || month < 1 || month > 12) return null;
  const lastDay = getDaysInMonth(new Date(Number(fullYear), month - 1, 15));
  const date = day === "start" ? 1 : day === "end" ? lastDay : day;
  if (date < 1 || date > lastDay) return null;
  return [fullYear, month, date].map((part) => String(part).padStart(2, "0")).join("-");
}

function dayInDigits(text: string, order: DayOrder, edge: PeriodEdge): string | null {
  const spaced = text
    .replace(/^(\d\d)(\d\d)((?:19|2\d)\d\d)$/, "$1 $2 $3")
    .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1 $2 $3");
  const parts = spaced.split(/[\s.,/-]+/);
  if (parts.length > 3 || !parts.every((part) => /^\d{1,4}$/.test(part))) return null;

  const [first = "", second, third] = parts;
  if (first.length === 4) {
    const month = second ? Number(second) : edge === "start" ? 1 : 12;
    return calendarDay(first, month, third ? Number(third) : edge);
  }
  if (!second) return null;
  // "10-12" could be a day and a month, so a month alone needs its year in full.
  if (!third) return second.length === 4 ? calendarDay(second, Number(first), edge) : null;
  return order === "day-first"
    ? calendarDay(third, Number(second), Number(first))
    : calendarDay(third, Number(first), Number(second));
}

function dayWithMonthName(text: string, edge: PeriodEdge): string | null {
  const parts: string[] = text.replace(/(\d)(st|nd|rd|th|e)\b/i, "$1").match(/\d+|[a-z]+/gi) ?? [];
  const [word = "", ...otherWords] = parts.filter((part) => /\D/.test(part));
  const [first, second, third] = parts.filter((part) => /\d/.test(part));
  const month = monthNamed(word);
  if (month === null || otherWords.length > 0 || !first || third) return null;

  // "Dec-38" is how a spreadsheet writes a month, but "25 Dec" is a day without a year.
  if (!second)
    return first.length === 4 || parts[0] === word ? calendarDay(first, month, edge) : null;
  return first.length === 4
    ? calendarDay(first, month, Number(second))
    : calendarDay(second, month, Number(first));
}

const WEEKDAY = /^([a-z]+da[yg]|mon|tue|wed|thu|fri|sat|sun|ma|di|wo|do|vr|za|zo)[.,]?\s+/i;
const TIME =
  /[T\s](\d\d?):(\d\d)(?::(\d\d(?:\.\d+)?))?\s?([ap]m)?\s?(Z|UTC|GMT)?([+-]\d\d(?::?\d\d)?)?$/i;

/**
 * Reads a date as it is printed on a label, typed on a number pad or saved by a spreadsheet.
 * A time after it is passed over. Null if it is no date.
 */
export function readDay(text: string, order: DayOrder, edge: PeriodEdge): string | null {
  const day = text.trim().replace(TIME, "").replace(WEEKDAY, "").trim().replace(/,$/, "");
  return dayInDigits(day, order, edge) ?? dayWithMonthName(day, edge);
}

/** Reads a date and time as a stamp. Without a zone it is local, and without a time it is noon. */
export function readMoment(text: string, order: DayOrder): string | null {
  const day = readDay(text, order, "start");
  if (day === null) return null;
  const [, clockHour = "12", minutes = "00", seconds = "00", half, utc, offset] =
    TIME.exec(text.trim()) ?? [];
  const hour = half ? (Number(clockHour) % 12) + (/p/i.test(half) ? 12 : 0) : clockHour;
  const zone = offset ?? (utc ? "Z" : "");
  const moment = parseISO(`${day}T${String(hour).padStart(2, "0")}:${minutes}:${seconds}${zone}`);
  return Number.isNaN(moment.getTime()) ? null : moment.toISOString();
}
