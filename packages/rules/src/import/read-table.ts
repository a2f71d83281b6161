import { forEachPaced } from "../pace";
import type { Choices } from "./choices";
import type { Draft, DraftBeer } from "./drafts";
import { isFilled } from "./files/sheet";
import { Gathering } from "./gathering";
import { bodyStart, headersOf } from "./layout";
import type { Table } from "./open-file";
import { OwnRows } from "./own-rows";
import { FileRefusal } from "./problems";
import { placingOf, tastingOf } from "./row-meaning";
import { foreignText, type ReadRow, rowReader } from "./rows";
import { sideRowTest } from "./side-rows";

/** The beers of a table. Every filled row ends up in a beer, a problem or the side rows. */
export async function readTable(table: Table, choices: Choices, thisYear: number): Promise<Draft> {
  const { sheet, layout } = table;
  if (layout.columns.name === undefined) throw new FileRefusal("no_name_column");
  const headers = headersOf(sheet, layout);
  const readRow = rowReader(table, choices, thisYear);
  const isSideRow = sideRowTest(table);
  const gathering = new Gathering(choices);
  const own = layout.source === "kratje" ? new OwnRows(gathering, headers) : null;
  const { draft } = gathering;

  function addForeignBeer(row: ReadRow, name: string): DraftBeer {
    const placing = placingOf(row, layout.source, gathering.ask);
    if (placing.batch && "count" in layout.columns && row.values.count === undefined)
      gathering.report(row, { cause: "no_count" });
    return gathering.addBeer(row, name, placing);
  }

  function addRow(row: ReadRow): void {
    const { name, group } = row.values;
    if (name === undefined) {
      if (isFilled(row.cells.map(foreignText))) gathering.report(row, { cause: "no_name" });
      return;
    }
    if (headers.length > 0 && isFilled(row.cells.slice(headers.length)))
      gathering.report(row, { cause: "extra_cells" });
    gathering.report(row, ...row.faults);

    const beer = own ? own.addBeer(row, name) : addForeignBeer(row, name);
    const tasting = tastingOf(row);
    if (tasting) beer.tastings.push(tasting);
    if (group) gathering.addGroup(group, beer);
  }

  const references: ReadRow[] = [];
  await forEachPaced(sheet.rows, (cells, position) => {
    if (position === layout.headerAt || !isFilled(cells)) return;
    if (position < bodyStart(layout) || isSideRow(cells))
      return void draft.sideRows.push(position + 1);
    const row = readRow(cells, position + 1);
    if (own?.refersToBeer(row)) references.push(row);
    else addRow(row);
  });
  await forEachPaced(references, (row) => own?.addReference(row));

  if (draft.beers.length + draft.groups.length + draft.problems.length === 0)
    throw new FileRefusal("empty");
  draft.problems.sort((a, b) => a.row - b.row);
  return draft;
}
