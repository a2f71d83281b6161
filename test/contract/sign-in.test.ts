import { DAY_MS, HOUR_MS, MINUTE_MS } from "@kratje/rules/durations";
import { beforeEach, describe, expect, test } from "vitest";
import { call, syncer } from "../support/calls";
import { newAddress } from "../support/quick-sign-in";
import { aBeer, aCollection } from "../support/wire-samples";
import { bothBackends } from "./both-backends";

describe.each(await bothBackends())("the %s backend", (_, backend) => {
  let email;
  beforeEach(() => void (email = newAddress()));

  const ask = (fields = {}) =>
    call(backend, "POST /auth/request-code", { body: { email, ...fields } });
  const newCode = () => ask().then(() => backend.codeFor(email));
  const verify = (code, sign_up = true) =>
    call(backend, "POST /auth/verify", { body: { email, code, sign_up } });
  const other = (code) => (code === "00000000" ? "00000001" : "00000000");
  const outcomeWith = async ({ token }) => (await call(backend, "GET /sync", { token })).outcome;
  const atOnce = async (length, send) =>
    (await Promise.all(Array.from({ length }, () => send()))).map(({ outcome }) => outcome).sort();

  describe("a code", () => {
    test("signs up, and later signs in to the same account however the address is typed", async () => {
      const first = await verify(await newCode());
      email = `  ${email.toUpperCase()} `;
      const second = await verify(await newCode(), false);
      expect(second.body.user_id).toBe(first.body.user_id);
      expect(second.body.token).not.toBe(first.body.token);
      expect(second.headers.get("cache-control")).toBe("no-store");
      expect([await outcomeWith(first.body), await outcomeWith(second.body)]).toEqual([
        "200",
        "200",
      ]);
    });

    test.each([
      ["nl-BE", "Je code voor Kratje"],
      ["fr", "Your Kratje code"],
      [null, "Your Kratje code"],
    ])("asked for in %s comes as “%s”", async (locale, subject) => {
      await ask({ locale });
      expect(backend.mails[0]).toMatchObject({ to: email, subject });
      expect(backend.mails[0].html).toContain(backend.codeFor(email));
    });

    test("reveals a missing account only when it is right, and then stays valid", async () => {
      const code = await newCode();
      expect((await verify(other(code), false)).outcome).toBe("400 wrong_code");
      expect((await verify(code, false)).outcome).toBe("404 no_account");
      expect((await verify(code)).outcome).toBe("200");
    });

    test("works once, also when it is sent three times at once", async () => {
      const code = await newCode();
      expect(await atOnce(3, () => verify(code))).toEqual([
        "200",
        "400 wrong_code",
        "400 wrong_code",
      ]);
    });

    test("works only for its own address, until the next one is mailed", async () => {
      const foreign = await newCode();
      email = newAddress();
      const [replaced, latest] = [await newCode(), await newCode()];
      expect((await verify(foreign)).outcome).toBe("400 wrong_code");
      expect((await verify(replaced)).outcome).toBe("400 wrong_code");
      expect((await verify(latest)).outcome).toBe("200");
    });

    test.each([
      [10 * MINUTE_MS - 1, "200"],
      [10 * MINUTE_MS, "400 wrong_code"],
    ])("that is %i ms old gives %s", async (age, outcome) => {
      const code = await newCode();
      backend.clock.advance(age);
      expect((await verify(code)).outcome).toBe(outcome);
    });

    test.each([
      [4, "200"],
      [5, "400 wrong_code"],
    ])("after %i wrong tries at once gives %s", async (tries, outcome) => {
      const code = await newCode();
      await atOnce(tries, () => verify(other(code)));
      expect((await verify(code)).outcome).toBe(outcome);
    });
  });

  describe("an address", () => {
    test("gets five mails an hour", async () => {
      expect(await atOnce(6, ask)).toEqual([...Array(5).fill("204"), "429 too_many_requests"]);
      expect(backend.mails.filter(({ to }) => to === email)).toHaveLength(5);
      backend.clock.advance(HOUR_MS - MINUTE_MS);
      expect((await ask()).headers.get("retry-after")).toBe("60");
      backend.clock.advance(MINUTE_MS);
      expect((await ask()).outcome).toBe("204");
    });

    test("gets ten wrong tries an hour, whatever the number of codes", async () => {
      const wrong = other(await newCode());
      expect(await atOnce(11, () => verify(wrong))).toEqual([
        ...Array(10).fill("400 wrong_code"),
        "429 too_many_requests",
      ]);
      expect((await verify(await newCode())).outcome).toBe("429 too_many_requests");
      backend.clock.advance(HOUR_MS);
      expect((await verify(await newCode())).outcome).toBe("200");
    });
  });

  describe("a session", () => {
    test("ends at sign-out, and the user's other one goes on", async () => {
      const [phone, tablet] = [await backend.signIn(email), await backend.signIn(email)];
      expect((await call(backend, "POST /auth/sign-out", phone)).outcome).toBe("204");
      expect(await outcomeWith(phone)).toBe("401 signed_out");
      expect(await outcomeWith(tablet)).toBe("200");
    });

    test("is told apart from others that are used at the same moment", async () => {
      const accounts = await Promise.all(Array.from({ length: 6 }, () => backend.signIn()));
      for (const account of accounts) {
        await syncer(backend, account).push({ beers: [aBeer({ name: account.email })] });
      }
      const callers = [{ token: "unknown" }, ...accounts.reverse(), accounts[0]];
      const answers = await Promise.all(callers.map((each) => call(backend, "GET /sync", each)));
      const names = answers.map(({ body }) => body.changes?.beers[0].name);
      expect(names).toEqual(callers.map(({ email }) => email));
    });

    test("ends after 180 days without use", async () => {
      const [used, unused] = [await backend.signIn(email), await backend.signIn(email)];
      backend.clock.advance(179 * DAY_MS);
      expect(await outcomeWith(used)).toBe("200");
      backend.clock.advance(DAY_MS);
      expect(await outcomeWith(used)).toBe("200");
      expect(await outcomeWith(unused)).toBe("401 signed_out");
    });
  });

  test("deleting an account ends its sessions, its code and its collection", async () => {
    const [phone, tablet] = [await backend.signIn(email), await backend.signIn(email)];
    await syncer(backend, phone).push(aCollection());
    const pending = await newCode();

    expect((await call(backend, "DELETE /account", phone)).outcome).toBe("204");
    expect(await outcomeWith(tablet)).toBe("401 signed_out");
    expect((await verify(pending)).outcome).toBe("400 wrong_code");
    const code = await newCode();
    expect((await verify(code, false)).outcome).toBe("404 no_account");

    const { body: anew } = await verify(code);
    expect(anew.user_id).not.toBe(phone.user_id);
    expect((await syncer(backend, anew).pull()).changes).toEqual({});
  });
});
