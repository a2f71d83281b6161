import { viewGroup } from "@kratje/client/api/sharing-calls";
import { getTrade } from "@kratje/client/api/trade-calls";
import { refreshEntry } from "@kratje/client/catalog/lookup";
import { queueSubmission } from "@kratje/client/catalog/submissions";
import { editBatch } from "@kratje/client/edits/batches";
import { takeOut } from "@kratje/client/edits/bottles";
import { addGroup, renameGroup } from "@kratje/client/edits/groups";
import { shareGroup } from "@kratje/client/sharing/share-group";
import { accept, conclude, confirm, offer } from "@kratje/client/trades/trading";
import { beforeEach, expect, it } from "vitest";
import { createFakeBackend } from "../fake-backend/fake-backend";
import { stockBeer } from "../support/cellar-samples";
import { OFFLINE, RELIABLE, syncAround, TestDevice } from "../support/test-device";

let anna, annasTablet, bram;
beforeEach(async () => {
  const backend = createFakeBackend();
  anna = await TestDevice.signedIn(backend, "anna@example.com");
  annasTablet = await TestDevice.signedIn(backend, "anna@example.com");
  bram = await TestDevice.signedIn(backend, "bram@example.com");
});

it("2 of 6 are traded away, and the stale device edits the price: ends at 4, with the new price", async () => {
  const { batchId } = await stockBeer(anna.cellar);
  await syncAround(anna, annasTablet);
  await confirm(
    anna,
    await accept(bram, await offer(anna, [{ batch_id: batchId, quantity: 2 }]), []),
  );
  await annasTablet.cellar.write((edit) => editBatch(edit, batchId, { price_cents: 450 }));
  await syncAround(anna, annasTablet);
  for (const device of [anna, annasTablet])
    expect((await device.records()).batches).toMatchObject([{ count: 4, price_cents: 450 }]);
});

it("counts a take-out that was still queued when the trade is confirmed", async () => {
  const { batchId } = await stockBeer(anna.cellar);
  const trade = await accept(bram, await offer(anna, [{ batch_id: batchId, quantity: 2 }]), []);
  await anna.cellar.write((edit) => takeOut(edit, batchId, 5));
  await expect(confirm(anna, trade)).rejects.toMatchObject({ code: "stock_short" });
});

it("cancels a trade that a new offer replaces, and names the beer that a trade emptied", async () => {
  const picks = [{ batch_id: (await stockBeer(anna.cellar)).batchId, quantity: 6 }];
  const first = await accept(bram, await offer(anna, picks), []);
  const second = await offer(anna, picks);
  expect(await bram.account.session().call(getTrade(first.code))).toMatchObject({
    state: "cancelled",
  });

  await confirm(anna, await accept(bram, second, []));
  expect(await conclude(anna, second.code)).toMatchObject([{ name: "Test Tripel" }]);
});

it("won't give from a batch with a rejected change, but gives from another", async () => {
  const [spoilt, sound] = [await stockBeer(anna.cellar), await stockBeer(anna.cellar)];
  await anna.sync();
  await anna.cellar.write((edit) => editBatch(edit, spoilt.batchId, { year: 9000 }));
  await expect(offer(anna, [{ batch_id: spoilt.batchId, quantity: 1 }])).rejects.toMatchObject({
    code: "batch_not_synced",
  });
  expect(await offer(anna, [{ batch_id: sound.batchId, quantity: 1 }])).toMatchObject({
    state: "open",
  });
});

it("sends a submission again after a lost answer and a restart, without a conflict with itself", async () => {
  const mine = {
    barcode: "96385074",
    name: "Zinnebir",
    brewery: null,
    style: null,
    abv: 6,
    base_version: null,
  };
  await anna.cellar.write((edit) => queueSubmission(edit, mine));
  anna.network = (deliver, { method }) => (method === "POST" ? deliver().then(OFFLINE) : deliver());
  await expect(anna.sync()).rejects.toThrow();

  anna.network = RELIABLE;
  await anna.restart();
  await anna.sync();
  expect(anna.cellar.state().submissions).toEqual([]);
  expect(await refreshEntry(bram.account.session(), mine.barcode)).toMatchObject({
    name: "Zinnebir",
    version: 1,
  });
});

it("keeps a code revoked when a stale device renames the group", async () => {
  const id = await anna.cellar.write((edit) => addGroup(edit, "For trade"));
  await shareGroup(anna, id, { invite: true });
  await annasTablet.sync();
  const [{ invite_code: key }] = (await annasTablet.records()).groups;
  const view = () => bram.account.session().call(viewGroup({ kind: "invite", key }));
  expect(await view()).toMatchObject({ name: "For trade" });

  await shareGroup(anna, id, { invite: false });
  await annasTablet.cellar.write((edit) => renameGroup(edit, id, "Mine"));
  await syncAround(annasTablet);
  await expect(view()).rejects.toMatchObject({ code: "not_found" });
  expect((await annasTablet.records()).groups).toMatchObject([{ name: "Mine", invite_code: null }]);
});
