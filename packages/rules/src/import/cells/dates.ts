import { yearField } from "@kratje/schemas";
import { type DayOrder, type PeriodEdge, readDay, readMoment } from "../../days";
import { DAY_MS } from "../../durations";
import { readDecimal, readWhole } from "../../numbers";
import {
  type CellReader,
  NOTHING,
  orUnreadable,
  UNREADABLE,
  type Verdict,
  within,
} from "./verdict";

/** How Untappd and other databases write "no date". */
const ZEROES = /^[0\s:/.-]+$/;
/** A date that lost its format shows as the days since the spreadsheet's epoch. */
const SERIAL = /^[2-7]\d{4}([.,]\d+)?$/;
const SERIAL_OF_1970 = 25_569;

function spelledOut(text: string): string {
  const serial = SERIAL.test(text) ? readDecimal(text) : null;
  if (serial === null) return text;
  const seconds = Math.round(((serial - SERIAL_OF_1970) * DAY_MS) / 1000);
  return new Date(seconds * 1000).toISOString().slice(0, Number.isInteger(serial) ? 10 : 19);
}

/** A date that can be read in only one way is read that way, whatever the rest of its column does. */
function dateCell(
  read: (text: string, order: DayOrder) => string | null,
  order: DayOrder,
): CellReader<string> {
  const other = order === "day-first" ? "month-first" : "day-first";
  return (cell) => {
    if (ZEROES.test(cell)) return NOTHING;
    const text = spelledOut(cell);
    return orUnreadable(read(text, order) ?? read(text, other));
  };
}

export const dayCell = (order: DayOrder, edge: PeriodEdge): CellReader<string> =>
  dateCell((text, tried) => readDay(text, tried, edge), order);

export const momentCell = (order: DayOrder): CellReader<string> => dateCell(readMoment, order);

/** A year, or the year of a bottling date. */
export function yearCell(text: string, thisYear: number): Verdict<number> {
  const { value: day, cause } = dayCell("day-first", "start")(text);
  if (!day && !cause) return NOTHING;
  const year = day ? Number(day.slice(0, 4)) : (readWhole(text) ?? readDecimal(text));
  return Number.isInteger(year) ? within(year, yearField(thisYear)) : UNREADABLE;
}

/** The order that a column's own dates prove, or else the dates that it leaves in doubt. */
export function weighDayOrder(texts: Iterable<string>): {
  proven?: DayOrder;
  doubtful?: Set<string>;
} {
  const proofs = new Set<DayOrder>();
  const doubtful = new Set<string>();
  for (const text of texts) {
    // A date that starts with its year says nothing of the order, and a file can hold thousands.
    if (/^\d{4}\D/.test(text)) continue;
    const dayFirst = readDay(text, "day-first", "start");
    const monthFirst = readDay(text, "month-first", "start");
    if (dayFirst === monthFirst) continue;
    if (dayFirst && monthFirst) doubtful.add(text);
    else proofs.add(dayFirst ? "day-first" : "month-first");
  }
  return proofs.size === 1 ? { proven: [...proofs][0] } : { doubtful };
}
