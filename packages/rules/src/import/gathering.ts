import { LIMITS, LISTS } from "@kratje/schemas";
import { beerIdentity } from "../beer-identity";
import { foldText } from "../text";
import { noteCell } from "./cells/words";
import type { Choices } from "./choices";
import type { Draft, DraftBeer, DraftGroup } from "./drafts";
import { type Cause, FileRefusal } from "./problems";
import type { Ask, Placing } from "./row-meaning";
import type { ReadRow, RowFault } from "./rows";

const FIRST_WINS = ["style", "abv", "barcode"] as const;
const TOLD_ONCE: Cause[] = ["abv_fraction", "rating_scale", "day_order", "take_outs"];

/** What is true of a whole column is told once. This says which faults are the same news. */
function newsOf({ cause, field, values }: RowFault): string | null {
  if (cause === "no_unit") return `${cause} ${values?.size}`;
  return TOLD_ONCE.includes(cause) ? `${cause} ${field}` : null;
}

/** Builds a draft up, row by row. */
export class Gathering {
  readonly draft: Draft = {
    beers: [],
    groups: [],
    problems: [],
    sideRows: [],
    choicesUsed: new Set(),
    doubtfulDay: null,
  };
  private readonly beers = new Map<string, DraftBeer>();
  private readonly groups = new Map<string, DraftGroup>();
  private readonly told = new Set<string>();
  private readonly choices: Choices;

  constructor(choices: Choices) {
    this.choices = choices;
  }

  readonly ask: Ask = (choice) => {
    this.draft.choicesUsed.add(choice);
    return this.choices[choice];
  };

  report(row: ReadRow, ...faults: RowFault[]): void {
    for (const fault of faults) {
      if (fault.cause === "day_order") {
        this.draft.doubtfulDay ??= String(fault.values?.text);
        if (this.ask("dayOrder")) continue;
      }
      const news = newsOf(fault);
      if (news && this.told.has(news)) continue;
      if (news) this.told.add(news);
      this.draft.problems.push({ ...fault, row: row.number, beer: row.values.name });
    }
  }

  private identify({ values }: ReadRow): string {
    return beerIdentity({ name: values.name ?? "", brewery: values.brewery ?? null });
  }

  findBeer(row: ReadRow, formerId = ""): DraftBeer | undefined {
    return this.beers.get(formerId + this.identify(row));
  }

  /** Rows of the same name and brewery are one beer, unless Kratje's own ids tell them apart. */
  addBeer(row: ReadRow, name: string, { list, batch }: Placing, formerId?: string): DraftBeer {
    const identity = this.identify(row);
    const key = (formerId ?? "") + identity;
    let beer = this.beers.get(key);
    if (beer) this.compareLabel(row, beer);
    else {
      if (this.beers.size >= LIMITS.beers) throw new FileRefusal("too_many_beers");
      const { brewery = null, style = null, abv = null, barcode = null } = row.values;
      const details = { name, brewery, style, abv, barcode, list, notes: null, catalog_id: null };
      beer = { identity, formerId, details, batches: [], tastings: [] };
      this.beers.set(key, beer);
      this.draft.beers.push(beer);
    }

    // One row with bottles keeps a beer in Stock, however many vintages are gone.
    if (LISTS.indexOf(list) < LISTS.indexOf(beer.details.list)) beer.details.list = list;
    this.addNote(row, beer, row.values.notes);
    if (batch) beer.batches.push(batch);
    else this.addNote(row, beer, row.values.batch_note);
    return beer;
  }

  addGroup(name: string, member?: DraftBeer, formerId?: string): void {
    const key = (formerId ?? "") + foldText(name);
    let group = this.groups.get(key);
    if (!group) {
      group = { name, formerId, members: new Set() };
      this.groups.set(key, group);
      this.draft.groups.push(group);
    }
    if (member) group.members.add(member);
  }

  private compareLabel(row: ReadRow, { details }: DraftBeer): void {
    for (const field of FIRST_WINS) {
      const [kept, text] = [details[field], row.values[field]];
      if (text === undefined) continue;
      if (kept === null) Object.assign(details, { [field]: text });
      else if (foldText(String(kept)) !== foldText(String(text)))
        this.report(row, { cause: "disagrees", field, values: { text, kept } });
    }
  }

  private addNote(row: ReadRow, { details }: DraftBeer, note: string | undefined): void {
    if (!note || `\n${details.notes ?? ""}\n`.includes(`\n${note}\n`)) return;
    const { value = null, cause, values } = noteCell(`${details.notes ?? ""}\n${note}`);
    details.notes = value;
    if (cause === "too_long") this.report(row, { cause, field: "notes", values });
  }
}
