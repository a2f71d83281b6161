import type { Context, MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { errorAnswer } from "./errors.middleware";

export function bodyOfAtMost(bytes: number): MiddlewareHandler {
  const refuse = (c: Context): Response =>
    errorAnswer(c, "too_large", { message: `The body may hold at most ${bytes} bytes.` });
  const countWhileReading = bodyLimit({ maxSize: bytes, onError: refuse });

  return async (c, next) => {
    // Node holds a body to its declared length, which saves opening a stream to count it.
    const declared = c.req.header("Content-Length");
    if (declared === undefined) return countWhileReading(c, next);
    return Number(declared) > bytes ? refuse(c) : next();
  };
}

export const SMALL_BODY_BYTES = 16_000;
export const smallBody: MiddlewareHandler = bodyOfAtMost(SMALL_BODY_BYTES);
