/** `text` was typed by the user; `plain` is the app's own: a keyword, date, stamp or id. */
export type ColumnKind = "plain" | "text" | "barcode" | "number" | "cents";

/** The file's columns in order. Other programs read these names, so they never change. */
export const CSV_COLUMNS = {
  record: "plain",
  name: "text",
  brewery: "text",
  style: "text",
  abv: "number",
  barcode: "barcode",
  list: "plain",
  count: "number",
  size_ml: "number",
  year: "number",
  place: "plain",
  shelf: "text",
  price: "cents",
  currency: "plain",
  best_before: "plain",
  drink_from: "plain",
  beer_notes: "text",
  batch_note: "text",
  at: "plain",
  quantity: "number",
  reason: "plain",
  rating: "number",
  tasting_note: "text",
  group: "text",
  beer_id: "plain",
  batch_id: "plain",
  consumption_id: "plain",
  tasting_id: "plain",
  group_id: "plain",
  catalog_id: "plain",
} as const satisfies Record<string, ColumnKind>;

export type CsvColumn = keyof typeof CSV_COLUMNS;
export type CsvRow = Partial<Record<CsvColumn, string | number | null>>;
