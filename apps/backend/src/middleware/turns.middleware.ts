import type { MiddlewareHandler } from "hono";
import type { Services } from "../services";
import { SMALL_BODY_BYTES } from "./body-size.middleware";
import type { SignedIn } from "./session.middleware";

/** More than the app ever sends at once. */
const HUGE_BODY_BYTES = 1_000_000;

export function inUsersTurn({ inTurn }: Services): MiddlewareHandler<SignedIn> {
  return (c, next) => inTurn(c.get("userId"), next);
}

/**
 * Parsed, a body can take twenty times its size. So a large one waits as bytes for its user's turn,
 * and a huge one for everybody's. It is read first, so that a slow sender holds up nobody.
 */
export function largeBodyInTurn({ inTurn }: Services): MiddlewareHandler<SignedIn> {
  return async (c, next) => {
    if (Number(c.req.header("Content-Length")) <= SMALL_BODY_BYTES) return next();
    const { byteLength } = await c.req.arrayBuffer();
    if (byteLength <= SMALL_BODY_BYTES) return next();
    return inTurn(byteLength > HUGE_BODY_BYTES ? "huge bodies" : c.get("userId"), next);
  };
}
