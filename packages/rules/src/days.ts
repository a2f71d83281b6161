import { formatISO } from "date-fns/formatISO";
import { getDaysInMonth } from "date-fns/getDaysInMonth";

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

/** Reads a date as it is printed on a label or typed on a number pad. Null if it is no date. */
export function readDay(text: string, order: DayOrder, edge: PeriodEdge): string | null {
  const spaced = text.trim().replace(/^(\d\d)(\d\d)(\d{4})$/, "$1 $2 $3");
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
