import { RATE_LIMITS } from "@kratje/rules/rate-limits";
import { call, overHttp } from "@kratje/test/support/calls";
import { newAddress } from "@kratje/test/support/quick-sign-in";
import { expect, test } from "vitest";
import { networkOf } from "../routes/network";
import { backendForFile } from "./backend-for-file";

const once = { times: 1, windowMs: 1000 };
const backend = await backendForFile({
  rateLimits: { ...RATE_LIMITS, mailsPerNetwork: once, triesPerNetwork: once },
  trustedProxies: 1,
});

const network = (peerAddress, forwarded?, proxies = 0) =>
  networkOf({ env: { peerAddress }, req: { header: () => forwarded } }, proxies);

test.each([
  [0, "192.0.2.1, 192.0.2.2", "192.0.2.9"],
  [1, "192.0.2.1, 192.0.2.2", "192.0.2.2"],
  [2, "192.0.2.1, 192.0.2.2", "192.0.2.1"],
  [1, undefined, "192.0.2.9"],
  [1, "nonsense", "192.0.2.9"],
])("behind %i proxies, a call forwarded for %s comes from %s", (proxies, forwarded, expected) => {
  expect(network("::ffff:192.0.2.9", forwarded, proxies)).toBe(expected);
});

test("IPv6 addresses count by their /64", () => {
  expect(network("2001:db8:0:1::1")).toBe(network("2001:db8:0:1:ffff::2"));
  expect(network("2001:db8:0:1::1")).not.toBe(network("2001:db8:0:2::1"));
});

test.each([
  ["POST /auth/request-code", "204"],
  ["POST /auth/verify", "400 wrong_code"],
])("%s is limited for each network", async (route, usual) => {
  const from = async (address) => {
    const body = { email: newAddress(), code: "00000000" };
    const headers = { "x-forwarded-for": address };
    return (await call(overHttp(backend.url), route, { body, headers })).outcome;
  };
  expect(await from("192.0.2.1")).toBe(usual);
  expect(await from("192.0.2.7, 192.0.2.1")).toBe("429 too_many_requests");
  expect(await from("192.0.2.2")).toBe(usual);
  backend.clock.advance(once.windowMs);
  expect(await from("192.0.2.1")).toBe(usual);
});
