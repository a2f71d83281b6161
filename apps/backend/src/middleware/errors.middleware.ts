import { type CatalogEntry, type ErrorCode, LIMITS, Refusal } from "@kratje/schemas";
import type { Context, ErrorHandler } from "hono";
import { HTTPException } from "hono/http-exception";
import type { ContentfulStatusCode } from "hono/utils/http-status";
import type { ZodError } from "zod";
import { CatalogConflict, InvalidField, LimitReached } from "../controllers/refusals";
import { describeFault } from "../describe-fault";
import type { Logger } from "../services";

type Answer = [status: ContentfulStatusCode, message: string];

const FAULT: Answer = [500, "Something went wrong on the server."];
const ANSWERS: Partial<Record<ErrorCode, Answer>> = {
  invalid_request: [400, "The request is malformed."],
  wrong_code: [400, "The code is wrong, used or expired."],
  signed_out: [401, "This needs the bearer token of a live session."],
  no_account: [404, "There is no account for this address."],
  not_found: [404, "There is nothing here."],
  catalog_conflict: [409, "The catalog has another version of this entry."],
  collection_full: [409, `A collection holds at most ${LIMITS.collectionBytes} bytes.`],
  group_too_large: [409, `A shared view holds at most ${LIMITS.sharedViewBytes} bytes.`],
  name_taken: [409, "Someone else has this display name."],
  own_trade: [409, "You can't accept your own offer."],
  stock_short: [409, "The synced Stock does not hold these bottles."],
  too_many_batches: [409, `A beer holds at most ${LIMITS.batchesPerBeer} batches.`],
  too_many_beers: [409, `A collection holds at most ${LIMITS.beers} beers.`],
  trade_closed: [409, "The trade has already ended."],
  trade_not_accepted: [409, "Nobody has accepted the trade yet."],
  trade_taken: [409, "Someone else has accepted the trade."],
  trade_expired: [410, "The trade has expired."],
  too_large: [413, "The body is too large."],
  too_many_records: [413, `A push holds at most ${LIMITS.pushRecords} records.`],
  too_many_contributions: [429, `At most ${LIMITS.contributionsPerDay} contributions a day.`],
  too_many_requests: [429, "Too many tries. Retry-After says how long to wait."],
  mail_failed: [502, "The mail server did not take the mail."],
};

const NAMED_FIELDS = 10;
const QUOTED_LENGTH = 200;

interface Particulars {
  status?: ContentfulStatusCode;
  message?: string;
  fields?: Record<string, string>;
  entry?: CatalogEntry;
}

export function errorAnswer(c: Context, code: ErrorCode, particulars: Particulars = {}): Response {
  const [usualStatus, usualMessage] = ANSWERS[code] ?? FAULT;
  const { status = usualStatus, message = usualMessage, fields, entry } = particulars;
  return c.json({ error: { code, message, fields }, entry }, status);
}

export function invalidFieldsAnswer(c: Context, { issues }: ZodError): Response {
  // Zod quotes unknown keys, which are as long as the sender likes.
  const cut = (text: string): string => text.slice(0, QUOTED_LENGTH);
  const fields = issues
    .slice(0, NAMED_FIELDS)
    .map(({ path, message }) => [cut(path.join(".")) || "body", cut(message)]);
  return errorAnswer(c, "invalid_request", { fields: Object.fromEntries(fields) });
}

export function answerErrors(logger: Logger): ErrorHandler {
  return (error, c) => {
    if (error instanceof LimitReached) {
      c.header("Retry-After", String(Math.ceil(error.waitMs / 1000)));
    }
    if (error instanceof InvalidField) return errorAnswer(c, error.code, { fields: error.fields });
    if (error instanceof CatalogConflict) return errorAnswer(c, error.code, { entry: error.entry });
    if (error instanceof Refusal) return errorAnswer(c, error.code);
    if (error instanceof HTTPException && error.status < 500) {
      return errorAnswer(c, "invalid_request", { status: error.status, message: error.message });
    }
    // A phone that loses its signal in mid-upload is no fault of the server's.
    if (c.req.raw.signal.aborted && "code" in error && error.code === "ECONNRESET") {
      return errorAnswer(c, "invalid_request");
    }
    logger.error({ fault: describeFault(error) }, "request failed");
    return errorAnswer(c, "server_error");
  };
}
