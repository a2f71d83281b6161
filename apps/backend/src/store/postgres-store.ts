import type { Database } from "../schema/tables";
import { catalogStore } from "./catalog.store";
import { codeStore } from "./codes.store";
import { contributionStore } from "./contributions.store";
import { counterStore } from "./counters.store";
import { epochStore } from "./epoch.store";
import { holdingStore } from "./holdings.store";
import { profileStore } from "./profiles.store";
import { recordStore } from "./records.store";
import { sessionStore } from "./sessions.store";
import type { Queries, Store } from "./store";
import { tradeStore } from "./trades.store";
import { userStore } from "./users.store";
import { versionStore } from "./versions.store";

function queriesOn(db: Database): Queries {
  return {
    catalog: catalogStore(db),
    codes: codeStore(db),
    contributions: contributionStore(db),
    counters: counterStore(db),
    epoch: epochStore(db),
    holdings: holdingStore(db),
    profiles: profileStore(db),
    records: recordStore(db),
    sessions: sessionStore(db),
    trades: tradeStore(db),
    users: userStore(db),
    versions: versionStore(db),
  };
}

export function postgresStore(db: Database): Store {
  return {
    ...queriesOn(db),
    transaction: (work) => db.transaction().execute((transaction) => work(queriesOn(transaction))),
    snapshot: (work) =>
      db
        .transaction()
        .setIsolationLevel("repeatable read")
        .setAccessMode("read only")
        .execute((transaction) => work(queriesOn(transaction))),
  };
}
