import type { Field } from "./fields";
import { isFilled, type Sheet } from "./files/sheet";
import { assignColumn, type Columns, headerKey, recogniseColumns } from "./headers";

export type Source = "kratje" | "untappd_list" | "untappd_checkins" | "cellarhq" | "other";

export interface Layout {
  source: Source;
  /** The position of the header among the sheet's rows, or null without one. */
  headerAt: number | null;
  columns: Columns;
}

interface KnownSource {
  source: Source;
  /** Headers that together tell this source from any other. */
  marks: string[];
  /** Headers that mean something else here than in any sheet. */
  own: Record<string, Field>;
}

const KNOWN_SOURCES: KnownSource[] = [
  { source: "kratje", marks: ["record", "name", "size_ml"], own: { at: "tasted_at" } },
  {
    source: "untappd_list",
    marks: ["beer_name", "beer_abv", "quantity"],
    own: { notes: "batch_note" },
  },
  {
    source: "untappd_checkins",
    marks: ["beer_name", "rating_score", "created_at"],
    own: { comment: "tasting_note", created_at: "tasted_at" },
  },
  { source: "cellarhq", marks: ["beer", "num_tradeable"], own: { notes: "batch_note" } },
];

const ROWS_SEARCHED = 30;

export const columnCount = ({ columns }: Pick<Layout, "columns">): number =>
  Object.keys(columns).length;

function layoutUnder(headers: readonly string[], headerAt: number): Layout {
  const keys = headers.map(headerKey);
  const known = KNOWN_SOURCES.find(({ marks }) =>
    marks.every((mark) => keys.includes(headerKey(mark))),
  );
  let columns = recogniseColumns(headers);
  for (const [header, field] of Object.entries(known?.own ?? {})) {
    const position = keys.indexOf(headerKey(header));
    if (position >= 0) columns = assignColumn(columns, position, field);
  }
  return { source: known?.source ?? "other", headerAt, columns };
}

/** Takes the row near the top that names the most fields as the header, so a title does no harm. */
export function findLayout({ rows }: Sheet): Layout {
  let best: Layout = { source: "other", headerAt: null, columns: {} };
  const top = rows.findIndex(isFilled);
  rows.slice(top, top + ROWS_SEARCHED).forEach((cells, offset) => {
    const layout = layoutUnder(cells, top + offset);
    // One word like "Stock" is as likely a value as a header.
    const convincing = "name" in layout.columns || columnCount(layout) > 1;
    if (convincing && columnCount(layout) > columnCount(best)) best = layout;
  });
  return best;
}

export const headersOf = ({ rows }: Sheet, { headerAt }: Layout): readonly string[] =>
  (headerAt !== null && rows[headerAt]) || [];

/** The position of the first row under the header. */
export const bodyStart = ({ headerAt }: Layout): number => (headerAt ?? -1) + 1;

/** Where a header in another language would be: the first row that is more than a title. */
export function likelyHeaderAt({ rows }: Sheet): number {
  const filledCells = rows.slice(0, ROWS_SEARCHED).map((cells) => cells.filter(Boolean).length);
  const most = Math.max(...filledCells);
  return Math.max(
    0,
    filledCells.findIndex((filled) => filled > most / 2),
  );
}
