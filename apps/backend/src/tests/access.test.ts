import { call } from "@kratje/test/support/calls";
import { aProduct } from "@kratje/test/support/products";
import { acceptedTrade } from "@kratje/test/support/trading";
import { newUsers } from "@kratje/test/support/user";
import { aCollection, stamp } from "@kratje/test/support/wire-samples";
import { describe, expect, test } from "vitest";
import { backendForFile } from "./backend-for-file";

const backend = await backendForFile();

const overwritten = (collection) =>
  Object.fromEntries(
    Object.entries(collection).map(([table, [record]]) => [
      table,
      [
        {
          ...record,
          name: "Mine now",
          notes: null,
          note: null,
          updated_at: stamp(9),
          deleted: true,
        },
      ],
    ]),
  );

const REFUSED = "401 signed_out";
const UNKNOWN = "404 not_found";

const tradeStep = (step, stranger) => ({
  signedOut: REFUSED,
  stranger,
  path: ({ trade }) => `/trades/${trade.id}/${step}`,
  body: ({ trade }) => ({ code: trade.code }),
});

/**
 * How each route answers someone who is signed out and someone with another account. `path` and
 * `body` aim the call at the owner's data.
 */
const ATTEMPTS = {
  "GET /health": { signedOut: "200", stranger: "200" },
  "GET /openapi.json": { signedOut: "200", stranger: "200" },
  "POST /auth/request-code": {
    signedOut: "204",
    stranger: "204",
    body: ({ email }) => ({ email }),
  },
  "POST /auth/verify": {
    signedOut: "400 wrong_code",
    stranger: "400 wrong_code",
    body: ({ email, user_id }) => ({ email, user_id, code: "00000000" }),
  },
  "POST /auth/sign-out": {
    signedOut: REFUSED,
    stranger: "204",
    body: ({ user_id }) => ({ user_id }),
  },
  "GET /sync": {
    signedOut: REFUSED,
    stranger: "200",
    path: ({ user_id, cursor }) => `/sync?since=${cursor}&user_id=${user_id}`,
  },
  "POST /sync": {
    signedOut: REFUSED,
    stranger: "200",
    body: ({ user_id, changes }) => ({ user_id, changes: overwritten(changes) }),
  },
  "GET /catalog/:barcode": {
    signedOut: REFUSED,
    stranger: "200",
    path: ({ entry }) => `/catalog/${entry.barcode}`,
  },
  "GET /catalog": { signedOut: REFUSED, stranger: "200", path: () => "/catalog?q=foune" },
  "POST /catalog": {
    signedOut: REFUSED,
    stranger: "409 catalog_conflict",
    body: ({ entry }) => ({ ...entry, name: "Mine now" }),
  },
  "GET /profile": {
    signedOut: REFUSED,
    stranger: "200",
    path: ({ user_id }) => `/profile?user_id=${user_id}`,
  },
  "PATCH /profile": {
    signedOut: REFUSED,
    stranger: "200",
    body: ({ user_id }) => ({ user_id, on_wall: true }),
  },
  "GET /wall": { signedOut: REFUSED, stranger: "200" },
  "POST /trades": {
    signedOut: REFUSED,
    stranger: "409 stock_short",
    body: ({ items }) => ({ items }),
  },
  "GET /trades/:code": {
    signedOut: REFUSED,
    stranger: UNKNOWN,
    path: ({ trade }) => `/trades/${trade.code}`,
  },
  "POST /trades/:id/accept": tradeStep("accept", "409 trade_taken"),
  "POST /trades/:id/confirm": tradeStep("confirm", UNKNOWN),
  "POST /trades/:id/cancel": tradeStep("cancel", UNKNOWN),
  "POST /groups/:id/share": {
    signedOut: REFUSED,
    stranger: UNKNOWN,
    path: ({ changes }) => `/groups/${changes.groups[0].id}/share`,
    body: () => ({ invite: true, link: true }),
  },
  "POST /groups/join": {
    signedOut: REFUSED,
    stranger: UNKNOWN,
    body: ({ changes }) => ({ code: changes.groups[0].id }),
  },
  "GET /g/:slug": {
    signedOut: "404",
    stranger: "404",
    path: ({ changes }) => `/g/${changes.groups[0].id}`,
  },
  "DELETE /account": {
    signedOut: REFUSED,
    stranger: "204",
    body: ({ user_id, email }) => ({ user_id, email }),
  },
};

/** With a collection, a catalog entry and an accepted trade. */
async function anOwner() {
  const [owner, partner] = await newUsers(backend, 2);
  await owner.push(aCollection());
  const pulled = await owner.pull();
  const entry = await owner.succeed("POST /catalog", aProduct());
  const items = [{ batch_id: pulled.changes.batches[0].id, quantity: 1 }];
  const trade = await acceptedTrade(owner, items, partner);
  const everything = () =>
    Promise.all(["GET /sync", "GET /profile", trade.read].map((route) => owner.succeed(route)));
  return { ...owner, ...pulled, entry, items, trade, everything };
}

const liveRoutes = new Set(backend.app.routes.map(({ method, path }) => `${method} ${path}`));
liveRoutes.delete("ALL /*");

test("every live route has an attempt", () => {
  expect([...liveRoutes].sort()).toEqual(Object.keys(ATTEMPTS).sort());
});

test("the OpenAPI document lists every route, and which of them need a token", async () => {
  const { paths } = (await call(backend, "GET /openapi.json")).body;
  for (const route of [...liveRoutes].filter((route) => route !== "GET /openapi.json")) {
    const [method, path] = route.replace(/:(\w+)/g, "{$1}").split(" ");
    const needsToken = "security" in paths[path][method.toLowerCase()];
    expect(needsToken, route).toBe(ATTEMPTS[route].signedOut === REFUSED);
  }
});

describe.each(Object.entries(ATTEMPTS))("%s", (route, attempt) => {
  test.each([
    ["without a token", attempt.signedOut, () => undefined],
    ["with the owner's id for a token", attempt.signedOut, (owner) => owner.user_id],
    ["as another account", attempt.stranger, async () => (await backend.signIn()).token],
  ])(
    "%s gives %s, and neither shows nor changes the owner's data",
    async (_, outcome, tokenFor) => {
      const owner = await anOwner();
      const before = await owner.everything();

      const [method, path] = route.split(" ");
      const answer = await call(backend, `${method} ${attempt.path?.(owner) ?? path}`, {
        token: await tokenFor(owner),
        body: attempt.body?.(owner),
      });

      expect(answer.outcome).toBe(outcome);
      expect(answer.headers.get("cache-control")).toBe("no-store");
      const { beers, batches, groups } = owner.changes;
      for (const secret of [
        owner.email,
        owner.user_id,
        beers[0].id,
        beers[0].name,
        batches[0].id,
        groups[0].id,
      ]) {
        expect(answer.text).not.toContain(secret);
      }
      expect(await owner.everything()).toEqual(before);
    },
  );
});
