import { idsOf } from "@kratje/rules/arrays";
import { touches } from "@kratje/rules/counts";
import { type Beer, isRefusal, Refusal, type Trade, type TradePick } from "@kratje/schemas";
import type { Online } from "../account/online";
import { acceptTrade, cancelTrade, confirmTrade, getTrade, offerTrade } from "../api/trade-calls";
import { anyOf } from "../database/bulk";
import type { DeviceDatabase } from "../database/tables";
import { readBatchesOf, readById, readLedgerOf } from "../queries/records";

const batchIdsOf = (picks: TradePick[]): string[] => picks.map((pick) => pick.batch_id);

async function hasUnsyncedRecords(db: DeviceDatabase, batchIds: string[]): Promise<boolean> {
  const beerIds = (await readById(db, "batches", batchIds)).map((batch) => batch.beer_id);
  const entries = (await readLedgerOf(db, await readBatchesOf(db, beerIds))).filter((entry) =>
    batchIds.some((id) => touches(entry, id)),
  );
  const keys = anyOf([...beerIds, ...batchIds, ...idsOf(entries)]);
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

/** The app follows one trade at a time, and one that it dropped would leave the other side waiting. */
async function cancelEarlier(online: Online, except?: Trade): Promise<void> {
  const { liveTrade } = online.cellar.state();
  if (!liveTrade || liveTrade.code === except?.code) return;
  try {
    await cancel(online, await online.account.session().call(getTrade(liveTrade.code)));
  } catch (error) {
    if (!isRefusal(error, "not_found", "trade_closed", "trade_expired")) throw error;
  }
}

export async function offer(online: Online, picks: TradePick[]): Promise<Trade> {
  await prepareToGive(online, batchIdsOf(picks));
  await cancelEarlier(online);
  const trade = await online.account.session().call(offerTrade(picks));
  await rememberTrade(online, trade, picks);
  return trade;
}

export async function accept(online: Online, trade: Trade, inReturn: TradePick[]): Promise<Trade> {
  await prepareToGive(online, batchIdsOf(inReturn));
  await cancelEarlier(online, trade);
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

/** Once the user has seen a trade end: fetches what it moved, and returns the beers that ran out. */
export async function conclude({ cellar, engine }: Online, code: string): Promise<Beer[]> {
  await engine.sync();
  return cellar.write(async (edit) => {
    const { liveTrade } = edit.state;
    if (liveTrade?.code !== code) return [];
    await edit.remember({ liveTrade: null });
    const emptied = await edit.db
      .selectFrom("batches")
      .innerJoin("listings", "listings.id", "beer_id")
      .select("beer_id")
      .where("batches.id", "in", anyOf(liveTrade.batchIds))
      .where("list", "=", "stock")
      .where("bottles", "=", 0)
      .execute();
    return readById(
      edit.db,
      "beers",
      emptied.map(({ beer_id }) => beer_id),
    );
  });
}
