import { LIMITS } from "@kratje/schemas";
import type { DayOrder } from "../days";
import { readDecimal } from "../numbers";
import { abvCell, countCell, currencyCell, priceCell, ratingCell, sizeCell } from "./cells/amounts";
import { currencyIn } from "./cells/currency-names";
import { dayCell, momentCell, weighDayOrder, yearCell } from "./cells/dates";
import { type CellReader, NOTHING } from "./cells/verdict";
import { volumeUnitIn } from "./cells/volumes";
import { barcodeCell, listCell, nameCell, noteCell, placeCell } from "./cells/words";
import type { Choices } from "./choices";
import type { Field, FieldValues } from "./fields";
import type { Source } from "./layout";

/** All that bears on the meaning of a cell, apart from its own text. */
export interface Column {
  header: string;
  /** Every filled cell under the header. */
  texts(): string[];
  source: Source;
  choices: Choices;
  thisYear: number;
}

const dateColumn =
  (readerFor: (order: DayOrder) => CellReader<string>) =>
  ({ texts, choices }: Column): CellReader<string> => {
    const { proven, doubtful } = weighDayOrder(new Set(texts()));
    const read = readerFor(proven ?? choices.dayOrder ?? "day-first");
    return (text) => (doubtful?.has(text) ? { ...read(text), cause: "day_order" } : read(text));
  };

/** Untappd writes 0 for an unknown strength, and for a check-in without a rating. */
function withoutUntappdZero({ source }: Column, read: CellReader<number>): CellReader<number> {
  if (source !== "untappd_checkins" && source !== "untappd_list") return read;
  return (text) => (readDecimal(text) === 0 ? NOTHING : read(text));
}

const CELLS_WEIGHED = 2000;

function medianOf({ texts }: Column): number {
  const numbers = texts()
    .slice(0, CELLS_WEIGHED)
    .flatMap((text) => readDecimal(text) || []);
  return Float64Array.from(numbers).sort()[Math.floor((numbers.length - 1) / 2)] ?? 0;
}

/** Even a list of alcohol-free beers is mostly stronger than this. */
const IMPLAUSIBLY_WEAK = 0.2;

/** A column that lost its percentage format holds 0.085 for 8.5%. */
function abvColumn(column: Column): CellReader<number> {
  if (column.source !== "other") return withoutUntappdZero(column, abvCell);
  if (medianOf(column) >= IMPLAUSIBLY_WEAK) return abvCell;
  return (text) => {
    const percent = text.includes("%") ? 0 : (readDecimal(text) ?? 0) * 100;
    const plausible = percent > 0 && percent <= LIMITS.abv;
    return plausible ? { cause: "abv_fraction", ...abvCell(percent.toFixed(3)) } : abvCell(text);
  };
}

/** Where most marks are over 5, a 4 among them is no 4 out of 5 either. */
function ratingColumn(column: Column): CellReader<number> {
  const median = medianOf(column);
  if (median <= LIMITS.rating) return (text) => ratingCell(text, LIMITS.rating);
  const scale = median <= 10 ? 10 : 100;
  return (text) => ({ cause: "rating_scale", values: { scale }, ...ratingCell(text, scale) });
}

function priceColumn({ header, choices }: Column): CellReader<FieldValues["price"]> {
  const headerCurrency = currencyIn(header, choices.currency);
  return (text) => {
    const { value, ...fault } = priceCell(text, choices.currency);
    return value ? { value: { ...value, currency: value.currency ?? headerCurrency } } : fault;
  };
}

export const COLUMN_READERS: { [F in Field]: (column: Column) => CellReader<FieldValues[F]> } = {
  name: () => nameCell,
  brewery: () => nameCell,
  style: () => nameCell,
  abv: abvColumn,
  barcode: () => barcodeCell,
  list: () => listCell,
  notes: () => noteCell,
  count: () => countCell,
  size: (column) => (text) => sizeCell(text, volumeUnitIn(column.header)),
  year: (column) => (text) => yearCell(text, column.thisYear),
  price: priceColumn,
  currency: (column) => (text) => currencyCell(text, column.choices.currency),
  best_before: dateColumn((order) => dayCell(order, "end")),
  drink_from: dateColumn((order) => dayCell(order, "start")),
  place: () => placeCell,
  shelf: () => nameCell,
  batch_note: () => noteCell,
  rating: (column) => withoutUntappdZero(column, ratingColumn(column)),
  tasting_note: () => noteCell,
  tasted_at: dateColumn(momentCell),
  group: () => nameCell,
};
