import { HOUR_MS } from "@kratje/rules/durations";
import { RATE_LIMITS } from "@kratje/rules/rate-limits";
import { describe, expect, test } from "vitest";
import { call } from "../support/calls";
import { shareBeers } from "../support/shared-group";
import { acceptedTrade, openTrade } from "../support/trading";
import { newUser, newUsers } from "../support/user";
import { bothBackends } from "./both-backends";

const LIMITED = "429 too_many_requests";
const PER_USER = RATE_LIMITS.wrongGuessesPerUser.times;
const PER_NETWORK = 2 * PER_USER;
const backends = await bothBackends({
  trustedProxies: 1,
  rateLimits: { ...RATE_LIMITS, wrongGuessesPerNetwork: { times: PER_NETWORK, windowMs: HOUR_MS } },
});

describe.each(backends)("guessing at the %s backend", (_, backend) => {
  test("polling a right code is no guess, even after someone else took the trade", async () => {
    const [anna, bram, cleo] = await newUsers(backend, 3);
    const items = [(await anna.stock()).pick(1)];
    const [open, taken] = [await openTrade(anna, items), await acceptedTrade(anna, items, cleo)];
    for (let poll = 0; poll <= PER_USER; poll++) {
      expect(await bram.outcome(taken.read)).toBe("404 not_found");
      expect(await bram.outcome(open.read)).toBe("200");
    }
  });

  test("shuts a user out for an hour, from right codes too, but not from their own trade", async () => {
    const [anna, bram] = await newUsers(backend, 2);
    const annas = await openTrade(anna, [(await anna.stock()).pick(1)]);
    const brams = await openTrade(bram, [(await bram.stock()).pick(1)]);
    const { invite_code } = await shareBeers(anna, []);
    for (let guess = 0; guess < PER_USER; guess += 2) {
      expect(await bram.outcome("GET /trades/222222222222")).toBe("404 not_found");
      expect(await bram.outcome("POST /groups/join", { code: "22222222" })).toBe("404 not_found");
    }

    expect(await bram.outcome(annas.read)).toBe(LIMITED);
    expect(await bram.outcome("POST /groups/join", { code: invite_code })).toBe(LIMITED);
    expect(await bram.outcome("GET /trades/222222222222")).toBe(LIMITED);
    expect(await bram.outcome(brams.read)).toBe("200");
    expect(await anna.outcome(brams.read)).toBe("200");
    backend.clock.advance(HOUR_MS);
    expect(await bram.outcome("POST /groups/join", { code: invite_code })).toBe("200");
  });

  test("limits wrong links by network, and tells a browser so on a page", async () => {
    const { page } = await shareBeers(await newUser(backend), []);
    const from = (address, route) =>
      call(backend, route, { headers: { "x-forwarded-for": address } });
    for (let guess = 0; guess < PER_NETWORK; guess++) await from("192.0.2.1", `GET /g/${guess}`);

    const { outcome, headers, text } = await from("192.0.2.1", page);
    expect([outcome, headers.get("retry-after")]).toEqual(["429", "3600"]);
    expect(text).toContain("<h1>Too many tries</h1>");
    expect((await from("192.0.2.2", page)).outcome).toBe("200");
  });
});
