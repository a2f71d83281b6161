import { type CatalogEntry, type ErrorCode, Refusal } from "@kratje/schemas";

/** A field that has the right shape, and still can't be used. */
export class InvalidField extends Refusal {
  readonly fields: Record<string, string>;

  constructor(field: string, problem: string) {
    super("invalid_request");
    this.fields = { [field]: problem };
  }
}

export class CatalogConflict extends Refusal {
  readonly entry: CatalogEntry;

  constructor(entry: CatalogEntry) {
    super("catalog_conflict");
    this.entry = entry;
  }
}

export class LimitReached extends Refusal {
  readonly waitMs: number;

  constructor(waitMs: number, code: ErrorCode = "too_many_requests") {
    super(code);
    this.waitMs = waitMs;
  }
}
