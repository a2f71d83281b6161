import type { MiddlewareHandler } from "hono";
import { routePath } from "hono/route";
import type { Services } from "../services";

/** Logs the route's pattern, because the path itself may hold a code or a slug. */
export function logRequests({ logger, clock }: Services): MiddlewareHandler {
  return async (c, next) => {
    const start = clock.now();
    await next();
    const { method } = c.req;
    const ms = clock.now() - start;
    logger.info({ method, route: routePath(c), status: c.res.status, ms }, "answered");
  };
}
