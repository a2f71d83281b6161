import { headersOf } from "./layout";
import type { Table } from "./open-file";

// Narrow, because "Total Eclipse" is a beer.
const TOTAL =
  /^((sub|grand|eind)[ -]?)?(totaa?l|totals|totalen|sum|som)( (aantal|number of))?( (bottles|beers|stock|value|count|flessen|flesjes|bieren|voorraad|waarde))?[\s\d:.=]*$/i;

/** Makes the test for rows that are about the table instead of a beer: totals and repeated headers. */
export function sideRowTest({ sheet, layout }: Table): (cells: readonly string[]) => boolean {
  const headers = headersOf(sheet, layout);
  const { name = -1, brewery = -1 } = layout.columns;

  return (cells) => {
    if (headers.length > 0 && headers.every((header, at) => header === cells[at])) return true;
    const nameText = cells[name]?.trim();
    if (layout.source === "kratje") return false;
    if (!nameText) return cells.some((cell) => TOTAL.test(cell.trim()));
    // A brewery makes it a beer, but a sum can stand in that column too.
    return TOTAL.test(nameText) && !/[a-z]/i.test(cells[brewery] ?? "");
  };
}
