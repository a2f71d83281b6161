import type { MiddlewareHandler } from "hono";
import { cors } from "hono/cors";

const allowAnyOrigin = cors({
  allowHeaders: ["Authorization", "Content-Type"],
  exposeHeaders: ["Retry-After"],
  maxAge: 86_400,
});

/** There are no cookies, so a page on another origin gets nothing without the user's token. */
export const openToBrowsers: MiddlewareHandler = (c, next) =>
  c.req.header("Origin") ? allowAnyOrigin(c, next) : next();

export const neverCached: MiddlewareHandler = (c, next) => {
  c.header("Cache-Control", "no-store");
  return next();
};
