import { readShareCode } from "@kratje/rules/share-codes";
import { lotOf } from "@kratje/rules/trades/giving";
import {
  awaitsAcceptance,
  awaitsConfirmation,
  cancelledBy,
  type Deal,
  isParty,
  isTakenFrom,
  type Lot,
  refuseIfExpired,
  TRADE_LIFE_MS,
  tradeSeenBy,
} from "@kratje/rules/trades/lifecycle";
import { type Acceptance, Refusal, type Trade, type TradePick } from "@kratje/schemas";
import { randomUUID } from "node:crypto";
import { newCheckNumber, newShareCode } from "../secrets";
import type { Services } from "../services";
import type { Queries } from "../store/store";
import { allowance } from "./allowance";
import { exchangeBottles, findInStock } from "./exchange";
import { type Caller, judgeGuess } from "./guesses";
import { lockUser } from "./lock-user";

async function lotsFrom(queries: Queries, userId: string, picks: TradePick[]): Promise<Lot[]> {
  const covered = await findInStock(queries, userId, picks);
  if (!covered) throw new Refusal("stock_short");
  return covered.map(lotOf);
}

function existing(deal: Deal | undefined): Deal {
  if (!deal) throw new Refusal("not_found");
  return deal;
}

async function save({ trades }: Queries, deal: Deal): Promise<Deal> {
  await trades.replace(deal);
  return deal;
}

/** A party needs no code and meets no limit, which keeps polling cheap. Anyone else is guessing. */
async function admit(
  services: Services,
  caller: Caller,
  deal: Deal | undefined,
  typedCode: string,
): Promise<Deal> {
  if (deal && isParty(deal, caller.userId)) return deal;
  const fits = deal?.code === readShareCode("trade", typedCode);
  return judgeGuess(services, caller, fits ? deal : undefined);
}

export function offerTrade(services: Services, userId: string, picks: TradePick[]): Promise<Trade> {
  const { store, clock } = services;
  return store.transaction(async (queries) => {
    await lockUser(queries, userId);
    await allowance(services, "offersPerUser", userId, queries).spend();
    const deal: Deal = {
      id: randomUUID(),
      code: newShareCode("trade"),
      state: "open",
      offererId: userId,
      receiverId: null,
      offered: await lotsFrom(queries, userId, picks),
      returned: [],
      checkNumber: null,
      stockShort: false,
      expiresAt: clock.now() + TRADE_LIFE_MS,
    };
    await queries.trades.add(deal);
    return tradeSeenBy(deal, userId);
  });
}

export async function readTrade(services: Services, caller: Caller, typed: string): Promise<Trade> {
  const code = readShareCode("trade", typed);
  const found = code ? await services.store.trades.findByCode(code) : undefined;
  const deal = await admit(services, caller, found, typed);
  if (isTakenFrom(deal, caller.userId)) throw new Refusal("not_found");
  refuseIfExpired(deal, services.clock.now());
  return tradeSeenBy(deal, caller.userId);
}

export async function acceptTrade(
  services: Services,
  caller: Caller,
  id: string,
  { code, items }: Acceptance,
): Promise<Trade> {
  const { store, clock } = services;
  const { userId } = caller;
  await admit(services, caller, await store.trades.find(id), code);

  const accepted = await store.transaction(async (queries) => {
    await lockUser(queries, userId);
    const deal = existing(await queries.trades.lock(id));
    if (!awaitsAcceptance(deal, userId, clock.now())) return deal;
    return save(queries, {
      ...deal,
      state: "accepted",
      receiverId: userId,
      returned: await lotsFrom(queries, userId, items ?? []),
      checkNumber: newCheckNumber(),
    });
  });
  return tradeSeenBy(accepted, userId);
}

export async function confirmTrade(
  { store, clock }: Services,
  userId: string,
  id: string,
): Promise<Trade> {
  const seen = existing(await store.trades.find(id));
  if (!awaitsConfirmation(seen, userId, clock.now())) return tradeSeenBy(seen, userId);
  const parties = [userId, seen.receiverId].filter((party) => party !== null);

  const decided = await store.transaction(async (queries) => {
    // In order of id, and the trade last, so that two opposite trades can't deadlock.
    for (const party of parties.sort()) await queries.users.lock(party);
    const deal = existing(await queries.trades.lock(id));
    const now = clock.now();
    if (!awaitsConfirmation(deal, userId, now)) return deal;
    const moved = await exchangeBottles(queries, deal, now);
    return save(queries, { ...deal, state: moved ? "confirmed" : "cancelled", stockShort: !moved });
  });

  // Refusing within the transaction would roll the cancellation back.
  if (decided.stockShort) throw new Refusal("stock_short");
  return tradeSeenBy(decided, userId);
}

export async function cancelTrade(
  services: Services,
  caller: Caller,
  id: string,
  code: string,
): Promise<Trade> {
  const { store, clock } = services;
  await admit(services, caller, await store.trades.find(id), code);
  const cancelled = await store.transaction(async (queries) => {
    const deal = existing(await queries.trades.lock(id));
    return save(queries, cancelledBy(deal, caller.userId, clock.now()));
  });
  return tradeSeenBy(cancelled, caller.userId);
}
