import type { Batch, Beer, Tasting } from "@kratje/schemas";
import type { Choices } from "./choices";
import type { ImportProblem } from "./problems";

/** The id that a record had where it was exported. Only Kratje's own CSV has one. */
interface Traceable {
  formerId?: string;
}

export interface DraftBatch extends Traceable {
  details: Omit<Batch, "id" | "beer_id" | "updated_at" | "deleted">;
  /** False where the size is the user's choice instead of the file's word. */
  sized: boolean;
}

export interface DraftTasting extends Pick<Tasting, "rating" | "note"> {
  at: string | null;
}

export interface DraftBeer extends Traceable {
  identity: string;
  details: Omit<Beer, "id" | "created_at" | "updated_at" | "deleted">;
  batches: DraftBatch[];
  tastings: DraftTasting[];
}

export interface DraftGroup extends Traceable {
  name: string;
  members: Set<DraftBeer>;
}

/** What a table says, before it is compared with the collection. */
export interface Draft {
  beers: DraftBeer[];
  groups: DraftGroup[];
  problems: ImportProblem[];
  /** The numbers of the rows that hold a title, a total or the header again. */
  sideRows: number[];
  /** The choices on which this result depends, so that the user is asked no others. */
  choicesUsed: Set<keyof Choices>;
  /** A date whose column does not show which number is the month. */
  doubtfulDay: string | null;
}
