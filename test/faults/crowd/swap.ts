import { getTrade } from "@kratje/client/api/trade-calls";
import { accept, conclude, confirm, offer } from "@kratje/client/trades/trading";
import assert from "node:assert/strict";
import { aFew, type Person, pickAny } from "./person";
import { retrying } from "./retrying";

async function handOf(giver: Person) {
  const device = pickAny(giver.devices);
  const { name, batchId } = await giver.pickOn(device);
  const quantity = aFew();
  return {
    device,
    picks: [{ batch_id: batchId, quantity }],
    giveTo(taker: Person): void {
      giver.pageOf(name).bottles -= quantity;
      taker.pageOf(name).bottles += quantity;
    },
  };
}

/** A trade with bottles both ways, by the steps that the app takes. */
export async function swap(offerer: Person, receiver: Person): Promise<void> {
  const [first, second] = [await handOf(offerer), await handOf(receiver)];
  const offered = await retrying(() => offer(first.device, first.picks));
  const scanned = await retrying(() =>
    second.device.account.session().call(getTrade(offered.code)),
  );
  await retrying(() => accept(second.device, scanned, second.picks));
  const { state } = await retrying(() => confirm(first.device, offered));
  assert.equal(state, "confirmed");

  first.giveTo(receiver);
  second.giveTo(offerer);
  await Promise.all(
    [first, second].map(({ device }) => retrying(() => conclude(device, offered.code))),
  );
}
