import type { Database } from "../schema/tables";
import { codeStore } from "./codes.store";
import { counterStore } from "./counters.store";
import { epochStore } from "./epoch.store";
import { recordStore } from "./records.store";
import { sessionStore } from "./sessions.store";
import type { Queries, Store } from "./store";
import { userStore } from "./users.store";

function queriesOn(db: Database): Queries {
  return {
    codes: codeStore(db),
    counters: counterStore(db),
    epoch: epochStore(db),
    records: recordStore(db),
    sessions: sessionStore(db),
    users: userStore(db),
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
