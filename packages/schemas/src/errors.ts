export const ERROR_CODES = [
  "database_too_new",
  "not_enough_bottles",
  "not_found",
  "too_many_beers",
  "too_many_bottles",
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

/** A foreseen "no", as opposed to a fault. The app translates its code. */
export class Refusal extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode) {
    super(code);
    this.name = "Refusal";
    this.code = code;
  }
}
