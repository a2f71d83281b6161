import type { Period } from "@kratje/client/queries/history";
import { dayOf } from "@kratje/rules/days";
import { addMonths } from "date-fns/addMonths";
import { parseISO } from "date-fns/parseISO";

/** A month such as "2027-01", as it runs in this time zone. */
export function periodOf(month: string): Period {
  const start = parseISO(month);
  return { from: start.toISOString(), until: addMonths(start, 1).toISOString() };
}

/** Oldest first, and ending with today's. */
export function lastMonths(today: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) =>
    dayOf(addMonths(parseISO(today), index + 1 - count)).slice(0, 7),
  );
}
