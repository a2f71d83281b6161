import type { MiddlewareHandler } from "hono";
import { every } from "hono/combine";
import { compress } from "hono/compress";

/** `compress` leaves a short answer alone only if it can see the length. */
const declareLength: MiddlewareHandler = async (c, next) => {
  await next();
  const body = new Uint8Array(await c.res.arrayBuffer());
  c.res = new Response(body, c.res);
  c.res.headers.set("Content-Length", String(body.length));
};

const compressIfLong = every(compress(), declareLength);

/** For every route whose answer can pass a kilobyte. On the others it would only cost time. */
export const compressed: MiddlewareHandler = (c, next) =>
  c.req.header("Accept-Encoding") ? compressIfLong(c, next) : next();
