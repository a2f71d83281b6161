import { idsOf } from "@kratje/rules/arrays";
import { beerIdentity } from "@kratje/rules/beer-identity";
import type { Holding } from "@kratje/rules/holding";
import { type CoveredPick, coverPicks, givenAway, pickOf } from "@kratje/rules/trades/giving";
import type { Deal, Lot } from "@kratje/rules/trades/lifecycle";
import { receivedRecords } from "@kratje/rules/trades/receiving";
import { Refusal, type TradeItem, type TradePick } from "@kratje/schemas";
import { randomUUID } from "node:crypto";
import type { Queries } from "../store/store";
import { mergeIntoCollection } from "./collection.controller";
import { holdingsOf } from "./holdings";

/** Null unless the user's synced Stock covers every pick. */
export async function findInStock(
  queries: Queries,
  userId: string,
  picks: readonly TradePick[],
): Promise<CoveredPick[] | null> {
  if (picks.length === 0) return [];
  const batchIds = picks.map((pick) => pick.batch_id);
  const batches = await queries.records.find(userId, "batches", batchIds);
  const beerIds = Array.from(batches.values(), (batch) => batch.beer_id);
  const picked: Holding[] = [];
  for await (const holding of holdingsOf(queries, userId, beerIds)) {
    picked.push({ ...holding, batches: holding.batches.filter(({ id }) => batches.has(id)) });
  }
  return coverPicks(picks, picked);
}

/** The user's beers that these items can go under: one for each list, without its batches. */
async function namesakesOf(
  queries: Queries,
  userId: string,
  items: TradeItem[],
): Promise<Holding[]> {
  const identities = new Set(items.map(beerIdentity));
  const namesakes = new Map<string, Holding>();
  await queries.holdings.scanBeerNames(userId, async (beers) => {
    const beerIds = idsOf(beers.filter((beer) => identities.has(beerIdentity(beer))));
    for await (const holding of holdingsOf(queries, userId, beerIds)) {
      const kind = `${holding.beer.list} ${beerIdentity(holding.beer)}`;
      if (!namesakes.has(kind)) namesakes.set(kind, { ...holding, batches: [] });
    }
  });
  return [...namesakes.values()];
}

async function receive(queries: Queries, userId: string, lots: Lot[], now: number): Promise<void> {
  if (lots.length === 0) return;
  const items = lots.map(({ item }) => item);
  const holdings = await namesakesOf(queries, userId, items);
  const records = receivedRecords(items, holdings, now, randomUUID);
  const [rejection] = await mergeIntoCollection(queries, userId, records);
  if (rejection) throw new Refusal(rejection.code);
}

/**
 * Moves the bottles of an accepted trade both ways, under both users' locks. False, with nothing
 * moved, if either side's stock is short.
 */
export async function exchangeBottles(
  transaction: Queries,
  { offererId, receiverId, offered, returned }: Deal,
  now: number,
): Promise<boolean> {
  if (!offererId || !receiverId) throw new Error("An accepted trade has two parties.");
  const fromOfferer = await findInStock(transaction, offererId, offered.map(pickOf));
  const fromReceiver = await findInStock(transaction, receiverId, returned.map(pickOf));
  if (!fromOfferer || !fromReceiver) return false;

  const entryFor = (pick: CoveredPick) => givenAway(pick, now, randomUUID());
  await transaction.records.put(offererId, fromOfferer.map(entryFor));
  await transaction.records.put(receiverId, fromReceiver.map(entryFor));
  await receive(transaction, receiverId, offered, now);
  await receive(transaction, offererId, returned, now);
  return true;
}
