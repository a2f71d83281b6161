import { errorAnswerSchema, LIMITS } from "@kratje/schemas";
import { call, overHttp, syncer } from "@kratje/test/support/calls";
import { aBeer, aCollection, aGroup } from "@kratje/test/support/wire-samples";
import { request } from "node:http";
import { expect, test, vi } from "vitest";
import { backendForFile } from "./backend-for-file";

const logger = { info: vi.fn(), warn: vi.fn(), error: vi.fn() };
const backend = await backendForFile({ logger });
const http = overHttp(backend.url);

async function post(path, body, type = "application/json") {
  const { token } = await backend.signIn();
  const headers = { authorization: `Bearer ${token}`, "content-type": type };
  const answer = await http.fetch(path, { method: "POST", headers, body, duplex: "half" });
  return { status: answer.status, ...errorAnswerSchema.parse(await answer.json()).error };
}

const PATHS = ["/auth/request-code", "/auth/verify", "/sync"];

test.each(PATHS)("%s refuses a body that is not its JSON", async (path) => {
  const deep = "[".repeat(7000) + "]".repeat(7000);
  for (const body of [undefined, "", "{", "null", "[]", "7", "{}", deep, Uint8Array.of(255, 0)]) {
    expect(await post(path, body)).toMatchObject({ status: 400, code: "invalid_request" });
  }
  expect((await post(path, "{")).message).toContain("JSON");
  expect(await post(path, "a=b", "text/plain")).toMatchObject({
    status: 415,
    code: "invalid_request",
  });
});

test.each([
  ["/auth/request-code", { email: "a@kratje.test\r\nBcc: b@kratje.test" }, "email"],
  ["/auth/request-code", { email: "a@kratje.test, b@kratje.test" }, "email"],
  ["/auth/verify", { email: "a@kratje.test", code: 12345678 }, "code"],
  ["/sync", { changes: { beers: {} } }, "changes.beers"],
  ["/sync", { changes: { wines: [] } }, "wines"],
])("%s names what is wrong with %j", async (path, body, culprit) => {
  const { status, fields } = await post(path, JSON.stringify(body));
  expect(status).toBe(400);
  expect(JSON.stringify(fields)).toContain(culprit);
});

test.each(PATHS)("%s names its size limit, whether or not the length is declared", async (path) => {
  const limit = path === "/sync" ? LIMITS.pushBytes : 16_000;
  const body = "{}".padEnd(limit + 1);
  const refusal = { status: 413, code: "too_large", message: expect.stringContaining(`${limit}`) };
  expect(await post(path, body)).toMatchObject(refusal);
  expect(await post(path, new Blob([body]).stream())).toMatchObject(refusal);
});

test("a push of exactly the size limit is taken", async () => {
  const { token } = await backend.signIn();
  const body = { changes: { beers: [aBeer()] }, padding: "" };
  body.padding = " ".repeat(LIMITS.pushBytes - JSON.stringify(body).length);
  expect((await call(http, "POST /sync", { token, body })).body.rejected).toEqual([]);
});

test("a share call needs no body, and takes its id in upper case", async () => {
  const [account, group] = [await backend.signIn(), aGroup()];
  await syncer(http, account).push({ groups: [group] });
  const route = `POST /groups/${group.id.toUpperCase()}/share`;
  expect((await call(http, route, account)).outcome).toBe("200");
});

test("an upload that stalls holds up no other, and breaking it off is no fault", async () => {
  const account = await backend.signIn();
  const headers = { authorization: `Bearer ${account.token}`, "content-length": 100_000 };
  const upload = request(`${backend.url}/sync`, { method: "POST", headers });
  await new Promise((sent) => upload.on("error", () => undefined).write("{", sent));
  const beers = Array.from({ length: 200 }, () => aBeer());
  expect(await syncer(http, account).push({ beers })).toEqual([]);

  logger.info.mockClear();
  upload.destroy();
  const [answered] = await vi.waitUntil(() => logger.info.mock.lastCall, 30_000);
  expect(answered.status).toBe(400);
  expect(logger.error).not.toHaveBeenCalled();
});

test.each(["GET /nothing", "PUT /sync", "GET /%E0%A4%A"])("%s is not found", async (route) => {
  expect((await call(http, route)).outcome).toBe("404 not_found");
});

test("a long answer is compressed, and a short one is not", async () => {
  const account = await backend.signIn();
  expect((await call(http, "GET /sync", account)).headers.get("content-encoding")).toBeNull();
  const collection = aCollection();
  await syncer(http, account).push(collection);
  const { headers, body } = await call(http, "GET /sync", account);
  expect(headers.get("content-encoding")).toBe("gzip");
  expect(body.changes).toEqual(collection);
});

test("a browser may send a token and read a refusal, without cookies", async () => {
  const headers = { origin: "http://localhost:8081", "access-control-request-method": "DELETE" };
  const preflight = await call(http, "OPTIONS /account", { headers });
  expect(preflight.outcome).toBe("204");
  expect(preflight.headers.get("access-control-allow-methods")).toContain("DELETE");
  expect(preflight.headers.get("access-control-allow-headers")).toContain("Authorization");

  const refusal = await call(http, "DELETE /account", { headers });
  expect(refusal.outcome).toBe("401 signed_out");
  expect(refusal.headers.get("access-control-allow-origin")).toBe("*");
  expect(refusal.headers.get("access-control-allow-credentials")).toBeNull();
});
