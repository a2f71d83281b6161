import { z } from "zod";

const ERROR_CODES = [
  // Any request
  "invalid_request",
  "not_found",
  "server_error",
  "signed_out",
  "too_large",
  "too_many_requests",

  // Signing in
  "mail_failed",
  "no_account",
  "wrong_code",

  // The collection
  "collection_full",
  "group_too_large",
  "invalid_record",
  "not_enough_bottles",
  "stamp_in_future",
  "too_many_batches",
  "too_many_beers",
  "too_many_bottles",
  "too_many_records",

  // The catalog and the profile
  "catalog_conflict",
  "name_taken",
  "too_many_contributions",

  // Trades
  "own_trade",
  "stock_short",
  "trade_closed",
  "trade_expired",
  "trade_not_accepted",
  "trade_taken",

  // On the device only
  "batch_not_synced",
  "cannot_undo_deleted",
  "cannot_undo_move",
  "cannot_undo_trade",
  "database_too_new",
  "same_spot",
  "unreachable",
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

/** A newer server may know codes that this app doesn't. */
export const errorCodeField = z
  .enum(ERROR_CODES)
  .catch("server_error")
  .meta({ type: "string", enum: ERROR_CODES });

export const errorAnswerSchema = z.object({
  error: z.object({
    code: errorCodeField,
    message: z.string(),
    /** What is wrong with each field of the request, by its path. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

/** A foreseen "no", as opposed to a fault. The app translates its code. */
export class Refusal extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode) {
    super(code);
    this.name = "Refusal";
    this.code = code;
  }
}

export function isRefusal(error: unknown, ...codes: ErrorCode[]): error is Refusal {
  return error instanceof Refusal && codes.includes(error.code);
}
