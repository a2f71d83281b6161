import { setTimeout as sleep } from "node:timers/promises";
import { beforeEach, expect, it } from "vitest";
import { createFakeBackend } from "../fake-backend/fake-backend";
import { OFFLINE, RELIABLE, TestDevice } from "../support/test-device";
import { newUser } from "../support/user";
import { aBeer } from "../support/wire-samples";

const BEERS = 400;

let user, phone, onCommit;
beforeEach(async () => {
  const backend = createFakeBackend();
  user = await newUser(backend);
  await user.push({
    beers: Array.from({ length: BEERS }, () => aBeer({ notes: "n".repeat(10_000) })),
  });
  phone = await TestDevice.install(backend);
  await phone.signIn(user.email);

  // Storage is slower than the network, so that pages pile up.
  const { query } = phone.sqlite;
  onCommit = () => undefined;
  phone.sqlite.query = async (statement, parameters) => {
    if (statement === "commit") await sleep(100).then(() => onCommit());
    return query(statement, parameters);
  };
});

const beersHeld = async () => (await phone.records()).beers.length;

it("keeps every page that arrived before the network went, and goes on from there", async () => {
  let allowed = 3;
  phone.network = (deliver) => (allowed-- > 0 ? deliver() : OFFLINE());
  await expect(phone.sync()).rejects.toMatchObject({ code: "unreachable" });
  const pages = (await user.pullPages()).slice(0, 3);
  expect(await beersHeld()).toBe(pages.flatMap(({ changes }) => changes.beers).length);
  expect(phone.cellar.state()).toMatchObject({ cursor: pages[2].cursor, lastPulledAt: null });

  phone.network = RELIABLE;
  await phone.sync();
  expect(await beersHeld()).toBe(BEERS);
});

it("stores no page after one that it could not store", async () => {
  let commits = 0;
  onCommit = () => {
    if (++commits === 2) throw new Error("disk I/O error");
  };
  await expect(phone.sync()).rejects.toThrow("disk I/O error");
  expect(phone.cellar.state().cursor).toBe((await user.pull()).cursor);

  await phone.sync();
  expect(await beersHeld()).toBe(BEERS);
});
