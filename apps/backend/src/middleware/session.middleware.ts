import { Refusal } from "@kratje/schemas";
import type { MiddlewareHandler } from "hono";
import { identify } from "../controllers/sessions.controller";
import type { Services } from "../services";

export interface SignedIn {
  Variables: { userId: string; token: string };
}

export function signedIn(services: Services): MiddlewareHandler<SignedIn> {
  return async (c, next) => {
    const token = /^Bearer +(\S+)$/i.exec(c.req.header("Authorization") ?? "")?.[1];
    if (!token) throw new Refusal("signed_out");
    c.set("userId", await identify(services, token));
    c.set("token", token);
    await next();
  };
}
