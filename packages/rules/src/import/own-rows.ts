import { idField } from "@kratje/schemas";
import type { CsvColumn } from "../export/csv-columns";
import type { DraftBeer } from "./drafts";
import type { Gathering } from "./gathering";
import { headerKey } from "./headers";
import { placingOf, tastingOf } from "./row-meaning";
import type { ReadRow } from "./rows";

const ABOUT_A_BEER = ["consumption", "tasting", "group", "group_member"];

/** The rows of Kratje's own CSV, each of which says what kind of record it is. */
export class OwnRows {
  private readonly gathering: Gathering;
  private readonly keys: string[];
  private readonly positions = new Map<CsvColumn, number>();

  constructor(gathering: Gathering, headers: readonly string[]) {
    this.gathering = gathering;
    this.keys = headers.map(headerKey);
  }

  /** Such a row waits until all beers are read, since the sheet may have been sorted. */
  refersToBeer(row: ReadRow): boolean {
    return ABOUT_A_BEER.includes(this.cell(row, "record") ?? "");
  }

  addBeer(row: ReadRow, name: string): DraftBeer {
    const { ask } = this.gathering;
    const placing =
      this.cell(row, "record") === "beer" && row.values.count === undefined
        ? { list: row.values.list ?? ask("list"), batch: null }
        : placingOf(row, "kratje", ask);
    if (placing.batch) placing.batch.formerId = this.cell(row, "batch_id");
    const beer = this.gathering.addBeer(row, name, placing, this.cell(row, "beer_id"));
    const catalogId = this.cell(row, "catalog_id");
    if (catalogId) beer.details.catalog_id ??= idField.safeParse(catalogId).data ?? null;
    return beer;
  }

  addReference(row: ReadRow): void {
    const { gathering } = this;
    const record = this.cell(row, "record");
    if (record === "consumption") return gathering.report(row, { cause: "take_outs" });

    const beer = gathering.findBeer(row, this.cell(row, "beer_id"));
    if (!beer && record !== "group") return gathering.report(row, { cause: "beer_gone" });
    gathering.report(row, ...row.faults);
    const tasting = tastingOf(row);
    if (tasting) beer?.tastings.push(tasting);
    if (row.values.group) gathering.addGroup(row.values.group, beer, this.cell(row, "group_id"));
  }

  private cell({ cells }: ReadRow, column: CsvColumn): string | undefined {
    const position = this.positions.get(column) ?? this.keys.indexOf(headerKey(column));
    this.positions.set(column, position);
    return cells[position]?.trim().toLowerCase() || undefined;
  }
}
