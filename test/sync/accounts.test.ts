import { beforeEach, describe, expect, it, vi } from "vitest";
import { createFakeBackend } from "../fake-backend/fake-backend";
import { stockBeer } from "../support/cellar-samples";
import { RELIABLE, syncAround, TestDevice } from "../support/test-device";

const [ANNA, BRAM] = ["anna@example.com", "bram@example.com"];

let backend, phone;
const namesOn = async (device) => (await device.records()).beers.map((beer) => beer.name).sort();
const namesOf = async (email) => namesOn(await TestDevice.signedIn(backend, email));

beforeEach(async () => {
  backend = createFakeBackend();
  phone = await TestDevice.install(backend);
  await stockBeer(phone.cellar, { name: "Anna's Orval" });
  await phone.signIn(ANNA);
  await phone.sync();
});

it("uploads a guest's collection at the first sign-in", async () => {
  expect(await namesOf(ANNA)).toEqual(["Anna's Orval"]);
});

it("signs out on a 401, keeps the data, and sends it after signing in again", async () => {
  await stockBeer(phone.cellar, { name: "Duvel" });
  backend.switches.refusal = "signed_out";
  await expect(phone.sync()).rejects.toMatchObject({ code: "signed_out" });
  expect([phone.cellar.state().sessionId, await phone.vault.read()]).toEqual([null, null]);

  backend.switches.refusal = null;
  await phone.signIn(ANNA, "erase");
  await phone.sync();
  expect(await namesOf(ANNA)).toEqual(["Anna's Orval", "Duvel"]);
});

it("revokes the token when signing out", async () => {
  const headers = { Authorization: `Bearer ${await phone.vault.read()}` };
  await phone.account.signOut();
  await vi.waitFor(async () =>
    expect((await backend.fetch("/sync", { headers })).status).toBe(401),
  );
});

it("drops a token that outlived a reinstall, and signs out where a backup came without one", async () => {
  const reinstalled = await TestDevice.install(backend);
  await reinstalled.vault.write(await phone.vault.read());
  await reinstalled.account.dropStrayToken();
  expect(await reinstalled.vault.read()).toBeNull();

  await phone.vault.clear();
  await phone.restart();
  await expect(phone.sync()).rejects.toMatchObject({ code: "signed_out" });
  expect(phone.cellar.state().sessionId).toBeNull();
});

describe("a second account on the same device", () => {
  it("is told whose collection is there, and how much of it was never pushed", async () => {
    await stockBeer(phone.cellar);
    await phone.account.signOut();
    expect(await phone.account.otherCollection(await phone.grantFor(BRAM))).toEqual({
      email: ANNA,
      unpushed: 3,
    });
    expect(await phone.account.otherCollection(await phone.grantFor(ANNA))).toBeNull();
  });

  it.each([
    ["keep", ["Anna's Orval"]],
    ["erase", []],
  ])("can %s it, and the first account keeps its own", async (localCopy, names) => {
    await phone.signIn(BRAM, localCopy);
    await syncAround(phone);
    expect([await namesOn(phone), await namesOf(BRAM)]).toEqual([names, names]);
    expect(await namesOf(ANNA)).toEqual(["Anna's Orval"]);
  });

  it.each([
    ["page", (deliver) => deliver()],
    ["401", async () => new Response(null, { status: 401 })],
  ])("is untouched by a late %s for the first", async (_answer, answerOf) => {
    phone.network = async (deliver) => {
      const answer = await answerOf(deliver);
      phone.network = RELIABLE;
      await phone.signIn(BRAM, "erase");
      return answer;
    };
    await expect(phone.sync()).rejects.toMatchObject({ code: "signed_out" });
    await phone.sync();
    expect(await namesOn(phone)).toEqual([]);
  });
});

describe("deleting the account", () => {
  it("leaves a guest's collection, all of which goes to a later account", async () => {
    await phone.account.remove("keep");
    expect(phone.cellar.state()).toMatchObject({ owner: null, sessionId: null });
    await phone.signIn(ANNA);
    await phone.sync();
    expect((await (await TestDevice.signedIn(backend, ANNA)).records()).batches).toMatchObject([
      { count: 6 },
    ]);
  });

  it("can erase the device too, down to the bytes of its file and its log", async () => {
    await phone.account.remove("erase");
    expect(await phone.sqlite.query("pragma wal_checkpoint", [])).toMatchObject([{ log: 0 }]);
    expect(Buffer.from(phone.sqlite.toFile()).toString("latin1")).not.toMatch(/anna|orval/i);
  });

  it("erases nothing if the server can't be reached", async () => {
    backend.switches.offline = true;
    await expect(phone.account.remove("erase")).rejects.toMatchObject({ code: "unreachable" });
    expect(await namesOn(phone)).toEqual(["Anna's Orval"]);
  });
});
