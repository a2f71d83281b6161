import { touches } from "@kratje/rules/counts";
import { Refusal, type Trade, type TradePick } from "@kratje/schemas";
import type { Online } from "../account/online";
import { acceptTrade, cancelTrade, confirmTrade, offerTrade } from "../api/trade-calls";
import { anyOf } from "../database/bulk";
import type { DeviceDatabase } from "../database/tables";
import { readBatchesOf, readById, readLedgerOf } from "../queries/records";

const batchIdsOf = (picks: TradePick[]): string[] => picks.map((pick) => pick.batch_id);

async function hasUnsyncedRecords(db: DeviceDatabase, batchIds: string[]): Promise<boolean> {
  const beerIds = (await readById(db, "batches", batchIds)).map((batch) => batch.beer_id);
  const entries = (await readLedgerOf(db, await readBatchesOf(db, beerIds))).filter((entry) =>
    batchIds.some((id) => touches(entry, id)),
  );
  const keys = anyOf([...beerIds, ...batchIds, ...entries.map((entry) => entry.id)]);
  return (
    (await db.selectFrom("outbox").select("seq").where("record_key", "in", keys).execute()).length >
    0
  );
}

/** The server moves bottles by its own copy, so that has to be this device's too. */
async function prepareToGive({ cellar, engine }: Online, batchIds: string[]): Promise<void> {
  await engine.sync();
  if (await cellar.read((db) => hasUnsyncedRecords(db, batchIds)))
    throw new Refusal("batch_not_synced");
}

function rememberTrade({ account }: Online, { code }: Trade, picks: TradePick[]): Promise<void> {
  return account
    .session()
    .write((edit) => edit.remember({ liveTrade: { code, batchIds: batchIdsOf(picks) } }));
}

export async function offer(online: Online, picks: TradePick[]): Promise<Trade> {
  await prepareToGive(online, batchIdsOf(picks));
  const trade = await online.account.session().call(offerTrade(picks));
  await rememberTrade(online, trade, picks);
  return trade;
}

export async function accept(online: Online, trade: Trade, inReturn: TradePick[]): Promise<Trade> {
  await prepareToGive(online, batchIdsOf(inReturn));
  // Before the call, because its answer may get lost.
  await rememberTrade(online, trade, inReturn);
  return online.account.session().call(acceptTrade(trade, inReturn));
}

export async function confirm(online: Online, trade: Trade): Promise<Trade> {
  const { liveTrade } = online.cellar.state();
  await prepareToGive(online, liveTrade?.code === trade.code ? liveTrade.batchIds : []);
  return online.account.session().call(confirmTrade(trade));
}

export function cancel({ account }: Online, trade: Trade): Promise<Trade> {
  return account.session().call(cancelTrade(trade));
}

/** Once the user has seen how a trade ended: fetches what it moved, and forgets it. */
export async function conclude({ cellar, engine }: Online, code: string): Promise<void> {
  await engine.sync();
  await cellar.write(async (edit) => {
    if (edit.state.liveTrade?.code === code) await edit.remember({ liveTrade: null });
  });
}
