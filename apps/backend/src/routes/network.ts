import type { HonoRequest } from "hono";
import ipaddr from "ipaddr.js";
import type { Caller } from "../controllers/guesses";
import type { Services } from "../services";
import type { Connection } from "./api";

interface Call {
  env: Connection;
  req: Pick<HonoRequest, "header">;
}

/** Where a call comes from, for rate limits: an IPv4 address, or the /64 of an IPv6 one. */
export function networkOf({ env, req }: Call, trustedProxies: number): string {
  // Each proxy appends its own peer. Whatever stands before those, the caller wrote.
  const hops = [...(req.header("X-Forwarded-For")?.split(",") ?? []), env.peerAddress];
  const text = [hops.at(-1 - trustedProxies)?.trim(), env.peerAddress].find(
    (candidate) => candidate && ipaddr.isValid(candidate),
  );
  return text ? ipaddr.process(text).toByteArray().slice(0, 8).join(".") : "unknown";
}

export function callerOf(call: Call & { get(name: "userId"): string }, services: Services): Caller {
  return { userId: call.get("userId"), network: networkOf(call, services.trustedProxies) };
}
