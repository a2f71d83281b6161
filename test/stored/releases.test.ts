import { readdirSync, readFileSync } from "node:fs";
import { getEntry, getProfile } from "@kratje/client/api/catalog-calls";
import { viewGroup } from "@kratje/client/api/sharing-calls";
import { getTrade } from "@kratje/client/api/trade-calls";
import { readListing } from "@kratje/client/queries/listing";
import { readDifferences } from "@kratje/client/stock-take/stock-take";
import { TABLES } from "@kratje/schemas";
import { afterEach, beforeEach, describe, expect, it } from "vitest";
import { restoreInto } from "../import/support";
import { startRealBackend } from "../support/real-backend";
import { TestDevice } from "../support/test-device";

const RELEASES = readdirSync(import.meta.dirname).filter((name) => /^\d/.test(name));

// Each folder holds the same moment three ways: Anna's phone has one take-out still to push.
describe.each(RELEASES)("what release %s stored", (release) => {
  const stored = (file) => readFileSync(new URL(`${release}/${file}`, import.meta.url), "utf8");
  const exported = JSON.parse(stored("export.json"));
  const records = Object.fromEntries(TABLES.map((table) => [table, exported[table]]));
  let backend, phone;

  beforeEach(async () => {
    backend = await startRealBackend({}, stored("server.sql"));
    backend.clock.set(exported.exported_at);
    phone = await TestDevice.install(backend, 0, stored("device.sql"));
    await phone.vault.write("annas-token");
  });
  afterEach(() => backend.stop());

  it("opens on the device, with its unfinished work", async () => {
    expect(await phone.records()).toMatchObject(records);
    expect(await phone.engine.reportQueue()).toEqual({ waiting: 1, rejected: 0 });
    expect(phone.cellar.state()).toMatchObject({ language: "nl", tray: [{ count: 1 }] });
    expect(await phone.cellar.read(readDifferences)).toMatchObject([{ item: { counted: 2 } }]);
  });

  it("has the sort keys that new beers are ordered among", async () => {
    const listed = await phone.cellar.read((db) => readListing(db, { limit: 10 }));
    expect(listed).toMatchObject([{ bottles: 4 }]);
    expect(listed).toMatchObject(await phone.sqlite.query("select * from listings", []));
  });

  it("restores from its export", async () => {
    const newPhone = await TestDevice.install(backend);
    await restoreInto(newPhone.cellar, stored("export.json"));
    expect(await newPhone.records()).toMatchObject(records);
  });

  it("syncs on without a new sign-in, and reaches another device whole", async () => {
    await phone.sync();
    const tablet = await TestDevice.signedIn(backend, "anna@kratje.test");
    expect(await tablet.records()).toMatchObject(records);
  });

  it("keeps its catalog entry, profile, public link and trade", async () => {
    const { call } = phone.account.session();
    const [{ public_slug: key }] = (await phone.records()).groups;
    expect(await call(getEntry("083783000085"))).toMatchObject({ name: "Pale Ale" });
    expect(await call(getProfile)).toMatchObject({ display_name: "Anna", pending: 1 });
    expect((await call(viewGroup({ kind: "link", key }))).beers).toMatchObject([{ abv: 5.55 }]);
    expect((await call(getTrade(phone.cellar.state().liveTrade.code))).state).toBe("open");
  });
});
