import type { MiddlewareHandler } from "hono";

/** Many clients name JSON as the type of every request, and Hono calls an empty one malformed. */
export const bodyMayBeEmpty: MiddlewareHandler = async (c, next) => {
  if ((await c.req.text()) === "") c.req.raw.headers.delete("Content-Type");
  await next();
};
